import { readableDomain } from "@finds/core/links/readableDomain";
import { formatPrice } from "@finds/core/money/prices";
import { highlight } from "@finds/core/search/highlight";
import type { Hit, Snippet, Span } from "@finds/core/search/result";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import type { ReactNode } from "react";
import { FIND_KINDS } from "./findKinds";

/** What a card says about a find, from the top down. */
export interface CardLines {
  title: Span[];
  snippet: Span[] | null;
  price: string | null;
  /** Follows the price on its line. */
  origin: string;
  found: string;
  reactions: string[];
}

const MOST_REACTIONS = 4;
const SNIPPET_LABELS: Record<Snippet["field"], string> = {
  tags: "Tag",
  brand: "Brand",
  placeName: "Place",
  fileName: "File",
  url: "Link",
  note: "Note",
  comments: "Comment",
};

const plain = (text: string): Span => ({ text, match: false });
const joined = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(" · ");

function distanceLabel(km: number): string {
  if (km < 0.995) return `${Math.round(km * 100) * 10} m`;
  return `${km < 10 ? km.toFixed(1) : Math.round(km)} km`;
}

export function cardLines(hit: Hit, finder?: string, queryText?: string): CardLines {
  const { find, snippet, reactions, distanceKm } = hit;
  const price =
    find.priceMinor !== null && find.currency ? formatPrice(find.priceMinor, find.currency) : null;
  const place = find.placeName !== find.title && find.placeName;
  const origin = joined(find.brand, find.domain && readableDomain(find.domain), place);
  const date = format(find.foundAt, isThisYear(find.foundAt) ? "d MMM" : "d MMM yyyy");
  return {
    title: queryText ? highlight(find.title, queryText) : [plain(find.title)],
    snippet: snippet && [plain(`${SNIPPET_LABELS[snippet.field]}: `), ...snippet.spans],
    price,
    origin: price ? origin && ` · ${origin}` : origin || FIND_KINDS[find.type].label,
    // The name is last, so that it is what a narrow card cuts.
    found: joined(distanceKm !== null && distanceLabel(distanceKm), date, finder),
    reactions: reactions.slice(0, MOST_REACTIONS).map(({ emoji, count }) => `${emoji} ${count}`),
  };
}

export interface CardTextsProps {
  lines: CardLines;
  /** Ends the line of reactions. */
  badge: ReactNode;
}
