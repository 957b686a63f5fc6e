import { parsePrice, splitPrice } from "../money/prices";
import type { Price } from "../money/prices";

const NUMBER = /\d+(?:[.,'’]\d+| \d{3}(?!\d))*(?:[.,]-)?/g;
const WORD_BEFORE = /(\p{L}+\.?|\p{L}{0,3} ?\p{Sc}) ?$/u;
const WORD_AFTER = /^ ?(\p{Sc}|\p{L}+)/u;
/** In running text these are words, not the codes of the lek, the lira or the sol. */
const PLAIN_WORDS = /\b([Aa]ll|[Tt]op|[Tt]ry|[Cc]up|[Pp]en|[Gg]el|[Mm]op|pounds?|ft)\b/;

/** The one price in a short line such as "Now: €40 incl. VAT". It must carry its currency. */
export function priceInLine(line: string, localCurrency: string | null): Price | null {
  const [number, another] = line.matchAll(NUMBER);
  if (!number || another) return null;
  const before = WORD_BEFORE.exec(line.slice(0, number.index))?.[0] ?? "";
  const after = WORD_AFTER.exec(line.slice(number.index + number[0].length))?.[0] ?? "";
  const symbol = /\p{Sc}/u.exec(before)?.[0] ?? "";
  const [amount] = number;
  const written = [before + amount + after, before + amount, symbol + amount, amount + after].find(
    (text) => !PLAIN_WORDS.test(text) && splitPrice(text)?.signs.length,
  );
  const reading = written ? parsePrice(written, localCurrency) : null;
  return reading?.ok && reading.price.priceMinor > 0 ? reading.price : null;
}
