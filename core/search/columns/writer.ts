import type { Db } from "../../db/schema";
import { upsertRows } from "../../db/upsertRows";
import { groupBy } from "../../lists";
import { indexTables } from "../tables";
import type { IndexedGroup } from "../tables";
import type { Column } from "./definitions";
import { BLOCK_SIZE } from "./findSet";

interface BlockEdit {
  column: Column;
  block: number;
  values: Map<number, unknown>;
}

/** Gathers one group's new values, then rewrites each block that they touch once. */
export class ColumnWriter {
  private readonly edits = new Map<Column, Map<number, BlockEdit>>();

  set(column: Column, slot: number, value: unknown): void {
    const block = Math.floor(slot / BLOCK_SIZE);
    let blocks = this.edits.get(column);
    if (!blocks) this.edits.set(column, (blocks = new Map()));
    let edit = blocks.get(block);
    if (!edit) blocks.set(block, (edit = { column, block, values: new Map() }));
    edit.values.set(slot % BLOCK_SIZE, value);
  }

  async save(tx: Db, { number: groupNumber, version }: IndexedGroup): Promise<void> {
    const edits = [...this.edits.values()].flatMap((blocks) => [...blocks.values()]);
    const rows = [];
    for (const [block, ofBlock] of groupBy(edits, (edit) => edit.block)) {
      const names = ofBlock.map(({ column }) => column.name);
      const stored = await indexTables(tx)
        .selectFrom("searchColumns")
        .select(["name", "json"])
        .where("groupNumber", "=", groupNumber)
        .where("name", "in", names)
        .where("block", "=", block)
        .execute();
      for (const { column, values } of ofBlock) {
        const before =
          stored.find(({ name }) => name === column.name)?.json ?? column.kind.emptyJson;
        const json = column.kind.write(before, values);
        rows.push({ groupNumber, name: column.name, block, version, json });
      }
    }
    await upsertRows(indexTables(tx), "searchColumns", ["groupNumber", "name", "block"], rows);
  }
}
