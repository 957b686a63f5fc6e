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
  finds: Find[],
  text: string,
): Promise<Map<string, Snippet | null>> {
  const { inTitle, terms } = scope.textFilter(text);
  if (terms.required.length === 0) return new Map();
  const matchesElsewhere = page.map(({ block, row }) => !inTitle.has(block, row));
  const toExplain = finds.filter((_, at) => matchesElsewhere[at]);
  return snippetsOf(scope.db, toExplain, terms.required);
}

export async function hitsOf(scope: Scope, page: Ranked[], query: SearchQuery): Promise<Hit[]> {
  if (page.length === 0) return [];
  const finds = await scope.records(page);
  let reactions = await scope.blocksOf(REACTION_COLUMNS.reactionList);
  for (const { block } of page) {
    if (!reactions[block]) reactions = await scope.withBlock(REACTION_COLUMNS.reactionList, block);
  }
  const distances = await shownDistances(scope, query);
  const snippets = query.text ? await snippetsOfPage(scope, page, finds, query.text) : null;
  return page.map((ranked, at) => ({
    find: finds[at] as Find,
    reactions: reactionsOf(reactions, ranked),
    snippet: snippets?.get(ranked.id) ?? null,
    distanceKm: distances?.(ranked.block)(ranked.row) ?? null,
  }));
}
