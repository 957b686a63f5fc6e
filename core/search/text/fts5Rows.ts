import { sql } from "kysely";
import type { RawBuilder } from "kysely";

/** A find has two rows: an even one with all its text, and the next with only its title. */
export const ROWS_PER_GROUP = 2 ** 26;
export const rowOf = (group: number, slot: number): number => group * ROWS_PER_GROUP + slot * 2;

/** Each term starts with its group, so a search reads nothing of other people's groups. */
export const markOf = (group: number): string => group.toString(36).padStart(5, "0");

/** A list as one parameter, so that the statement is prepared once whatever the list's length. */
export const each = (list: unknown): RawBuilder<unknown> => sql`json_each(${JSON.stringify(list)})`;

/** The rows in `groups` that hold `asked.value`, a word of the outer query. */
export function rowsHolding(groups: readonly number[]): RawBuilder<unknown> {
  return sql`
    ${each(groups.map(markOf))} as mark cross join searchText
    where searchText match '"' || mark.value || asked.value || '"'
  `;
}
