import { codes } from "currency-codes";
import { z } from "zod";
import { parseWebUrl } from "../links/address";
import { ONE_EMOJI } from "./emoji";
import { LIMITS } from "./limits";

const YEAR_10000 = 253_402_300_800_000;
const CURRENCIES = new Set(codes());

/** Databases cut or refuse NUL and half surrogates, so each side would store something else. */
const storable = (value: string): string => value.replace(/\0|\p{Surrogate}/gu, "\uFFFD");

const fits = (value: string, max: number): boolean =>
  value.length <= max || (value.length <= 2 * max && Array.from(value).length <= max);

/** `label` starts each message: "Title is required". */
export function text(label: string, max: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .overwrite(storable)
    .min(1, `${label} is required`)
    .refine((value) => fits(value, max), `${label} can have at most ${max} characters`);
}

/** Null, blank and left out all mean "none", and are stored as null. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodType<z.output<Schema> | null, z.input<Schema> | null>> {
  const blankAsNull = (value: unknown): unknown =>
    value === undefined || (typeof value === "string" && !value.trim()) ? null : value;
  return z.preprocess(blankAsNull, schema.nullable()).default(null) as never;
}

/** Cuts text that the product supplies itself, such as a URL used as a title. */
export function cut(value: string, max: number): string {
  return fits(value, max)
    ? value
    : Array.from(value.slice(0, 2 * max))
        .slice(0, max)
        .join("");
}

export const id = z.guid("Must be a UUID").toLowerCase();
export const instant = z.int("Must be whole milliseconds since 1970").min(0).max(YEAR_10000);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const emoji = z.string().max(40).regex(ONE_EMOJI, "Must be one emoji");

export const webUrl = text("Link", LIMITS.url).refine(
  (url) => parseWebUrl(url) !== null,
  "Link must be a web address that starts with http or https",
);

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCIES.has(code), "Currency must be a three-letter code such as EUR");

export const priceMinor = z
  .int("Price must be a whole number of minor units")
  .min(0, "Price can't be negative")
  .max(LIMITS.priceMinor, "Price is too large");

export const timeZone = z
  .string()
  .max(64)
  .refine((zone) => {
    try {
      return Boolean(new Intl.DateTimeFormat("en", { timeZone: zone }));
    } catch {
      return false;
    }
  }, "Time zone must be a name such as Europe/Lisbon");
