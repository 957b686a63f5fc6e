const light = {
  background: "#FAF6EF",
  surface: "#FFFFFF",
  sunken: "#F1EADD",
  outline: "#E4D9C5",
  fieldOutline: "#94866F",
  text: "#241D14",
  quietText: "#685D4D",
  accent: "#F2A516",
  onAccent: "#2A1A00",
  accentText: "#8F4E00",
  accentTint: "#FCEBC8",
  highlight: "#FFDF8E",
  success: "#1E6B3C",
  successTint: "#DFF0E2",
  danger: "#B02A1E",
  dangerTint: "#FBE5E1",
  scrim: "#241D1480",
};

export type Palette = typeof light;

const dark: Palette = {
  background: "#17130E",
  surface: "#231D16",
  sunken: "#2F271D",
  outline: "#40362A",
  fieldOutline: "#857760",
  text: "#F7F1E6",
  quietText: "#BBAF9B",
  accent: "#F5B032",
  onAccent: "#2A1A00",
  accentText: "#F8C15C",
  accentTint: "#3F2E0F",
  highlight: "#65480F",
  success: "#83D49F",
  successTint: "#17311F",
  danger: "#FF9C8F",
  dangerTint: "#431C16",
  scrim: "#000000A6",
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 12, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const READABLE_WIDTH = 720;

export const typeScale = {
  screenTitle: { fontSize: 30, lineHeight: 36, weight: 700 },
  heading: { fontSize: 20, lineHeight: 26, weight: 700 },
  strong: { fontSize: 16, lineHeight: 22, weight: 600 },
  body: { fontSize: 16, lineHeight: 22, weight: 400 },
  label: { fontSize: 14, lineHeight: 19, weight: 600 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400 },
} as const;
