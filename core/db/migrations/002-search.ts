import type { Kysely } from "kysely";

export async function createSearchIndex(_db: Kysely<unknown>): Promise<void> {}
