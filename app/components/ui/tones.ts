import type { Palette } from "@finds/core/look/tokens";

export type ColorName = keyof Palette;

/** Pairs of tokens that keep their contrast in both themes. */
export const TONES = {
  neutral: { ink: "quietText", tint: "sunken" },
  accent: { ink: "accentText", tint: "accentTint" },
  success: { ink: "success", tint: "successTint" },
  danger: { ink: "danger", tint: "dangerTint" },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
