import type { Vocabulary } from "../../search/language/vocabulary";
import type { FacetValue } from "../../search/result";
import { search } from "../../search/search";
import type { DeviceStore } from "../store";

const valuesOf = (facet: FacetValue[] = []): string[] => facet.map(({ value }) => value);

export async function readVocabulary({ db, userId }: DeviceStore): Promise<Vocabulary> {
  const { facets } = await search(db, userId, {
    limit: 1,
    facets: ["tags", "domains", "currencies"],
  });
  // A facet stops at 100 values, and any brand should be recognised in plain words.
  const brands = await db.selectFrom("finds").select("brand").distinct().execute();
  const collections = await db.selectFrom("collections").selectAll().execute();
  return {
    myId: userId,
    members: await db.selectFrom("users").select(["id", "displayName as name"]).execute(),
    groups: await db.selectFrom("groups").select(["id", "name"]).orderBy("name").execute(),
    collections: collections.map((row) => ({ ...row, deleted: false })),
    brands: brands.flatMap(({ brand }) => brand ?? []),
    tags: valuesOf(facets.tags),
    domains: valuesOf(facets.domains),
    currency: valuesOf(facets.currencies)[0] ?? null,
  };
}
