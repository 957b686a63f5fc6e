import { describe, expect, test } from "bun:test";
import { codes } from "currency-codes";
import * as fc from "fast-check";
import { currency as currencyField, priceMinor as priceField } from "../records/fields";
import { LIMITS } from "../records/limits";
import { editableAmount, parseDecimal } from "./amounts";
import { formatPrice, parsePrice } from "./prices";

const seeded = { seed: 4217, numRuns: 1000 };

describe("parsePrice", () => {
  test.each<[string, string | null, number, string]>([
    ["1.299,00 €", null, 129900, "EUR"],
    ["1\u00A0299,00\u00A0€", null, 129900, "EUR"],
    ["1\u202F299,00 €", null, 129900, "EUR"],
    ["€1,299.00", "USD", 129900, "EUR"],
    [" 40 ", "eur", 4000, "EUR"],
    ["40eur", null, 4000, "EUR"],
    ["12,5", "EUR", 1250, "EUR"],
    ["12.", "EUR", 1200, "EUR"],
    [".5", "EUR", 50, "EUR"],
    ["0", "EUR", 0, "EUR"],
    ["1.299", "EUR", 129900, "EUR"],
    ["49,- €", null, 4900, "EUR"],
    ["$.99", null, 99, "USD"],
    ["$1,299", "EUR", 129900, "USD"],
    ["$20", "CAD", 2000, "CAD"],
    ["$20.00 AUD", "CAD", 2000, "AUD"],
    ["CAD$20", null, 2000, "CAD"],
    ["US $20", "CAD", 2000, "USD"],
    ["R$ 1.299,90", null, 129990, "BRL"],
    ["CHF 1’299.50", null, 129950, "CHF"],
    ["Rs.1,29,999/-", null, 12999900, "INR"],
    ["199 kr.", "DKK", 19900, "DKK"],
    ["１，２００円", null, 1200, "JPY"],
    ["1200.00", "JPY", 1200, "JPY"],
    ["1.250", "KWD", 1250, "KWD"],
    ["4 990 Ft", null, 499000, "HUF"],
  ])("reads %p with %p chosen", (written, chosen, priceMinor, currency) => {
    expect(parsePrice(written, chosen)).toEqual({ ok: true, price: { priceMinor, currency } });
  });

  test.each<[string, string | null, string]>([
    ["", "EUR", "must be a number"],
    ["cheap", "EUR", "must be a number"],
    ["1e3", "EUR", "must be a number"],
    ["10-20", "EUR", "must be a number"],
    ["1,2,3", "EUR", "must be a number"],
    ["12 34", "EUR", "must be a number"],
    ["40 apples", "EUR", "must be a number"],
    ["-5", "EUR", "negative"],
    ["-€5", "EUR", "negative"],
    ["€-5", "EUR", "negative"],
    ["40", null, "needs a currency"],
    ["40", "ABC", "three-letter code"],
    ["199 kr", "EUR", "SEK, NOK, DKK, ISK"],
    ["€40 USD", null, "only one currency"],
    ["1,250", "KWD", "Write 1250 or 1.250"],
    ["$12.345", null, "Write 12345 or 12.34"],
    ["0.999", "EUR", "at most 2 decimals"],
    ["12.5", "JPY", "no decimals"],
    ["9".repeat(20), "EUR", "too large"],
  ])("refuses %p with %p chosen", (written, chosen, message) => {
    expect(parsePrice(written, chosen)).toMatchObject({
      ok: false,
      message: expect.stringContaining(message),
    });
  });

  test("reads back the editable text of any amount", async () => {
    const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: LIMITS.priceMinor }));
    await fc.assert(
      fc.property(amounts, fc.constantFrom(...codes()), (priceMinor, currency) => {
        const reading = parsePrice(editableAmount(priceMinor, currency), currency);
        expect(reading).toEqual({ ok: true, price: { priceMinor, currency } });
      }),
      seeded,
    );
  });

  test("never misreads a price as a locale writes it", async () => {
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "pt-BR", "sv-SE");
    const currencies = fc.constantFrom("EUR", "USD", "GBP", "JPY", "CHF", "SEK", "HUF");
    await fc.assert(
      fc.property(fc.nat(), currencies, locales, (priceMinor, currency, locale) => {
        const reading = parsePrice(formatPrice(priceMinor, currency, locale), currency);
        if (reading.ok) expect(reading.price).toEqual({ priceMinor, currency });
        else expect(currency).not.toBe("EUR");
      }),
      seeded,
    );
  });

  test("gives a storable price or a message for any text", async () => {
    const unit = fc.constantFrom(..."0 1 9 000 . , ' - € $ kr EUR e \u00A0".split(" "), " ");
    const texts = fc.oneof(fc.string({ unit }), fc.string({ unit: "binary" }));
    await fc.assert(
      fc.property(texts, (written) => {
        const reading = parsePrice(written, "EUR");
        if (!reading.ok) return reading.message.length > 0;
        const { priceMinor, currency } = reading.price;
        return (
          priceField.safeParse(priceMinor).success && currencyField.safeParse(currency).success
        );
      }),
      seeded,
    );
  });
});

test("a program's dot always starts the decimals", () => {
  expect(parseDecimal("25.000", "EUR")).toEqual({ ok: true, minor: 2500 });
  expect(parseDecimal("1,299", "EUR").ok).toBe(false);
});

test("formatPrice uses ISO decimals and leaves out empty ones", () => {
  expect(formatPrice(129950, "EUR", "en")).toBe("€1,299.50");
  expect(formatPrice(4000, "EUR", "en")).toBe("€40");
  expect(formatPrice(1200, "JPY", "en")).toBe("¥1,200");
  expect(formatPrice(499050, "HUF", "en")).toBe("HUF\u00A04,990.50");
});
