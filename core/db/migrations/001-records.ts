import type { Kysely } from "kysely";
import { createTable } from "../createTable";
import type { Columns } from "../createTable";

export async function createRecordTables(db: Kysely<unknown>): Promise<void> {
  const table = (name: string, columns: Columns, indexes: string[][] = []): Promise<void> =>
    createTable(db, name, {
      columns: { id: "text", ...columns, updatedAt: "int" },
      key: ["id"],
      indexes,
    });

  await table("users", { displayName: "text", avatarUrl: "text?", createdAt: "int" });
  await table("groups", { name: "text", ownerId: "text", createdAt: "int" });
  await table("memberships", { groupId: "text", userId: "text", role: "text", joinedAt: "int" }, [
    ["userId", "groupId"],
    ["groupId"],
  ]);
  await table(
    "collections",
    { groupId: "text", parentId: "text?", name: "text", depth: "int", sortIndex: "int" },
    [["groupId"], ["parentId"]],
  );
  await table(
    "finds",
    {
      groupId: "text",
      type: "text",
      title: "text",
      note: "text?",
      url: "text?",
      domain: "text?",
      imageUrl: "text?",
      brand: "text?",
      priceMinor: "int?",
      currency: "text?",
      tags: "text",
      lat: "real?",
      lng: "real?",
      placeName: "text?",
      contactJson: "text?",
      fileId: "text?",
      foundById: "text",
      foundAt: "int",
      foundLat: "real?",
      foundLng: "real?",
      source: "text",
    },
    [
      ["groupId", "foundAt"],
      ["groupId", "domain"],
    ],
  );
  await table("findCollections", { groupId: "text", findId: "text", collectionId: "text" }, [
    ["groupId"],
    ["findId"],
    ["collectionId"],
  ]);
  await table(
    "files",
    {
      groupId: "text",
      findId: "text",
      name: "text?",
      mime: "text",
      sizeBytes: "int",
      uploadedAt: "int?",
      thumbnail: "text?",
    },
    [["groupId"], ["findId"]],
  );
  await table("reactions", { groupId: "text", findId: "text", userId: "text", emoji: "text" }, [
    ["groupId"],
    ["findId"],
  ]);
  await table(
    "messages",
    {
      groupId: "text",
      findId: "text?",
      authorId: "text",
      text: "text",
      sentAt: "int",
      seq: "int?",
    },
    [["groupId", "findId", "seq"], ["findId"]],
  );
  await table(
    "events",
    {
      groupId: "text",
      title: "text",
      startAt: "int",
      endAt: "int",
      timeZone: "text?",
      placeName: "text?",
      lat: "real?",
      lng: "real?",
      description: "text?",
      createdBy: "text",
    },
    [["groupId", "startAt"]],
  );
  await table("eventFinds", { groupId: "text", eventId: "text", findId: "text" }, [
    ["groupId"],
    ["eventId"],
    ["findId"],
  ]);
  await table("rsvps", { groupId: "text", eventId: "text", userId: "text", answer: "text" }, [
    ["groupId"],
    ["eventId"],
  ]);
  await table("readMarkers", { groupId: "text", userId: "text", seq: "int" }, [
    ["groupId", "userId"],
  ]);
  await createTable(db, "tombstones", {
    columns: { tableName: "text", id: "text", groupId: "text", json: "text" },
    key: ["tableName", "id"],
    indexes: [["groupId"]],
  });
}
