import { canonicalEmoji } from "../../records/emoji";
import { REACTION_COLUMNS, reactionCountOf } from "../columns/definitions";
import { countLabels } from "../facets";
import { LIST_NAMES, matchingFinds } from "../filters";
import type { Library } from "../library";
import { PLACE_FILTERS } from "../places";
import type { SearchQuery } from "../query";
import type { WayOut } from "../result";

type Change = WayOut["change"];
/** Changes from the gentlest to the boldest. Only the first that shows finds is offered. */
type Ladder = Change[];

const RADII_KM = [1, 2, 5, 10, 25, 50, 100, 250, 500, 1000];
const FILTERS = [
  "groupIds",
  ...LIST_NAMES,
  "reactions",
  "price",
  ...PLACE_FILTERS,
  "foundFrom",
  "foundBefore",
  "not",
] as const;

function inUse(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : value != null && value !== "";
}

/** Drops these fields, and a sort by distance when its last centre goes. */
function dropping(query: SearchQuery, fields: readonly (keyof SearchQuery)[]): Change {
  const change: Change = {};
  for (const field of fields) if (inUse(query[field])) change[field] = null;
  const centred = PLACE_FILTERS.some((filter) => query[filter] && !(filter in change));
  return query.sort === "distance" && !centred ? { ...change, sort: null } : change;
}

/** For each emoji: the highest minimum that some find reaches, or else no minimum. */
async function reactionLadders(library: Library, query: SearchQuery): Promise<Ladder[]> {
  const scope = library.scopeOf(query);
  const filters = query.reactions ?? [];
  const ladders: Ladder[] = [];
  for (const filter of filters) {
    const others = filters.filter((other) => other !== filter);
    const finds = await matchingFinds(scope, { ...query, reactions: others });
    const labels = await countLabels(scope, finds, REACTION_COLUMNS.reactions);
    const reached = [...labels.keys()]
      .map(reactionCountOf)
      .filter(({ emoji }) => emoji === canonicalEmoji(filter.emoji));
    const min = Math.max(0, ...reached.map(({ count }) => count));
    const lowered = filters.map((other) => (other === filter ? { ...filter, min } : other));
    ladders.push([{ reactions: min > 0 ? lowered : others.length > 0 ? others : null }]);
  }
  return ladders;
}

function looserLadders(query: SearchQuery): Ladder[] {
  const ladders: Ladder[] = [];
  for (const filter of PLACE_FILTERS) {
    const circle = query[filter];
    if (!circle) continue;
    const wider = RADII_KM.filter((radiusKm) => radiusKm > circle.radiusKm);
    ladders.push(wider.map((radiusKm) => ({ [filter]: { ...circle, radiusKm } })));
  }
  for (const name of LIST_NAMES) {
    if (inUse(query.not?.[name])) ladders.push([{ not: { ...query.not, [name]: null } }]);
  }
  return ladders;
}

async function climb(library: Library, query: SearchQuery, ladder: Ladder): Promise<WayOut[]> {
  for (const change of ladder) {
    if (Object.keys(change).length === 0) continue;
    const total = await library.count({ ...query, ...change });
    if (total > 0) return [{ change, total }];
  }
  return [];
}

/** Single changes that would show finds, gentlest first. If none would, one that drops more. */
export async function waysOut(library: Library, query: SearchQuery): Promise<WayOut[]> {
  const singles = [...LIST_NAMES, "price", ...PLACE_FILTERS, "groupIds", "text"] as const;
  const ladders = [
    ...(await reactionLadders(library, query)),
    ...looserLadders(query),
    [dropping(query, ["foundFrom", "foundBefore"])],
    ...singles.map((field) => [dropping(query, [field])]),
  ];
  const ways: WayOut[] = [];
  for (const ladder of ladders) ways.push(...(await climb(library, query, ladder)));
  if (ways.length > 0) return ways;
  return climb(library, query, [dropping(query, FILTERS), dropping(query, [...FILTERS, "text"])]);
}
