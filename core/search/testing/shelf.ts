import { RecordWriter } from "../../db/recordWriter";
import type { Db } from "../../db/schema";
import { parseChange, tombstoneOf } from "../../records/tables";
import type { Change, Find, Records, TableName } from "../../records/types";
import { memoryDatabase } from "../../testing/memoryDatabase";
import type { SearchQuery } from "../query";
import type { SearchResult } from "../result";
import { search } from "../search";
import { Dice } from "./dice";

const DEFAULTS: Partial<Record<TableName, object>> = {
  memberships: { role: "member", joinedAt: 1 },
  collections: { name: "Collection" },
  finds: { type: "link", title: "Untitled", source: "app" },
  files: { sizeBytes: 1 },
  messages: { sentAt: 1 },
};

/** A real database to put records in without sync's rules, as Ana in her one group. */
export class Shelf {
  /** Replaced to run the same tests on another kind of database. */
  static emptyDatabase: () => Promise<Db> = memoryDatabase;
  readonly db: Db;
  private readonly dice = new Dice(0);
  readonly ana = this.newId();
  readonly groupId = this.newId();
  private clock = 0;

  private constructor(db: Db) {
    this.db = db;
  }

  static async open(db?: Db): Promise<Shelf> {
    const shelf = new Shelf(db ?? (await Shelf.emptyDatabase()));
    await shelf.put("memberships", {});
    return shelf;
  }

  newId(): string {
    return this.dice.uuid();
  }

  /** A valid record that isn't stored yet. Each find is newer than the one before. */
  make<Table extends TableName>(table: Table, fields: object): Records[Table] {
    const { ana, groupId } = this;
    const people = { userId: ana, foundById: ana, authorId: ana };
    const stamps = { id: this.newId(), updatedAt: 1, foundAt: ++this.clock };
    const record = { ...stamps, ...people, groupId, ...DEFAULTS[table], ...fields };
    return parseChange({ table, record }).record as Records[Table];
  }

  transact(work: (writer: RecordWriter) => Promise<void>): Promise<void> {
    return this.db.transaction().execute(async (tx) => {
      const writer = new RecordWriter(tx);
      await work(writer);
      await writer.flush();
    });
  }

  write(changes: readonly Change[]): Promise<void> {
    return this.transact(async (writer) => {
      for (const { table, record } of changes) await writer.put(table, [record]);
    });
  }

  async put<Table extends TableName>(
    table: Table,
    fields: Partial<Records[Table]>,
  ): Promise<Records[Table]> {
    const record = this.make(table, fields);
    await this.write([{ table, record } as Change]);
    return record;
  }

  async putFinds(finds: readonly Partial<Find>[]): Promise<Find[]> {
    const records = finds.map((fields) => this.make("finds", fields));
    await this.transact((writer) => writer.put("finds", records));
    return records;
  }

  remove<Table extends TableName>(table: Table, record: Records[Table]): Promise<void> {
    return this.write([{ table, record: tombstoneOf(table, record, 2) }]);
  }

  search = (query: SearchQuery): Promise<SearchResult> => search(this.db, this.ana, query);

  async titles(query: SearchQuery | string): Promise<string[]> {
    const { hits } = await this.search(typeof query === "string" ? { text: query } : query);
    return hits.map((hit) => hit.find.title);
  }
}
