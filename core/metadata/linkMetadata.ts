import { domainOf } from "../links/address";
import { cut } from "../records/fields";
import { LIMITS } from "../records/limits";

/** What a page says about itself. Every value is one that a find accepts. */
export interface LinkMetadata {
  title: string;
  imageUrl: string | null;
  /** The name that the site gives itself, or else its domain. */
  site: string | null;
  priceMinor: number | null;
  currency: string | null;
  brand: string | null;
}

/** All that is known of a page that can't or mustn't be read. */
export function unreadLink(url: string): LinkMetadata {
  return {
    title: cut(url, LIMITS.title),
    imageUrl: null,
    site: domainOf(url),
    priceMinor: null,
    currency: null,
    brand: null,
  };
}
