/* The custom properties are the app's tokens, set by popup/theme.ts. */
@import "./controls.css";

@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf");
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf");
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url("@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
:root {
  color-scheme: light dark;
  scroll-padding-bottom: 80px;
  scrollbar-width: thin;
  scrollbar-color: var(--fieldOutline) transparent;
}

body {
  width: 380px;
  background: var(--background);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  height: 52px;
  padding: 0 var(--space-xs) 0 var(--space-lg);
  & img {
    width: 28px;
    height: 28px;
    border-radius: var(--space-sm);
  }
}
h1 {
  flex: 1;
  font: var(--font-heading);
}
h2 {
  font: var(--font-strong);
}
strong {
  font-weight: 600;
}
/* A popup is at most 600 px high, and less on a small screen. The main button stays in view. */
footer {
  position: sticky;
  bottom: 0;
  background: var(--background);
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg) var(--space-lg);
}

.fields {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-xs) var(--space-lg);
}
.row {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: var(--space-sm);
  align-items: start;
  &.price {
    grid-template-columns: 6fr 4.5fr 7fr;
  }
}
.quiet {
  color: var(--quietText);
  font: var(--font-label);
  font-weight: 400;
}

.card,
.subject,
.groups {
  border: 1px solid var(--outline);
  border-radius: var(--radius-card);
  background: var(--surface);
}
.card {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-md) var(--space-lg);
  white-space: pre-wrap;
}

.subject {
  display: flex;
  gap: var(--space-xs);
  padding: var(--space-sm);
  & .about {
    flex: 1;
  }
  & textarea {
    min-height: 52px;
    max-height: 74px;
    field-sizing: content;
    padding: var(--space-xs) var(--space-sm);
    border: none;
    font: var(--font-strong);
  }
  & .quiet {
    padding: 0 var(--space-sm);
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.tile {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 72px;
  height: 72px;
  overflow: hidden;
  border-radius: var(--radius-tile);
  background: var(--accentTint);
  color: var(--accentText);
  font: var(--font-screenTitle);
  text-transform: uppercase;
  & img {
    position: absolute;
    width: 100%;
    height: 100%;
    background: var(--surface);
    object-fit: cover;
  }
}

.notices {
  display: contents;
}
.notice {
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-tile);
  background: var(--accentTint);
  font: var(--font-label);
  font-weight: 400;
  &.danger {
    background: var(--dangerTint);
    color: var(--danger);
  }
}

.outcome {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xl);
  text-align: center;
  & .main {
    margin-top: var(--space-sm);
  }
  &:last-child {
    padding-bottom: var(--space-xxl);
  }
}
.mark {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: var(--radius-pill);
  font: var(--font-screenTitle);
  &::before {
    content: "";
    border: solid;
    border-width: 0 0 3px 3px;
  }
  &.saved {
    background: var(--successTint);
    color: var(--success);
    &::before {
      width: 20px;
      height: 10px;
      transform: translateY(-3px) rotate(-45deg);
    }
  }
  &.waiting {
    background: var(--accentTint);
    color: var(--accentText);
    box-shadow:
      inset 0 0 0 11px var(--accentTint),
      inset 0 0 0 14px;
    &::before {
      width: 7px;
      height: 8px;
      transform: translate(3px, -4px);
    }
  }
  &.refused {
    background: var(--dangerTint);
    color: var(--danger);
    &::before {
      content: "!";
      border: none;
    }
  }
}
