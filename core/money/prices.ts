import { NOT_A_PRICE, parseAmount } from "./amounts";
import { currenciesWrittenAs, currencyWrittenAs, isCurrency, minorDigits } from "./currencies";

export interface Price {
  priceMinor: number;
  currency: string;
}

export type PriceReading =
  | { ok: true; price: Price }
  | { ok: false; field: "price" | "currency"; message: string };

const LONGEST_PRICE = 60;

/** What stands before the number, the number, and what follows it. */
const PARTS =
  /^(\D*?[^\d\s.,−–-]\.?)?\s*([-−–]? ?[.,]?\d(?:[\d\s.,'’]*\d)?(?:[.,:/][-–—]{1,2})?)[.,]?\s*(\D*)$/;

const refused = (field: "price" | "currency", message: string): PriceReading => ({
  ok: false,
  field,
  message,
});

/** "USD $" and "CAD$" are a code beside a sign, while "US $" is one sign. */
function signsIn(affix: string): string[] {
  if (currenciesWrittenAs(affix).length > 0) return [affix];
  return affix.match(/[a-z]{3}(?=\s*[$£€¥])|\S+/gi) ?? [];
}

/** Splits "€1,299.00" into its number and its currency signs; null when it has other words. */
export function splitPrice(written: string): { amount: string; signs: string[] } | null {
  const text = written.normalize("NFKC").trim();
  const parts = text.length <= LONGEST_PRICE ? PARTS.exec(text) : null;
  if (!parts) return null;
  const [, before = "", amount = "", after = ""] = parts;
  // The dot of "$.99" starts the decimals; that of "Rs.99" ends the sign.
  const decimalsOnly = /[$£€]\.$/.test(before);
  const signs = [...signsIn(before), ...signsIn(after)];
  if (signs.some((sign) => currenciesWrittenAs(sign).length === 0)) return null;
  return { amount: decimalsOnly ? `.${amount}` : amount, signs };
}

/**
 * Reads "1.299,00 €", "$19.99", "40 eur" or a bare "40". A currency in the text wins over
 * `chosenCurrency`, which also says what a shared sign such as "$" or "kr" means.
 */
export function parsePrice(written: string, chosenCurrency?: string | null): PriceReading {
  const parts = splitPrice(written);
  if (!parts)
    return refused("price", /^\s*[-−–]/.test(written) ? "Price can't be negative" : NOT_A_PRICE);

  const [sign, ...otherSigns] = parts.signs.sort(
    (a, b) => currenciesWrittenAs(a).length - currenciesWrittenAs(b).length,
  );
  const chosen = chosenCurrency?.trim().toUpperCase();
  const currency = sign ? currencyWrittenAs(sign, chosen) : chosen;
  if (!currency && sign) {
    const candidates = currenciesWrittenAs(sign).join(", ");
    return refused("currency", `"${sign}" can mean ${candidates}. Choose the currency`);
  }
  if (!currency) return refused("currency", "A price needs a currency");
  if (!isCurrency(currency)) {
    return refused("currency", "Currency must be a three-letter code such as EUR");
  }
  if (otherSigns.some((other) => !currenciesWrittenAs(other).includes(currency))) {
    return refused("price", "Price can have only one currency");
  }

  const amount = parseAmount(parts.amount, currency);
  if (!amount.ok) return refused("price", amount.message);
  return { ok: true, price: { priceMinor: amount.minor, currency } };
}

/** Making a formatter is slow on Hermes, and lists format a price per row. */
const formatters = new Map<string, Intl.NumberFormat>();

/** "€1,299.50", or "€40" for a whole amount. The locale defaults to the device's. */
export function formatPrice(priceMinor: number, currency: string, locale?: string): string {
  const unit = 10 ** minorDigits(currency);
  const digits = priceMinor % unit === 0 ? 0 : minorDigits(currency);
  const key = `${locale} ${currency} ${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(priceMinor / unit);
}
