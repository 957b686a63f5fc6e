import { palettes, radius, space, TOUCH_TARGET, typeScale } from "@finds/core/look/tokens";
import type { Palette } from "@finds/core/look/tokens";

/** Hands the app's tokens to the style sheet as custom properties. */
export function applyTheme(): void {
  const set = (name: string, value: string): void =>
    document.documentElement.style.setProperty(`--${name}`, value);
  for (const name of Object.keys(palettes.light) as (keyof Palette)[]) {
    set(name, `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`);
  }
  for (const [name, size] of Object.entries(space)) set(`space-${name}`, `${size}px`);
  for (const [name, size] of Object.entries(radius)) set(`radius-${name}`, `${size}px`);
  for (const [name, { weight, fontSize, lineHeight }] of Object.entries(typeScale)) {
    set(`font-${name}`, `${weight} ${fontSize}px/${lineHeight}px Figtree, sans-serif`);
  }
  set("target", `${TOUCH_TARGET}px`);
}
