import { z } from "zod";
import { parseTypedUrl } from "../links/typedUrl";
import { editableAmount } from "../money/amounts";
import { parsePrice } from "../money/prices";
import { cut } from "../records/fields";
import { LIMITS } from "../records/limits";
import { findFields } from "../records/schemas";
import { parseTags } from "../records/typedTags";
import type { Find, FindType, Position } from "../records/types";
import { readContact } from "./contact";

/** A find as it is typed. */
export interface FindFormValues {
  type: FindType;
  title: string;
  note: string;
  url: string;
  imageUrl: string;
  brand: string;
  price: string;
  currency: string;
  tags: string;
  placeName: string;
  position: Position | null;
  contactName: string;
  phones: string;
  emails: string;
  /** The attached file's name, or empty. */
  fileName: string;
}

export type FindContent = Omit<z.output<typeof findFields>, "fileId">;
type Faults = Partial<Record<keyof FindFormValues, string>>;

export const FILE_TYPES: readonly FindType[] = ["photo", "video", "audio", "document", "file"];

const FORM_FIELD: Record<string, keyof FindFormValues> = {
  priceMinor: "price",
  lat: "position",
  lng: "position",
  contactJson: "contactName",
};

export function blankFindForm(type: FindType, currency: string): FindFormValues {
  const link = { url: "", imageUrl: "", brand: "", price: "", currency };
  const contact = { contactName: "", phones: "", emails: "" };
  const place = { placeName: "", position: null };
  return { type, title: "", note: "", tags: "", fileName: "", ...link, ...place, ...contact };
}

export function formOfFind(find: Find, usualCurrency: string): FindFormValues {
  const { lat, lng, priceMinor, currency } = find;
  const contact = readContact(find.contactJson);
  return {
    type: find.type,
    title: find.title,
    note: find.note ?? "",
    url: find.url ?? "",
    imageUrl: find.imageUrl ?? "",
    brand: find.brand ?? "",
    price: priceMinor === null || currency === null ? "" : editableAmount(priceMinor, currency),
    currency: currency ?? usualCurrency,
    tags: find.tags.join(", "),
    placeName: find.placeName ?? "",
    position: lat === null || lng === null ? null : { lat, lng },
    contactName: contact.name,
    phones: contact.phones.join(", "),
    emails: contact.emails.join(", "),
    fileName: "",
  };
}

const listIn = (text: string, separator = /[,;\n，、]/): string[] =>
  text.split(separator).flatMap((item) => item.trim() || []);

function contactJsonOf(values: FindFormValues): string | null {
  const [phones, emails] = [listIn(values.phones), listIn(values.emails, /[,;\s]/)];
  const name = values.contactName.trim();
  return name || phones.length + emails.length > 0
    ? JSON.stringify({ name, phones, emails })
    : null;
}

function readForm(values: FindFormValues): { content: FindContent | undefined; faults: Faults } {
  const faults: Faults = {};
  const address = (field: "url" | "imageUrl"): string | null => {
    const reading = values[field].trim() ? parseTypedUrl(values[field]) : null;
    if (reading?.ok === false) faults[field] = reading.message;
    return reading?.ok ? reading.url : null;
  };
  const url = address("url");
  const price = values.price.trim() ? parsePrice(values.price, values.currency) : null;
  if (price?.ok === false) faults[price.field] = price.message;

  const standIn = url ?? (values.placeName.trim() || values.contactName.trim() || values.fileName);
  const parsed = findFields.safeParse({
    ...values,
    ...values.position,
    ...(price?.ok ? price.price : { currency: null }),
    title: values.title.trim() || cut(standIn, LIMITS.title),
    url,
    imageUrl: address("imageUrl"),
    tags: parseTags(values.tags),
    contactJson: contactJsonOf(values),
  });
  for (const { path, message } of parsed.error?.issues ?? []) {
    const field = String(path[0]);
    faults[FORM_FIELD[field] ?? (field as keyof FindFormValues)] ??= message;
  }
  // A link needs no title of its own, so one fault isn't shown as two.
  if (faults.url && !values.title.trim()) delete faults.title;
  if (!parsed.success) return { content: undefined, faults };
  const { fileId: _fileId, ...content } = parsed.data;
  return { content, faults };
}

/** What a new find of this type can't do without. Text from another app is a document too. */
function missingIn(values: FindFormValues): Faults {
  const { type } = values;
  if (type === "link" && !values.url.trim()) return { url: "Link is required" };
  if (type === "place" && !values.position) {
    return { position: "Choose the place: search for it or tap the map" };
  }
  if (type === "contact" && !values.contactName.trim()) return { contactName: "Name is required" };
  const isText = type === "document" && values.note.trim();
  return FILE_TYPES.includes(type) && !values.fileName && !isText
    ? { fileName: "Choose a file" }
    : {};
}

function schemaFor(isNew: boolean): z.ZodType<FindContent, FindFormValues> {
  return z.custom<FindFormValues>().transform((values, context) => {
    const { content, faults } = readForm(values);
    const missing = isNew ? missingIn(values) : {};
    if (Object.keys(missing).length > 0 && !values.title.trim()) delete faults.title;
    for (const [field, message] of Object.entries({ ...faults, ...missing })) {
      context.addIssue({ code: "custom", path: [field], message });
    }
    return content ?? z.NEVER;
  });
}

export const newFindSchema = schemaFor(true);
export const editedFindSchema = schemaFor(false);

const WRITTEN_FROM: [stored: (keyof FindContent)[], typed: (keyof FindFormValues)[]][] = [
  [
    ["priceMinor", "currency"],
    ["price", "currency"],
  ],
  [["lat", "lng"], ["position"]],
  [["contactJson"], ["contactName", "phones", "emails"]],
  ...(["type", "title", "note", "url", "imageUrl", "brand", "tags", "placeName"] as const).map(
    (field): [(typeof field)[], (typeof field)[]] => [[field], [field]],
  ),
];

/** Only what the person changed, so that what synced in while the form was open stays. */
export function changedFields(opened: FindFormValues, typed: FindFormValues): Partial<FindContent> {
  const content = editedFindSchema.parse(typed);
  const isPriced = Boolean(opened.price.trim() || typed.price.trim());
  const differs = (field: keyof FindFormValues): boolean =>
    (isPriced || field !== "currency") &&
    JSON.stringify(opened[field]) !== JSON.stringify(typed[field]);
  const fields = WRITTEN_FROM.flatMap(([stored, sources]) => (sources.some(differs) ? stored : []));
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}
