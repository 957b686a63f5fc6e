import { expect, test } from "bun:test";
import { Refusal } from "@finds/core/refusal";
import * as fc from "fast-check";
import { emailDestination, phoneDestination } from "./addresses";

test.each([
  ["+351912345678", undefined, "+351912345678"],
  [" +351 912-345.678 ", undefined, "+351912345678"],
  ["(+351) 912 345 678", undefined, "+351912345678"],
  ["00351 912 345 678", undefined, "+351912345678"],
  ["00351 912 345 678", "US", "+351912345678"],
  ["\u202A+351\u00A0912\u00A0345\u00A0678\u202C", undefined, "+351912345678"],
  ["tel:+351-912-345-678", undefined, "+351912345678"],
  ["＋８１ ９０ １２３４ ５６７８", undefined, "+819012345678"],
  ["+٢٠١٠٠١٢٣٤٥٦٧", undefined, "+201001234567"],
  ["+44 (0)7400 123456", undefined, "+447400123456"],
  ["07400 123456", "GB", "+447400123456"],
  ["(202) 555‑0143", "US", "+12025550143"],
  ["011 351 912 345 678", "US", "+351912345678"],
  ["0011 351 912 345 678", "AU", "+351912345678"],
  ["+351 912 345 678", "ZZ", "+351912345678"],
])("the number %p, typed in %p, is %s", (typed, country, number) => {
  expect(phoneDestination(typed, country).subject).toBe(number);
});

test.each(["912 345 678", "+351 91", "+999 123456789", "call me", "+351912345678, +351912345679"])(
  "the number %p is refused with an example",
  (typed) => expect(() => phoneDestination(typed)).toThrow(/^phone: .*\+351/),
);

test.each([
  [" Ana@Example.ORG ", "ana@example.org"],
  ["o'neil+trips@mail.example.org", "o'neil+trips@mail.example.org"],
  ["jose\u0301@évora.example", "josé@évora.example"],
])("the address %p is %s", (typed, address) => {
  expect(emailDestination(typed).subject).toBe(address);
});

test.each([
  "ana",
  "ana@",
  "ana@example",
  "a b@example.org",
  "a@example.org,b@example.org",
  "a@example.org\nBcc: b",
])("the address %p is refused", (typed) =>
  expect(() => emailDestination(typed)).toThrow(/^email: /),
);

test("any text is refused or gives an address that reads back as itself", async () => {
  const piece = fc.oneof(
    fc.constantFrom("+", "00", "351", "912345", "678", "@", ".", "İ", "a", " ", "("),
    fc.string(),
  );
  const texts = fc.array(piece, { maxLength: 7 }).map((pieces) => pieces.join(""));
  await fc.assert(
    fc.property(texts, fc.constantFrom(emailDestination, phoneDestination), (typed, read) => {
      let subject: string;
      try {
        ({ subject } = read(typed));
      } catch (error) {
        return expect(error).toBeInstanceOf(Refusal);
      }
      expect(read(subject).subject).toBe(subject);
    }),
    { seed: 6, numRuns: 3000 },
  );
});
