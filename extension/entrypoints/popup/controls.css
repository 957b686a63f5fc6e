:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: -1px;
}
a {
  color: var(--accentText);
  font-weight: 600;
}

.main,
.plain,
.outlined {
  display: grid;
  place-items: center;
  min-height: var(--target);
  padding: 0 var(--space-md);
  border: none;
  border-radius: var(--radius-tile);
  background: none;
  color: var(--accentText);
  font: var(--font-label);
  text-decoration: none;
  cursor: pointer;
  &:hover {
    background: var(--accentTint);
  }
  &:active,
  &:disabled {
    opacity: 0.7;
  }
}
.main {
  padding: 0 var(--space-xl);
  color: var(--onAccent);
  font: var(--font-strong);
  outline-offset: 2px;
  &,
  &:hover {
    background: var(--accent);
  }
  &:hover {
    filter: brightness(1.05);
  }
}
.outlined {
  border: 1px solid var(--fieldOutline);
  color: var(--danger);
  font: var(--font-strong);
}

.field > span,
legend {
  display: block;
  padding: 0 0 var(--space-xs);
  color: var(--quietText);
  font: var(--font-label);
}
.field input,
textarea {
  display: block;
  width: 100%;
  min-height: var(--target);
  padding: 10px var(--space-md);
  border: 1px solid var(--fieldOutline);
  border-radius: var(--radius-tile);
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: none;
  scrollbar-width: none;
  &::placeholder {
    color: var(--quietText);
    opacity: 1;
  }
  &[aria-invalid] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  &.currency {
    text-transform: uppercase;
  }
  &.code {
    font: var(--font-heading);
    letter-spacing: 0.3em;
    text-align: center;
  }
}
.field textarea {
  max-height: 110px;
  field-sizing: content;
}

fieldset {
  padding: 0;
  border: none;
}
/* Half a row shows that the list scrolls. */
.groups {
  position: relative;
  max-height: calc(3.5 * var(--target));
  overflow-y: auto;
  scrollbar-width: thin;
}
.group + .group {
  border-top: 1px solid var(--outline);
}
.tick {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--target);
  padding: 0 var(--space-md) 0 calc(var(--space-md) + var(--depth) * var(--space-xl));
  cursor: pointer;
  &:hover {
    background: var(--sunken);
  }
  &:active {
    background: var(--accentTint);
  }
  &:first-child {
    font-weight: 600;
  }
  &:first-child:not(:has(:checked)) ~ & {
    display: none;
  }
  & input {
    flex: none;
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
    outline-offset: 2px;
  }
  & span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
