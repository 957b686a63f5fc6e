import type { WayOut } from "../result";
import type { Filter, SearchState } from "./filters";
import { CHIP_NAMES, CHIP_TITLES, fieldsOfChip, filterLabel } from "./labels";
import type { ChipName } from "./labels";
import type { Vocabulary } from "./vocabulary";

const NOUNS: Partial<Record<ChipName, string>> = {
  foundBy: "member",
  locatedNear: "“Located near”",
  foundNear: "“Found near”",
};

/** What the change leaves of one filter: the same object, a looser one, or nothing. */
function afterChange(filter: Filter, change: WayOut["change"]): Filter | undefined {
  switch (filter.field) {
    case "reactions": {
      if (change.reactions === undefined) return filter;
      const min = change.reactions?.find(({ emoji }) => emoji === filter.emoji)?.min;
      return min === filter.min ? filter : min ? { ...filter, min } : undefined;
    }
    case "locatedNear":
    case "foundNear": {
      const circle = change[filter.field];
      return circle === undefined ? filter : circle ? { ...filter, ...circle } : undefined;
    }
    case "price":
    case "sort":
      return change[filter.field] === null ? undefined : filter;
    case "period":
    case "after":
    case "before":
      return change.foundFrom === null || change.foundBefore === null ? undefined : filter;
    default: {
      const lists: WayOut["change"] | null | undefined = filter.excluded ? change.not : change;
      return lists === null || lists?.[filter.field] === null ? undefined : filter;
    }
  }
}

/** The search that a way out leads to, and how to say it: "Without brand", "👍 ≥ 1". */
export function followWayOut(
  from: SearchState,
  { change }: WayOut,
  vocabulary: Vocabulary,
): { label: string; state: SearchState } {
  const filters = from.filters.flatMap((filter) => afterChange(filter, change) ?? []);
  const state = { text: change.text === null ? "" : from.text, filters };
  const loosened = filters.find((filter) => !from.filters.includes(filter));
  if (loosened) return { state, label: filterLabel(loosened, vocabulary) };

  const gone = from.filters.filter((filter) => !filters.includes(filter));
  const [chip, another] = CHIP_NAMES.filter((name) =>
    gone.some((filter) => fieldsOfChip(name).includes(filter.field)),
  );
  if (!chip) return { state, label: `Without “${from.text}”` };
  if (state.text !== from.text) return { state, label: "All finds" };
  if (another) return { state, label: "Without filters" };
  const [first] = gone;
  if (first?.field === "reactions") return { state, label: `Without ${first.emoji}` };
  const noun = NOUNS[chip] ?? CHIP_TITLES[chip].toLowerCase();
  const wasExclusion = first && "excluded" in first && first.excluded;
  return { state, label: wasExclusion ? `With every ${noun}` : `Without ${noun}` };
}
