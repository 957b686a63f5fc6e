import { findFromRow } from "@finds/core/db/schema";
import type { Db } from "@finds/core/db/schema";
import { updateSearchIndex } from "@finds/core/search/indexer";
import { countOf, pagesOf } from "./pages";
import type { Progress } from "./progress";

/** Fills an empty index. The indexer reads each new find's comments, reactions and filings. */
export async function buildSearchIndex(tx: Db, progress: Progress): Promise<void> {
  const finds = tx.selectFrom("finds");
  const total = await countOf(finds);
  let done = 0;
  for await (const page of pagesOf(finds.selectAll(), ["groupId", "foundAt", "id"])) {
    await updateSearchIndex(
      tx,
      page.map((row) => ({ table: "finds", before: null, after: findFromRow(row) })),
    );
    progress("Search index", (done += page.length), total);
  }
}
