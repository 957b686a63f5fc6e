import { LIMITS } from "../records/limits";
import { minorDigits } from "./currencies";

export type AmountReading = { ok: true; minor: number } | { ok: false; message: string };

export const NOT_A_PRICE = "Price must be a number such as 19.99";

/** Nobody groups thousands of these with a dot, so "$12.345" is more likely a slip. */
const DECIMAL_POINT_CURRENCIES = new Set(["USD", "GBP", "CAD", "AUD", "NZD", "INR", "SGD", "HKD"]);

/** Thousands with one mark throughout, or Indian lakhs. */
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

const refused = (message: string): AmountReading => ({ ok: false, message });

/** Joins digits as text: 19.99 * 100 isn't 1999 in floating point. */
function toMinor(whole: string, fraction: string, currency: string): AmountReading {
  const digits = minorDigits(currency);
  if (/[1-9]/.test(fraction.slice(digits))) {
    const allowed = digits === 0 ? "no decimals" : `at most ${digits} decimals`;
    return refused(`Price in ${currency} can have ${allowed}`);
  }
  const minor = Number(whole + fraction.slice(0, digits).padEnd(digits, "0"));
  return minor > LIMITS.priceMinor ? refused("Price is too large") : { ok: true, minor };
}

/** "1.250" and "1,250", where the mark could start the decimals or group thousands. */
function readLoneMark(whole: string, mark: string, rest: string, currency: string): AmountReading {
  const hasThreeDecimals = minorDigits(currency) >= 3;
  if (hasThreeDecimals && mark === ".") return toMinor(whole, rest, currency);
  if (hasThreeDecimals || (mark === "." && DECIMAL_POINT_CURRENCIES.has(currency))) {
    const decimals = rest.slice(0, minorDigits(currency));
    return refused(
      `Price ${whole}${mark}${rest} can be read two ways. Write ${whole}${rest} or ${whole}.${decimals}`,
    );
  }
  return toMinor(whole + rest, "", currency);
}

/** A number as people write it: "1.299,00", "1 299", "1'299.50", "12,5", "49,-". */
export function parseAmount(written: string, currency: string): AmountReading {
  const amount = written
    .normalize("NFKC")
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[’‘]/g, "'")
    .replace(/(\d)(?:[.,:][-–—]{1,2}|\/-|[.,])$/, "$1");
  if (/^[-−–] ?[\d.,]/.test(amount)) return refused("Price can't be negative");
  if (/^\d+$/.test(amount)) return toMinor(amount, "", currency);

  const [, whole = "", mark = "", fraction = ""] = /^([\d., ']*)([.,])(\d+)$/.exec(amount) ?? [];
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amount)) return readLoneMark(whole, mark, fraction, currency);
  if (GROUPED.test(amount)) return toMinor(amount.replace(/\D/g, ""), "", currency);

  const wholeIsSound = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  if (!mark || !wholeIsSound) return refused(NOT_A_PRICE);
  return toMinor(whole.replace(/\D/g, ""), fraction, currency);
}

/** A number as programs write it, where a dot always starts the decimals: "25.000" is 25. */
export function parseDecimal(written: string, currency: string): AmountReading {
  const [, whole, fraction = ""] = /^(\d+)(?:\.(\d+))?$/.exec(written.trim()) ?? [];
  return whole === undefined ? refused(NOT_A_PRICE) : toMinor(whole, fraction, currency);
}

/** The amount for a text field, which `parseAmount` reads back unchanged: "1299.50", "40". */
export function editableAmount(priceMinor: number, currency: string): string {
  const digits = minorDigits(currency);
  const padded = String(priceMinor).padStart(digits + 1, "0");
  const whole = padded.slice(0, padded.length - digits);
  const fraction = padded.slice(whole.length);
  return /[1-9]/.test(fraction) ? `${whole}.${fraction}` : whole;
}
