import { parseDecimal } from "../money/amounts";
import { currencyWrittenAs, minorDigits } from "../money/currencies";
import { parsePrice } from "../money/prices";
import type { Price } from "../money/prices";
import type { StatedPrice } from "./product";
import { priceInLine } from "./priceInLine";

/** Markup should hold a plain decimal, but shops also put there what they print. */
function readAmount(amount: string, currency: string): Price | null {
  const mayBeThousands = /^[1-9]\d{0,2}\.\d{3}$/.test(amount);
  if (/^\d+(\.\d+)?$/.test(amount) && !(mayBeThousands && minorDigits(currency) === 0)) {
    // Tax worked out in floating point leaves "19.989999".
    const decimal = /\.\d{4}/.test(amount) ? Number(amount).toFixed(minorDigits(currency)) : amount;
    const reading = parseDecimal(decimal, currency);
    return reading.ok ? { priceMinor: reading.minor, currency } : null;
  }
  const reading = parsePrice(amount, currency);
  return reading.ok ? reading.price : null;
}

const isSame = (a: Price, b: Price): boolean =>
  a.priceMinor === b.priceMinor && a.currency === b.currency;

function readStated(
  stated: StatedPrice,
  shown: Price[],
  localCurrency: string | null,
): Price | null {
  const currency = stated.currency && currencyWrittenAs(stated.currency, localCurrency);
  const price = currency
    ? readAmount(stated.amount, currency)
    : priceInLine(stated.amount, localCurrency);
  // A bare number takes the currency that the page prints beside the same amount.
  const printed = (): Price | undefined =>
    shown.find((each) => readAmount(stated.amount, each.currency)?.priceMinor === each.priceMinor);
  const read = price ?? printed();
  // Shops state zero for "price on request".
  return read && read.priceMinor > 0 ? read : null;
}

/** Markup is trusted first. Where it names several prices, the one that the page prints wins. */
export function choosePrice(
  stated: StatedPrice[],
  shown: Price[],
  localCurrency: string | null,
): Price | null {
  const prices = stated.flatMap((each) => readStated(each, shown, localCurrency) ?? []);
  const confirmed = prices.find((price) => shown.some((printed) => isSame(price, printed)));
  // Two printed prices, such as net and gross or two sizes, leave it open which one is meant.
  const undisputed = shown.find((price) => shown.every((other) => isSame(price, other)));
  return confirmed ?? prices[0] ?? undisputed ?? null;
}
