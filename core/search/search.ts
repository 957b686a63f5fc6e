import { z } from "zod";
import type { Db } from "../db/schema";
import { inSteadyView } from "../db/steadyView";
import { parseOrRefuse } from "../refusal";
import { ColumnMemory } from "./columns/memory";
import { parseCursor, printCursor } from "./cursor";
import { facetsOf } from "./facets";
import { matchingFinds } from "./filters";
import { FindMemory } from "./findMemory";
import { hitsOf } from "./hits";
import { priceDistribution } from "./insights/prices";
import { unjudgedFinds } from "./insights/unjudged";
import { waysOut } from "./insights/waysOut";
import { Library } from "./library";
import type { SearchMemory } from "./library";
import { rankedFinds } from "./page";
import { searchQuerySchema } from "./query";
import type { SearchQuery } from "./query";
import type { SearchResult } from "./result";
import { tiersOf } from "./sorts";
import { correctText } from "./text/correction";

const DEFAULT_PAGE_SIZE = 20;
const compiledSchema = z.compile(searchQuerySchema);

/** A transaction is its own key, so what a search reads inside one is dropped with it. */
const memories = new WeakMap<Db, SearchMemory>();

async function answer(library: Library, asked: SearchQuery): Promise<SearchResult> {
  // Without a word to look for, relevance is the same order as newest.
  const sort = asked.sort ?? (asked.text ? "relevance" : "newest");
  const limit = asked.limit ?? DEFAULT_PAGE_SIZE;
  const after = asked.cursor ? parseCursor(sort, asked.cursor) : null;
  const scope = library.scopeOf(asked);

  let finds = await matchingFinds(scope, asked);
  const correctedText =
    asked.text && finds.count() === 0
      ? await correctText(scope.db, scope.groupNumbers, asked.text)
      : null;
  const query = correctedText === null ? asked : { ...asked, text: correctedText };
  if (correctedText !== null) finds = await matchingFinds(scope, query);

  const total = finds.count();
  const tiers = total > 0 ? await tiersOf(scope, finds, query, sort) : [];
  const ranked = await rankedFinds(scope, tiers, limit + 1, after);
  const last = ranked.length > limit ? ranked[limit - 1] : undefined;
  const result: SearchResult = {
    hits: await hitsOf(scope, ranked.slice(0, limit), query),
    total,
    cursor: last ? printCursor(sort, last) : null,
    facets: await facetsOf(library, query, finds),
    correctedText,
  };
  const insights = query.insights ?? [];
  if (insights.includes("unjudged")) result.unjudged = await unjudgedFinds(scope, query);
  if (insights.includes("prices")) result.prices = await priceDistribution(scope, query);
  if (insights.includes("waysOut")) result.waysOut = total > 0 ? [] : await waysOut(library, query);
  return result;
}

function inLibrary<Result>(
  db: Db,
  userId: string,
  read: (library: Library) => Promise<Result>,
): Promise<Result> {
  const memory = memories.get(db) ?? { columns: new ColumnMemory(), finds: new FindMemory() };
  memories.set(db, memory);
  return inSteadyView(db, async (view) => read(await Library.open(view, memory, userId)));
}

/** Searches the groups that the person is a member of. Throws a refusal that names a bad field. */
export async function search(db: Db, userId: string, query: SearchQuery): Promise<SearchResult> {
  const valid = parseOrRefuse(compiledSchema, query);
  return inLibrary(db, userId, (library) => answer(library, valid));
}

/** The query's facets with every value, where a search gives only the largest. */
export function wholeFacets(
  db: Db,
  userId: string,
  query: SearchQuery,
): Promise<SearchResult["facets"]> {
  return inLibrary(db, userId, async (library) =>
    facetsOf(library, query, await matchingFinds(library.scopeOf(query), query), Infinity),
  );
}
