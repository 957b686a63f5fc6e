import type { Api } from "../api/client";
import { ServerRefusal } from "../api/http";
import { liveRecord, liveRecords } from "../db/records";
import { unreadLink } from "../metadata/linkMetadata";
import type { LinkMetadata } from "../metadata/linkMetadata";
import type { Find } from "../records/types";
import type { Draft } from "./draft";
import type { DeviceStore } from "./store";
import type { LinkLookupRow } from "./transferTables";

type Details = Partial<Pick<Find, "title" | "imageUrl" | "brand" | "priceMinor" | "currency">>;

/** How long an edit that someone made offline may take to arrive and undo a fill. */
const WATCH_MS = 30 * 24 * 3_600_000;
/** Someone who keeps clearing the one detail that a page gave must get their way. */
const MOST_FILLS = 3;

export function fetchLinkDetails(api: Api, url: string): Promise<LinkMetadata> {
  return api.call("/meta", { query: { url } });
}

async function forgetLookup(draft: Draft, findId: string): Promise<void> {
  await draft.tx.deleteFrom("linkLookups").where("findId", "=", findId).execute();
}

/** Has the page looked up after the next sync. */
export async function queueLinkLookup(draft: Draft, { id, groupId, url }: Find): Promise<void> {
  await forgetLookup(draft, id);
  if (url === null) return;
  await draft.tx
    .insertInto("linkLookups")
    .values({ findId: id, groupId, url, detailsJson: null, fills: 0, queuedAt: draft.now })
    .execute();
}

/** What the person has changed or cleared here is theirs from now on. */
export async function releaseFields(draft: Draft, findId: string, fields: string[]): Promise<void> {
  const lookups = draft.tx.selectFrom("linkLookups").select("detailsJson");
  const lookup = await lookups.where("findId", "=", findId).executeTakeFirst();
  if (!lookup?.detailsJson) return;
  const filled = Object.entries(JSON.parse(lookup.detailsJson) as Details);
  const kept = Object.fromEntries(filled.filter(([field]) => !fields.includes(field)));
  await draft.tx
    .updateTable("linkLookups")
    .set({ detailsJson: JSON.stringify(kept) })
    .where("findId", "=", findId)
    .execute();
}

function missingDetails(find: Find, url: string, page: Details): Details {
  const { title, imageUrl, brand, priceMinor, currency } = page;
  return {
    ...(title && title !== find.title && find.title === unreadLink(url).title && { title }),
    ...(imageUrl && find.imageUrl === null && { imageUrl }),
    ...(brand && find.brand === null && { brand }),
    ...(priceMinor != null && find.priceMinor === null && { priceMinor, currency }),
  };
}

const filledBy = ({ detailsJson }: LinkLookupRow): Details =>
  JSON.parse(detailsJson ?? "{}") as Details;

function isOver(lookup: LinkLookupRow, find: Find, now: number): boolean {
  const isStale = lookup.detailsJson !== null && now - lookup.queuedAt > WATCH_MS;
  return find.url !== lookup.url || isStale || lookup.fills >= MOST_FILLS;
}

/** An edit made before the fill arrived holds none of it; one made after it keeps some. */
function wasUndone(find: Find, filled: Details): boolean {
  const { currency: _currency, ...telling } = filled;
  return Object.entries(telling).every(([field, value]) => find[field as keyof Details] !== value);
}

async function fill(
  draft: Draft,
  findId: string,
  url: string,
  page: Details | null,
): Promise<void> {
  const lookups = draft.tx.selectFrom("linkLookups").selectAll().where("findId", "=", findId);
  const lookup = await lookups.where("url", "=", url).executeTakeFirst();
  if (!lookup) return;
  const find = await liveRecord(draft.tx, "finds", findId);
  if (!find || isOver(lookup, find, draft.now)) return forgetLookup(draft, findId);

  const known = page ?? filledBy(lookup);
  if (page === null && !wasUndone(find, known)) return;
  const details = missingDetails(find, url, known);
  if (Object.keys(details).length === 0) return forgetLookup(draft, findId);

  await draft.edit("finds", findId, details, { automatic: true });
  await draft.tx
    .updateTable("linkLookups")
    .set({ detailsJson: JSON.stringify(details), fills: lookup.fills + 1 })
    .where("findId", "=", findId)
    .execute();
}

async function lookUp(api: Api, { url }: LinkLookupRow): Promise<Details> {
  return fetchLinkDetails(api, url).catch((error: unknown) => {
    // An address that the server won't take mustn't hold up the links behind it.
    if (error instanceof ServerRefusal && error.status < 429) return {};
    throw error;
  });
}

/** Fills in links that were saved without their page's details. Run it after each sync. */
export async function fillLinkDetails(store: DeviceStore, api: Api): Promise<void> {
  const lookups = await store.db.selectFrom("linkLookups").selectAll().execute();
  const ids = lookups.map(({ findId }) => findId);
  const live = await liveRecords(store.db, "finds", "id", ids);
  const finds = new Map(live.map((find) => [find.id, find]));
  const pages = new Map<string, Details>();
  for (const lookup of lookups) {
    const { findId, url, detailsJson } = lookup;
    const find = finds.get(findId);
    const isOpen = find !== undefined && !isOver(lookup, find, store.now());
    // A fill is watched for weeks, which mustn't cost a transaction at every sync.
    if (isOpen && !wasUndone(find, filledBy(lookup))) continue;
    const isNew = isOpen && detailsJson === null;
    const page = isNew ? (pages.get(url) ?? (await lookUp(api, lookup))) : null;
    if (page) pages.set(url, page);
    await store.write((draft) => fill(draft, findId, url, page));
  }
}
