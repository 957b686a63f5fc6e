import { expect, test } from "bun:test";
import { readContact } from "./contact";
import { blankFindForm, changedFields, newFindSchema } from "./form";
import type { FindFormValues } from "./form";
import { prefillFrom, shareKeyOf } from "./shares";

const form = (typed: Partial<FindFormValues>): FindFormValues => ({
  ...blankFindForm("link", "GBP"),
  ...typed,
});

test("reads what people type", () => {
  const typed = { url: " Example.com/a ", price: "1.299,00 €", tags: "#gift, rainy day, gift" };
  expect(newFindSchema.parse(form(typed))).toMatchObject({
    url: "https://example.com/a",
    title: "https://example.com/a",
    priceMinor: 129_900,
    currency: "EUR",
    tags: ["gift", "rainy day"],
    note: null,
  });
});

test.each<[Partial<FindFormValues>, string, RegExp]>([
  [{}, "url", /Link is required/],
  [{ url: "javascript:alert(1)" }, "url", /http or https/],
  [{ url: "a.example", title: "x".repeat(201) }, "title", /at most 200/],
  [{ url: "a.example", price: "cheap" }, "price", /must be a number/],
  [{ url: "a.example", price: "4", currency: "EURO1" }, "currency", /three-letter/],
  [{ type: "product" }, "title", /Title is required/],
  [{ type: "place", placeName: "Belém" }, "position", /Choose the place/],
  [{ type: "contact", phones: "123" }, "contactName", /Name is required/],
  [{ type: "photo" }, "fileName", /Choose a file/],
])("%j has one fault, on %s", (typed, field, message) => {
  expect(newFindSchema.safeParse(form(typed)).error?.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

test("a contact survives the trip through its JSON, and anything else reads as empty", () => {
  const typed = { contactName: "Rui", phones: "+351 21 000, 112", emails: "rui@a.example" };
  const { title, contactJson } = newFindSchema.parse(form({ type: "contact", ...typed }));
  expect([title, readContact(contactJson).phones]).toEqual(["Rui", ["+351 21 000", "112"]]);
  for (const odd of ["{", "[]", '{"name":1,"phones":"x"}']) {
    expect(readContact(odd)).toEqual({ name: "", phones: [], emails: [] });
  }
});

test("an edit holds only what was changed, with a price's two fields together", () => {
  const opened = form({ title: "Lamp", brand: "Acme", price: "40" });
  expect(changedFields(opened, opened)).toEqual({});
  expect(changedFields(opened, { ...opened, brand: "" })).toEqual({ brand: null });
  expect(changedFields(opened, { ...opened, price: "45" })).toEqual({
    priceMinor: 4500,
    currency: "GBP",
  });
  // The form's usual currency means nothing without a price, which may have synced in since.
  const unpriced = form({ title: "Lamp" });
  expect(changedFields(unpriced, { ...unpriced, currency: "EUR" })).toEqual({});
});

test.each([
  ["Nice lamp https://example.com/a.", "https://example.com/a", "Nice lamp"],
  ["(https://example.com/a)", "https://example.com/a", ""],
  ["https://maps.example.com/@38.69,-9.21,17z", "https://maps.example.com/@38.69,-9.21,17z", ""],
  ["https://example.org/wiki/Belém_(Lisbon)", "https://example.org/wiki/Belém_(Lisbon)", ""],
])("the share %j keeps its whole link and its prose", (text, url, note) => {
  expect(newFindSchema.parse(form(prefillFrom({ text })))).toMatchObject({
    url,
    note: note || null,
  });
});

test("shared text with no link is saved as a document", () => {
  const text = "Packing list\nSocks, adapter";
  expect(newFindSchema.parse(form(prefillFrom({ text })))).toMatchObject({
    type: "document",
    title: "Packing list",
    note: text,
  });
});

test("a file delivered again is the same share, wherever its copy lies", () => {
  const file = { uri: "file:///a", name: "menu.pdf", sizeBytes: 9 };
  expect(shareKeyOf({ file })).toBe(shareKeyOf({ file: { ...file, uri: "file:///b" } }));
  expect(shareKeyOf({ file })).not.toBe(shareKeyOf({ file: { ...file, sizeBytes: 10 } }));
});
