import { Shelf } from "@finds/core/search/testing/shelf";
import { openPostgres } from "../postgres/openPostgres";
import { scratchPostgres } from "./postgres";

// Preloaded by the `postgres` suite, so that core's search tests run there too.
Shelf.emptyDatabase = async () => openPostgres((await scratchPostgres()).url);
