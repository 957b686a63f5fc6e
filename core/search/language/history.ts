import type { DeviceDb } from "../../device/schema";
import { readSetting, writeSetting } from "../../device/settings";
import type { DeviceStore } from "../../device/store";
import { Refusal } from "../../refusal";
import { filtersOn } from "./filters";
import type { SearchState, ValueField } from "./filters";
import { printSearch } from "./print";

export const HISTORY_LIMITS = { recent: 5, saved: 100 } as const;

export interface KeptSearch {
  state: SearchState;
  saved: boolean;
  usedAt: number;
  /** It is purged with any of these, even after the collection that it named has been deleted. */
  groupIds: string[];
}

const PREFIX = "search:";
const keyOf = (state: SearchState): string => PREFIX + printSearch(state);

/** Newest first. */
export async function keptSearches(db: DeviceDb): Promise<KeptSearch[]> {
  const rows = await db
    .selectFrom("settings")
    .select("json")
    .where("key", "like", `${PREFIX}%`)
    .execute();
  return rows.map(({ json }) => JSON.parse(json) as KeptSearch).sort((a, b) => b.usedAt - a.usedAt);
}

/** The groups that a search names, outright or through one of their collections. */
async function groupsNamedBy(db: DeviceDb, { filters }: SearchState): Promise<string[]> {
  const valuesOf = (field: ValueField): string[] =>
    filtersOn(filters, field).map(({ value }) => value);
  const collections = await db
    .selectFrom("collections")
    .select("groupId")
    .where("id", "in", valuesOf("collectionIds"))
    .execute();
  return [...valuesOf("groupIds"), ...collections.map(({ groupId }) => groupId)];
}

async function forget(db: DeviceDb, states: readonly SearchState[]): Promise<void> {
  await db.deleteFrom("settings").where("key", "in", states.map(keyOf)).execute();
}

export async function forgetSearchesNaming(db: DeviceDb, groupId: string): Promise<void> {
  const naming = (await keptSearches(db)).filter(({ groupIds }) => groupIds.includes(groupId));
  await forget(
    db,
    naming.map(({ state }) => state),
  );
}

/** Puts a search at the top of the recent ones, and saves or unsaves it when `saved` is given. */
export function keepSearch(store: DeviceStore, state: SearchState, saved?: boolean): Promise<void> {
  return store.write(async ({ tx, now, topics }) => {
    const before = await readSetting<KeptSearch>(tx, keyOf(state));
    const groupIds = [
      ...new Set([...(before?.groupIds ?? []), ...(await groupsNamedBy(tx, state))]),
    ];
    const kept = { state, saved: saved ?? before?.saved ?? false, usedAt: now, groupIds };
    await writeSetting(tx, keyOf(state), kept);

    const all = await keptSearches(tx);
    const recent = all.filter((search) => !search.saved).map((search) => search.state);
    if (all.length - recent.length > HISTORY_LIMITS.saved) {
      throw new Refusal(
        "limit",
        `You can save ${HISTORY_LIMITS.saved} searches. Remove one first.`,
      );
    }
    await forget(tx, recent.slice(HISTORY_LIMITS.recent));
    topics.add("settings");
  });
}

export function forgetSearches(store: DeviceStore, states: readonly SearchState[]): Promise<void> {
  return store.write(async ({ tx, topics }) => {
    await forget(tx, states);
    topics.add("settings");
  });
}
