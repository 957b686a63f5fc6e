import { z } from "zod";
import { typedDomain } from "../links/address";
import { currency, emoji, id, latitude, longitude, priceMinor } from "../records/fields";
import { FIND_TYPES } from "../records/schemas";

export const SEARCH_LIMITS = {
  text: 500,
  valuesPerList: 100,
  reactionFilters: 20,
  /** Half the Earth's circumference reaches everywhere. */
  radiusKm: 20_100,
  pageSize: 100,
  facetValues: 100,
  /** Characters of a find's file names and newest comments. Each comment indexes them again. */
  attachedText: 50_000,
} as const;

/** The `collectionIds` value for finds that are in no collection. */
export const UNSORTED = "unsorted";

export const SORTS = [
  "relevance",
  "newest",
  "oldest",
  "priceAsc",
  "priceDesc",
  "reactions",
  "distance",
] as const;

export const FACETS = [
  "groupIds",
  "foundBy",
  "collectionIds",
  "reactions",
  "domains",
  "brands",
  "tags",
  "types",
  "currencies",
] as const;

export const INSIGHTS = ["unjudged", "waysOut", "prices"] as const;

const list = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(SEARCH_LIMITS.valuesPerList).nullish();
const label = z.string().max(SEARCH_LIMITS.text);

const circle = z.strictObject({
  lat: latitude,
  lng: longitude,
  radiusKm: z.number().min(0).max(SEARCH_LIMITS.radiusKm),
});

const valueLists = z.strictObject({
  foundBy: list(id),
  collectionIds: list(z.union([z.literal(UNSORTED), id])),
  domains: list(label.refine((site) => typedDomain(site), "Must be a site such as example.com")),
  brands: list(label),
  tags: list(label),
  types: list(z.enum(FIND_TYPES)),
});

export const searchQuerySchema = valueLists
  .extend({
    text: label.nullish(),
    groupIds: list(id),
    foundFrom: z.int().nullish(),
    foundBefore: z.int().nullish(),
    reactions: z
      .array(z.strictObject({ emoji, min: z.int().min(1) }))
      .max(SEARCH_LIMITS.reactionFilters)
      .nullish(),
    foundNear: circle.nullish(),
    locatedNear: circle.nullish(),
    price: z
      .strictObject({ currency, minMinor: priceMinor.nullish(), maxMinor: priceMinor.nullish() })
      .nullish(),
    not: valueLists.nullish(),
    sort: z.enum(SORTS).nullish(),
    limit: z.int().min(1).max(SEARCH_LIMITS.pageSize).nullish(),
    cursor: z.string().max(1000).nullish(),
    facets: list(z.enum(FACETS)),
    /** Keeps the sites, brands and tags that contain this text, to reach past the first 100. */
    facetText: label.nullish(),
    insights: list(z.enum(INSIGHTS)),
  })
  .refine((query) => query.sort !== "distance" || query.locatedNear || query.foundNear, {
    path: ["sort"],
    message: "Sorting by distance needs locatedNear or foundNear",
  });

export type SearchQuery = z.output<typeof searchQuerySchema>;
export type ValueLists = z.output<typeof valueLists>;
export type Circle = z.output<typeof circle>;
export type Sort = (typeof SORTS)[number];
export type FacetName = (typeof FACETS)[number];
