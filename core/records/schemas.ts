import { z } from "zod";
import { domainOf } from "../links/address";
import {
  currency,
  emoji,
  id,
  instant,
  latitude,
  longitude,
  optional,
  priceMinor,
  text,
  timeZone,
  webUrl,
} from "./fields";
import { LIMITS } from "./limits";

export const FIND_TYPES = [
  "link",
  "product",
  "place",
  "contact",
  "photo",
  "video",
  "audio",
  "document",
  "file",
] as const;
export const RSVP_ANSWERS = ["going", "maybe", "no"] as const;

const stamped = { id, updatedAt: instant, deleted: z.literal(false).default(false) };
const grouped = { ...stamped, groupId: id };

/** Fields that mean nothing alone; the message lands on the missing one. */
function together(first: string, second: string, message: string) {
  return (record: Record<string, unknown>, context: z.RefinementCtx): void => {
    const missing = [first, second].filter((field) => record[field] == null);
    if (missing.length === 1) context.addIssue({ code: "custom", path: missing, message });
  };
}
const bothCoordinates = "A position needs both latitude and longitude";

export const userFields = z.object({
  displayName: text("Name", LIMITS.personName),
  avatarUrl: optional(webUrl),
});

export const groupFields = z.object({ name: text("Name", LIMITS.groupName) });

export const collectionFields = z.object({ name: text("Name", LIMITS.collectionName) });

/** What a person edits in a find. */
export const findFields = z
  .object({
    type: z.enum(FIND_TYPES),
    title: text("Title", LIMITS.title),
    note: optional(text("Note", LIMITS.note)),
    url: optional(webUrl),
    imageUrl: optional(webUrl),
    brand: optional(text("Brand", LIMITS.brand)),
    priceMinor: optional(priceMinor),
    currency: optional(currency),
    tags: z
      .array(text("A tag", LIMITS.tag))
      .max(LIMITS.tagsPerFind, `A find can have at most ${LIMITS.tagsPerFind} tags`)
      .nullish()
      .transform((tags) => [...new Set(tags)]),
    lat: optional(latitude),
    lng: optional(longitude),
    placeName: optional(text("Place name", LIMITS.placeName)),
    contactJson: optional(text("Contact", LIMITS.contactJson)),
    fileId: optional(id),
  })
  .superRefine(together("lat", "lng", bothCoordinates))
  .refine((find) => find.priceMinor === null || find.currency !== null, {
    path: ["currency"],
    message: "A price needs a currency",
  });

const fileFields = z.object({
  name: optional(text("File name", LIMITS.fileName)),
  // Pickers give no type for formats that they don't know, such as HEIC.
  mime: optional(text("File type", 255)).transform((mime) => mime ?? "application/octet-stream"),
  sizeBytes: z.int().min(0).max(LIMITS.fileBytes, "File too large"),
  thumbnail: optional(
    z
      .string()
      .max(LIMITS.thumbnail)
      .regex(/^data:image\/(jpeg|png|webp);base64,[\w+/=]+$/, "Must be a picture as a data URL"),
  ),
});

export const messageFields = z.object({ text: text("Message", LIMITS.message) });

export const eventFields = z
  .object({
    title: text("Title", LIMITS.title),
    startAt: instant,
    endAt: instant,
    timeZone: optional(timeZone),
    placeName: optional(text("Place", LIMITS.placeName)),
    lat: optional(latitude),
    lng: optional(longitude),
    description: optional(text("Description", LIMITS.note)),
  })
  .superRefine(together("lat", "lng", bothCoordinates))
  .refine((event) => event.endAt >= event.startAt, {
    path: ["endAt"],
    message: "The end must be on or after the start",
  });

/** Live records, parents before the records that refer to them. */
export const recordSchemas = {
  users: userFields.extend({ ...stamped, createdAt: instant }),
  groups: groupFields.extend({ ...stamped, ownerId: id, createdAt: instant }),
  memberships: z.object({
    ...grouped,
    userId: id,
    role: z.enum(["owner", "member"]),
    joinedAt: instant,
  }),
  collections: collectionFields.extend({
    ...grouped,
    parentId: optional(id),
    depth: optional(z.int()).transform((depth) => depth ?? 0),
    sortIndex: optional(z.int()).transform((sortIndex) => sortIndex ?? 0),
  }),
  finds: findFields
    .safeExtend({
      ...grouped,
      foundById: id,
      foundAt: instant,
      foundLat: optional(latitude),
      foundLng: optional(longitude),
      source: z.enum(["app", "share", "extension"]),
    })
    .superRefine(together("foundLat", "foundLng", bothCoordinates))
    .transform((find) => ({ ...find, domain: find.url === null ? null : domainOf(find.url) })),
  findCollections: z.object({ ...grouped, findId: id, collectionId: id }),
  files: fileFields.extend({ ...grouped, findId: id, uploadedAt: optional(instant) }),
  reactions: z.object({ ...grouped, findId: id, userId: id, emoji }),
  messages: messageFields.extend({
    ...grouped,
    findId: optional(id),
    authorId: id,
    sentAt: instant,
    /** Its place in the group's history, set by the server. Null until it has been sent. */
    seq: optional(z.int()),
  }),
  events: eventFields.safeExtend({ ...grouped, createdBy: id }),
  eventFinds: z.object({ ...grouped, eventId: id, findId: id }),
  rsvps: z.object({ ...grouped, eventId: id, userId: id, answer: z.enum(RSVP_ANSWERS) }),
  /** The `seq` of the last chat message that a member has read. */
  readMarkers: z.object({ ...grouped, userId: id, seq: z.int().min(0) }),
};
