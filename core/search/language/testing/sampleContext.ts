import type { Collection } from "../../../records/types";
import type { ReadingContext } from "../qualifiers";

const uuid = (n: number): string => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;

export const ids = {
  ana: uuid(1),
  ben: uuid(2),
  trip: uuid(11),
  flat: uuid(12),
  stay: uuid(21),
  hotels: uuid(22),
  tripShortlist: uuid(23),
  flatShortlist: uuid(24),
};

function collection(id: string, name: string, groupId: string, parentId?: string): Collection {
  const stamps = { depth: 0, sortIndex: 0, updatedAt: 1, deleted: false } as const;
  return { id, name, groupId, parentId: parentId ?? null, ...stamps };
}

export const lisbon = { name: "Lisbon", lat: 38.7167, lng: -9.1333 };
export const porto = { name: "Porto", lat: 41.1496, lng: -8.611 };

export const context: ReadingContext = {
  today: "2026-05-13",
  places: new Map([
    ["Lisbon", lisbon],
    ["Porto", porto],
    ["Atlantis", null],
  ]),
  vocabulary: {
    myId: ids.ben,
    members: [
      { id: ids.ana, name: "Ana Sousa" },
      { id: ids.ben, name: "Ben" },
    ],
    groups: [
      { id: ids.trip, name: "Lisbon trip" },
      { id: ids.flat, name: "New flat" },
    ],
    collections: [
      collection(ids.stay, "Stay", ids.trip),
      collection(ids.hotels, "Hotels", ids.trip, ids.stay),
      collection(ids.tripShortlist, "Shortlist", ids.trip),
      collection(ids.flatShortlist, "Shortlist", ids.flat),
    ],
    brands: ["Acme", "Café Noir"],
    tags: ["gift", "rainy day"],
    domains: ["ikea.com", "shop.art.example"],
    currency: "EUR",
  },
};
