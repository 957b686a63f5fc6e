import type { Vocabulary } from "../../search/language/vocabulary";
import type { FacetValue } from "../../search/result";
import { wholeFacets } from "../../search/search";
import type { DeviceStore } from "../store";
import { readGroupOutlines } from "./collections";

const valuesOf = (facet: FacetValue[] = []): string[] => facet.map(({ value }) => value);

export async function readVocabulary(store: DeviceStore): Promise<Vocabulary> {
  const { db, userId } = store;
  const groups = await readGroupOutlines(store);
  const facets = await wholeFacets(db, userId, {
    facets: ["brands", "tags", "domains", "currencies"],
  });
  return {
    myId: userId,
    members: await db.selectFrom("users").select(["id", "displayName as name"]).execute(),
    groups,
    collections: groups.flatMap((group) => group.collections),
    brands: valuesOf(facets.brands),
    tags: valuesOf(facets.tags),
    domains: valuesOf(facets.domains),
    currency: valuesOf(facets.currencies)[0] ?? null,
  };
}
