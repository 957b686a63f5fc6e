import { liveRecords } from "../db/records";
import type { Find, ReactionCount } from "../records/types";
import { REACTION_COLUMNS, reactionCountOf } from "./columns/definitions";
import type { TextBlock } from "./columns/kinds";
import type { Ranked } from "./page";
import { shownDistances } from "./places";
import type { SearchQuery } from "./query";
import type { Hit, Snippet } from "./result";
import type { Scope } from "./scope";
import { snippetsOf } from "./snippets";

function reactionsOf(lists: TextBlock[], { block, row }: Ranked): ReactionCount[] {
  const list = lists[block]?.(row);
  return list ? list.split(",").map(reactionCountOf) : [];
}

async function snippetsOfPage(
  scope: Scope,
  page: Ranked[],
  findsById: Map<string, Find>,
  text: string,
): Promise<Map<string, Snippet | null>> {
  const { inTitle, terms } = scope.textFilter(text);
  if (terms.required.length === 0) return new Map();
  const finds = page
    .filter(({ block, row }) => !inTitle.has(block, row))
    .map(({ id }) => findsById.get(id) as Find);
  return snippetsOf(scope.db, finds, terms.required);
}

export async function hitsOf(scope: Scope, page: Ranked[], query: SearchQuery): Promise<Hit[]> {
  if (page.length === 0) return [];
  const ids = page.map(({ id }) => id);
  const finds = await liveRecords(scope.db, "finds", "id", ids);
  const findsById = new Map(finds.map((find) => [find.id, find]));
  const reactions = await scope.blocksOf(REACTION_COLUMNS.reactionList);
  const distances = await shownDistances(scope, query);
  const snippets = query.text ? await snippetsOfPage(scope, page, findsById, query.text) : null;
  return page.map((ranked) => ({
    find: findsById.get(ranked.id) as Find,
    reactions: reactionsOf(reactions, ranked),
    snippet: snippets?.get(ranked.id) ?? null,
    distanceKm: distances?.(ranked.block)(ranked.row) ?? null,
  }));
}
