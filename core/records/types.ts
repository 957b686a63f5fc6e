import type { z } from "zod";
import type { recordSchemas } from "./schemas";

export type TableName = keyof typeof recordSchemas;
export type Records = { [Table in TableName]: z.output<(typeof recordSchemas)[Table]> };

export type User = Records["users"];
export type Group = Records["groups"];
export type Membership = Records["memberships"];
export type Collection = Records["collections"];
export type Find = Records["finds"];
export type FindCollection = Records["findCollections"];
export type FileRecord = Records["files"];
export type Reaction = Records["reactions"];
export type Message = Records["messages"];
export type GroupEvent = Records["events"];
export type Rsvp = Records["rsvps"];
export type FindType = Find["type"];

/** What a delete leaves: ids and stamps. It also keeps the record's other ids, such as `findId`. */
export interface Tombstone {
  id: string;
  groupId?: string;
  updatedAt: number;
  deleted: true;
}

export type Version<Table extends TableName = TableName> = Records[Table] | Tombstone;

/** One version of one record, as it is pushed and pulled. */
export type Change = { [Table in TableName]: { table: Table; record: Version<Table> } }[TableName];
export type LiveChange = {
  [Table in TableName]: { table: Table; record: Records[Table] };
}[TableName];

/** A row's live content before and after a write; null where there is none. */
export type RowChange = {
  [Table in TableName]: {
    table: Table;
    before: Records[Table] | null;
    after: Records[Table] | null;
  };
}[TableName];

export interface ReactionCount {
  emoji: string;
  count: number;
}

export interface Position {
  lat: number;
  lng: number;
}
