import { liveRecords } from "../db/records";
import type { Find, ReactionCount } from "../records/types";
import { REACTION_COLUMNS, reactionCountOf } from "./columns/definitions";
import { BLOCK_SIZE } from "./columns/findSet";
import type { LabelIndex } from "./columns/labels";
import type { Ranked } from "./page";
import { shownDistances } from "./places";
import type { SearchQuery } from "./query";
import type { Hit, Snippet } from "./result";
import type { Scope } from "./scope";
import { snippetsOf } from "./snippets";
import type { ScopedGroup } from "./tables";
import { byCodePoint } from "./text/fold";

function reactionsOf(groups: [ScopedGroup, LabelIndex][], { block, row }: Ranked): ReactionCount[] {
  const [{ firstBlock }, index] = groups.find(
    ([group]) => block < group.firstBlock + group.blocks,
  ) as [ScopedGroup, LabelIndex];
  return index
    .labelsOf((block - firstBlock) * BLOCK_SIZE + row)
    .map(reactionCountOf)
    .sort((a, b) => b.count - a.count || byCodePoint(a.emoji, b.emoji));
}

function snippetsOfPage(
  scope: Scope,
  page: Ranked[],
  findsById: Map<string, Find>,
  text: string,
): Promise<Map<string, Snippet | null>> {
  const { inTitle, terms } = scope.textFilter(text);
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
  const reactions = await scope.labels(REACTION_COLUMNS.reactions);
  const distances = await shownDistances(scope, query);
  const snippets = query.text ? await snippetsOfPage(scope, page, findsById, query.text) : null;
  return page.map((ranked) => ({
    find: findsById.get(ranked.id) as Find,
    reactions: reactionsOf(reactions, ranked),
    snippet: snippets?.get(ranked.id) ?? null,
    distanceKm: distances?.(ranked.block)(ranked.row) ?? null,
  }));
}
