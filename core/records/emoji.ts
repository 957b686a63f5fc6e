const PICTURE = String.raw`\p{Extended_Pictographic}[\uFE0E\uFE0F\p{Emoji_Modifier}]*`;
const FLAG = String.raw`\p{Regional_Indicator}{2}`;
const KEYCAP = String.raw`[#*0-9]\uFE0F?\u20E3`;
const SUBDIVISION = String.raw`[\u{E0020}-\u{E007F}]*`;

export const ONE_EMOJI = new RegExp(
  `^(?:${PICTURE}(?:\\u200D${PICTURE})*${SUBDIVISION}|${FLAG}|${KEYCAP})$`,
  "u",
);

/** One spelling per emoji: no skin tone, and U+FE0F exactly where it is needed to draw it. */
export function canonicalEmoji(emoji: string): string {
  return emoji
    .replace(/\uFE0E|\uFE0F|\p{Emoji_Modifier}/gu, "")
    .replace(/(?!\p{Emoji_Presentation})\p{Emoji}/gu, "$&\uFE0F");
}
