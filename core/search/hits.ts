import { liveRecords } from "../db/records";
import type { Find, ReactionCount } from "../records/types";
import { REACTION_COLUMNS, reactionCountOf } from "./columns/definitions";
import type { LabelBlock } from "./columns/kinds";
import type { Ranked } from "./page";
import { shownDistances } from "./places";
import type { SearchQuery } from "./query";
import type { Hit, Snippet } from "./result";
import type { Scope } from "./scope";
import { snippetsOf } from "./snippets";
import { byCodePoint } from "./text/fold";

function reactionsAt(block: LabelBlock, row: number): ReactionCount[] {
  const counts: ReactionCount[] = [];
  for (const [label, rows] of block) if (rows.includes(row)) counts.push(reactionCountOf(label));
  return counts.sort((a, b) => b.count - a.count || byCodePoint(a.emoji, b.emoji));
}

function snippetsOfPage(
  scope: Scope,
  page: Ranked[],
  findsById: Map<string, Find>,
  text: string,
): Promise<Map<string, Snippet | null>> {
  const { inTitle, terms } = scope.textFilter(text);
  const finds = page
    .filter(({ block, row }) => inTitle.countAmong(block, [row]) === 0)
    .map(({ id }) => findsById.get(id) as Find);
  return snippetsOf(scope.db, finds, terms.required);
}

export async function hitsOf(scope: Scope, page: Ranked[], query: SearchQuery): Promise<Hit[]> {
  if (page.length === 0) return [];
  const ids = page.map(({ id }) => id);
  const finds = await liveRecords(scope.db, "finds", "id", ids);
  const findsById = new Map(finds.map((find) => [find.id, find]));
  const reactions = await scope.read(REACTION_COLUMNS.reactions);
  const distances = await shownDistances(scope, query);
  const snippets = query.text ? await snippetsOfPage(scope, page, findsById, query.text) : null;
  return page.map(({ id, block, row }) => ({
    find: findsById.get(id) as Find,
    reactions: reactionsAt(reactions[block] as LabelBlock, row),
    snippet: snippets?.get(id) ?? null,
    distanceKm: distances?.(block)(row) ?? null,
  }));
}
