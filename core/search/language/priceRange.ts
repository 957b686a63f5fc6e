import { editableAmount } from "../../money/amounts";
import { currencyWrittenAs } from "../../money/currencies";
import { parsePrice, splitPrice } from "../../money/prices";
import { LIMITS } from "../../records/limits";
import { Refusal } from "../../refusal";
import type { PriceFilter } from "./filters";

const EXAMPLE = "Write a price such as price:30..50eur or price:<900eur";
const COMPARISON = /^(<=|≤|<|>=|≥|>|=)(.+)$/;
const RANGE = /^(.*?)(?:\.\.+|…|[-–—](?=.*\d))(.*)$/;

const invalid = (message: string): Refusal => new Refusal("invalid", message);

/** Both bounds are inclusive and either may be blank. A sign on one of them counts for both. */
export function priceBetween(low: string, high: string, likely: string | null): PriceFilter {
  const [sign] = [low, high].flatMap((bound) => splitPrice(bound)?.signs ?? []);
  const currency = sign ? currencyWrittenAs(sign, likely) : likely;
  if (!currency) throw invalid("Add the currency, as in price:<900eur");
  const [minMinor = null, maxMinor = null] = [low, high].map((bound) => {
    if (!bound.trim()) return null;
    const reading = parsePrice(bound, currency);
    if (!reading.ok) throw invalid(reading.message);
    if (reading.price.currency !== currency) throw invalid("Prices compare in one currency only");
    return reading.price.priceMinor;
  });
  if (minMinor !== null && maxMinor !== null && minMinor > maxMinor) {
    throw invalid("The lowest price is above the highest");
  }
  return { field: "price", currency, minMinor, maxMinor };
}

function compared(sign: string, amount: string, likely: string | null): PriceFilter {
  const exact = priceBetween(amount, amount, likely);
  const minor = exact.minMinor ?? 0;
  if (sign === "=") return exact;
  const bound = minor + (sign === "<" ? -1 : sign === ">" ? 1 : 0);
  if (bound < 0 || bound > LIMITS.priceMinor) throw invalid("No price can be that");
  return /[<≤]/.test(sign)
    ? { ...exact, minMinor: null, maxMinor: bound }
    : { ...exact, minMinor: bound, maxMinor: null };
}

/** Reads "30..50eur", "€30-50", "<900", "100+" or a currency alone, or throws a refusal. */
export function readPriceRange(written: string, likely: string | null): PriceFilter {
  const currency = currencyWrittenAs(written, likely);
  if (currency) return priceBetween("", "", currency);
  if (!/\d/.test(written) || written.length > 120) throw invalid(EXAMPLE);
  const [, sign, amount] = COMPARISON.exec(written) ?? [];
  if (sign && amount) return compared(sign, amount, likely);
  if (written.endsWith("+")) return compared("≥", written.slice(0, -1), likely);
  const [, low = written, high = written] = RANGE.exec(written) ?? [];
  return priceBetween(low, high, likely);
}

export function printPriceRange({ currency, minMinor, maxMinor }: PriceFilter): string {
  const code = currency.toLowerCase();
  const amount = (minor: number): string => editableAmount(minor, currency);
  if (minMinor === null) return maxMinor === null ? code : `<=${amount(maxMinor)}${code}`;
  if (maxMinor === null) return `>=${amount(minMinor)}${code}`;
  return `${amount(minMinor)}..${amount(maxMinor)}${code}`;
}
