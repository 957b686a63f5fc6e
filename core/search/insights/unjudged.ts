import { FIND_COLUMNS } from "../columns/definitions";
import { countLabels, largestFirst } from "../facets";
import { matchingFinds } from "../filters";
import { COORDINATES } from "../places";
import type { PlaceFilter } from "../places";
import type { SearchQuery } from "../query";
import type { Unjudged } from "../result";
import type { Scope } from "../scope";

async function withoutCoordinates(
  scope: Scope,
  query: SearchQuery,
  filter: PlaceFilter,
): Promise<number> {
  if (!query[filter]) return 0;
  const finds = await matchingFinds(scope, { ...query, [filter]: null });
  return finds.drop(await scope.withValue(COORDINATES[filter].lat)).count();
}

/** A filter that the query doesn't use leaves nothing unjudged. */
export async function unjudgedFinds(scope: Scope, query: SearchQuery): Promise<Unjudged> {
  const unjudged: Unjudged = {
    otherCurrencies: [],
    unpriced: 0,
    withoutLocation: await withoutCoordinates(scope, query, "locatedNear"),
    withoutFoundLocation: await withoutCoordinates(scope, query, "foundNear"),
  };
  if (!query.price) return unjudged;
  const finds = await matchingFinds(scope, { ...query, price: null });
  const currencies = await countLabels(scope, finds, FIND_COLUMNS.currency);
  currencies.delete(query.price.currency);
  const unpriced = finds.drop(await scope.withValue(FIND_COLUMNS.price)).count();
  return { ...unjudged, otherCurrencies: largestFirst(currencies), unpriced };
}
