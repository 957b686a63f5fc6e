import { data } from "currency-codes";

const MINOR_DIGITS = new Map(data.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return MINOR_DIGITS.has(code);
}

/** Decimals by ISO 4217. Intl's differ for HUF, IDR and others, so it can't be asked. */
export function minorDigits(currency: string): number {
  return MINOR_DIGITS.get(currency) ?? 2;
}

interface Sign {
  currencies: string[];
  /** What the sign means when nothing else says. Some, like "kr", have no usual meaning. */
  usual: string | null;
}

const signsOf = (currency: string, ...signs: string[]): [string, Sign][] =>
  signs.map((sign) => [sign, { currencies: [currency], usual: currency }]);

const shared = (usual: string | null, codes: string, ...signs: string[]): [string, Sign][] =>
  signs.map((sign) => [sign, { currencies: codes.split(" "), usual }]);

const DOLLARS = "USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BRL JMD TTD BBD BSD FJD NAD";

/** Keyed in lower case, without dots or spaces. */
const SIGNS = new Map([
  ...shared("USD", DOLLARS, "$", "dollar", "dollars"),
  ...shared("GBP", "GBP EGP GIP FKP SHP", "£", "pound", "pounds"),
  ...shared("JPY", "JPY CNY", "¥"),
  ...shared("INR", "INR PKR LKR NPR MUR", "rs", "rupees"),
  ...shared("CNY", "CNY TWD", "元"),
  ...shared("RUB", "RUB BYN", "руб", "р"),
  ...shared("RON", "RON MDL", "lei"),
  ...shared(null, "SEK NOK DKK ISK", "kr"),
  ...signsOf("EUR", "€", "euro", "euros"),
  ...signsOf("USD", "us$", "$us", "u$s"),
  ...signsOf("CAD", "c$", "ca$", "can$", "cdn$", "$ca"),
  ...signsOf("AUD", "a$", "au$"),
  ...signsOf("NZD", "nz$"),
  ...signsOf("SGD", "s$", "sg$"),
  ...signsOf("HKD", "hk$"),
  ...signsOf("TWD", "nt$", "ntd"),
  ...signsOf("MXN", "mx$", "mex$"),
  ...signsOf("BRL", "r$"),
  ...signsOf("JPY", "円", "yen", "jp¥"),
  ...signsOf("CNY", "rmb", "yuan", "cn¥"),
  ...signsOf("KRW", "₩", "원"),
  ...signsOf("INR", "₹"),
  ...signsOf("RUB", "₽", "rur"),
  ...signsOf("UAH", "₴", "грн"),
  ...signsOf("TRY", "₺", "tl"),
  ...signsOf("ILS", "₪", "nis"),
  ...signsOf("VND", "₫", "đ"),
  ...signsOf("THB", "฿", "บาท"),
  ...signsOf("PHP", "₱"),
  ...signsOf("NGN", "₦"),
  ...signsOf("KZT", "₸"),
  ...signsOf("GEL", "₾"),
  ...signsOf("BDT", "৳"),
  ...signsOf("PLN", "zł", "zl"),
  ...signsOf("CZK", "kč", "kc"),
  ...signsOf("HUF", "ft"),
  ...signsOf("BGN", "лв"),
  ...signsOf("CHF", "fr", "sfr"),
  ...signsOf("IDR", "rp"),
  ...signsOf("MYR", "rm"),
  ...signsOf("ZAR", "r"),
  ...signsOf("KES", "ksh"),
  ...signsOf("PEN", "s/"),
]);

function signOf(written: string): Sign | undefined {
  const sign = written.normalize("NFKC").toLowerCase().replace(/[.\s]/g, "");
  const code = sign.toUpperCase();
  return isCurrency(code) ? { currencies: [code], usual: code } : SIGNS.get(sign);
}

/** Every currency that a code, sign or name can stand for; none when it isn't one. */
export function currenciesWrittenAs(written: string): string[] {
  return signOf(written)?.currencies ?? [];
}

/** The currency for "eur", "€" or "$". A sign that several share means `likely` if it can. */
export function currencyWrittenAs(written: string, likely?: string | null): string | null {
  const sign = signOf(written);
  return likely && sign?.currencies.includes(likely) ? likely : (sign?.usual ?? null);
}
