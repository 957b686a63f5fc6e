import { collectionTree, pathTo } from "../../collections/tree";
import { UNSORTED } from "../query";
import type { FacetValue } from "../result";
import { filtersOn, including, slotOf } from "./filters";
import type { Filter, ValueField } from "./filters";
import { valueLabel } from "./labels";
import { nameKey } from "./vocabulary";
import type { Vocabulary } from "./vocabulary";

/** One row of a filter's sheet, or one completion. */
export interface Choice {
  value: string;
  label: string;
  count: number;
  /** For a collection: its level in the tree, its group, and the names above it. */
  place?: { depth: number; groupId: string; path: string };
}

const slot = (field: ValueField, value: string): string => slotOf(including(field, value));

/** Those that lead to a listed collection stay too, so that the tree has no holes. */
function asTree(listed: readonly Choice[], vocabulary: Vocabulary): Choice[] {
  const byId = new Map(listed.map((choice) => [choice.value, choice]));
  const tree = collectionTree(vocabulary.collections);
  const nodes = [...tree.values()];
  const shown = new Set(nodes.filter((node) => byId.has(node.collection.id)).flatMap(pathTo));
  const outline = vocabulary.groups.flatMap((group) =>
    nodes
      .filter(({ collection }) => collection.groupId === group.id && shown.has(collection))
      .map((node) => {
        const { id, name } = node.collection;
        const path = [group, ...pathTo(node).slice(0, -1)].map((above) => above.name).join(" / ");
        const place = { depth: node.depth, groupId: group.id, path };
        return { value: id, label: name, count: byId.get(id)?.count ?? 0, place };
      }),
  );
  return [...listed.filter(({ value }) => value === UNSORTED || !tree.has(value)), ...outline];
}

/** The values that would give results, and the chosen ones even if they no longer do. */
export function choicesFor(
  field: ValueField,
  counts: readonly FacetValue[],
  filters: readonly Filter[],
  vocabulary: Vocabulary,
): Choice[] {
  const counted = new Set(counts.map(({ value }) => slot(field, value)));
  const uncounted = filtersOn(filters, field)
    .filter((filter) => !counted.has(slotOf(filter)))
    .map(({ value }) => ({ value, count: 0 }));
  const choices = [...counts, ...uncounted].map(({ value, count }) => ({
    value,
    count,
    label: valueLabel(field, value, vocabulary),
  }));
  return field === "collectionIds" ? asTree(choices, vocabulary) : choices;
}

/** Labels that start with the text come before those that only contain it. */
export function narrowed<Item extends { label: string }>(
  items: readonly Item[],
  typed: string,
): Item[] {
  const key = (text: string): string => nameKey(text.replace(/^#/, ""));
  const wanted = key(typed);
  const at = ({ label }: Item): number => key(label).indexOf(wanted);
  return [...items.filter((item) => at(item) === 0), ...items.filter((item) => at(item) > 0)];
}
