import type { SearchQuery } from "../query";
import type { SearchResult } from "../result";
import type { BruteForceResult } from "./bruteForce";

export type Searcher = (query: SearchQuery) => Promise<SearchResult>;

/**
 * Follows the cursor to the end, in the shape that `bruteForce` answers in. Given several
 * searchers, it asks them in turn, so each must understand the others' cursors.
 */
export async function allPages(
  query: SearchQuery,
  ...searchers: [Searcher, ...Searcher[]]
): Promise<BruteForceResult> {
  const first = await searchers[0](query);
  const ids = first.hits.map((hit) => hit.find.id);
  for (let { cursor } = first, turn = 1; cursor !== null; turn++) {
    const searcher = searchers[turn % searchers.length] as Searcher;
    const page = await searcher({ ...query, cursor, facets: null });
    if (page.hits.length === 0) throw new Error("A cursor led to an empty page");
    ids.push(...page.hits.map((hit) => hit.find.id));
    if (ids.length > first.total) break;
    cursor = page.cursor;
  }
  if (ids.length !== first.total) throw new Error(`Listed ${ids.length} of ${first.total} finds`);
  return { ids, facets: first.facets, correctedText: first.correctedText };
}
