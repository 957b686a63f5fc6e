import { Database } from "bun:sqlite";
import assert from "node:assert/strict";
import { join } from "node:path";
import type { PullReply } from "@finds/core/api/shapes";
import type { SharedTables } from "@finds/core/db/schema";
import { openSqlite, synchronousConnection } from "@finds/core/db/sqlite";
import { fieldOf } from "@finds/core/records/tables";
import type { Version } from "@finds/core/records/types";
import type { SearchQuery } from "@finds/core/search/query";
import type { SearchResult } from "@finds/core/search/result";
import { allPages } from "@finds/core/search/testing/allPages";
import { bruteForce } from "@finds/core/search/testing/bruteForce";
import { Dice } from "@finds/core/search/testing/dice";
import { randomQuery } from "@finds/core/search/testing/generators";
import { snapshotOf } from "@finds/core/search/testing/snapshot";
import { databasePath } from "../../db/open";
import { downloadText, formWith, storedBytes } from "../../files/testing/uploads";
import type { Person } from "../../testing/caller";
import { eventually } from "../../testing/eventually";
import { groupOf } from "../../testing/records";
import { scratchFolder, spawnServer } from "./findsProcess";
import { bytesOf, Traffic } from "./traffic";

export interface DrillReport {
  kills: number;
  acknowledgedWrites: number;
  acknowledgedUploads: number;
  /** Kills that left a half-received file on disk. */
  killsMidUpload: number;
  searchesCompared: number;
}

const SEARCHES_PER_ROUND = 10;

export async function pullEverything(person: Person): Promise<Map<string, Version>> {
  const held = new Map<string, Version>();
  for (let since = "", hasMore = true; hasMore;) {
    const page = await person.ok<PullReply>("GET", `/sync/pull?since=${since}`);
    for (const record of Object.values(page.changes).flat()) held.set(record.id, record);
    ({ cursor: since, hasMore } = page);
  }
  return held;
}

export function checkWrites(traffic: Traffic, held: Map<string, Version>): void {
  const landed = ({ id, updatedAt }: Pick<Version, "id" | "updatedAt">): boolean =>
    (held.get(id)?.updatedAt ?? -1) >= updatedAt;
  const touched = new Set(traffic.unanswered.flat().map(({ id }) => id));
  for (const record of traffic.acknowledged.values()) {
    const { id, deleted } = record;
    const find = held.get(String(fieldOf(record, "findId")));
    if (find?.deleted) assert(held.get(id)?.deleted, `${id} outlived its find`);
    else if (touched.has(id) && !deleted) assert(landed(record), `${id} went back in time`);
    else assert.partialDeepStrictEqual(held.get(id), record, `${id} was acknowledged, and lost`);
  }
  for (const push of traffic.unanswered) {
    assert(push.every(landed) || !push.some(landed), "A push was applied in part");
  }
}

async function checkFiles(
  person: Person,
  dataDir: string,
  files: Version[],
  verified: Set<string>,
): Promise<void> {
  for (const file of files.filter(({ id }) => !verified.has(id))) {
    if (fieldOf(file, "uploadedAt") === null) {
      await person.ok("POST", "/files", formWith(file.id, bytesOf(file.id)));
    }
    assert((await downloadText(person, file.id)) === bytesOf(file.id), `${file.id} is damaged`);
    verified.add(file.id);
  }
  const expected = files.map(({ id }) => id).toSorted();
  await eventually(() => assert.deepEqual(storedBytes(dataDir), expected));
}

async function checkIndex(person: Person, dataDir: string, dice: Dice): Promise<void> {
  const sqlite = new Database(databasePath(dataDir), { readonly: true });
  await using db = openSqlite<SharedTables>(synchronousConnection(sqlite));
  assert.deepEqual(sqlite.query("pragma integrity_check").values(), [["ok"]]);
  const snapshot = await snapshotOf(db);
  // Random queries alone could all miss, so two are sure to read the columns and the words.
  const sure: SearchQuery[] = [
    {},
    { text: snapshot.finds.find(({ title }) => /^[a-z ]+$/i.test(title))?.title },
  ];
  for (let count = 0; count < SEARCHES_PER_ROUND; count++) {
    const query = { ...(sure[count] ?? randomQuery(dice, snapshot, person.id)), limit: 100 };
    const answer = await allPages(query, (page) =>
      person.ok<SearchResult>("POST", "/search", page),
    );
    assert.deepEqual(
      answer,
      bruteForce(snapshot, person.id, query),
      `The index differs from the rows on ${JSON.stringify(query)}`,
    );
  }
}

/**
 * Kills a real server amid pushes and uploads, and checks its data after each restart.
 * `sabotage` damages the data in between, to show that the drill notices.
 */
export async function crashDrill(
  kills: number,
  seed: number,
  sabotage?: (databasePath: string) => void,
): Promise<DrillReport> {
  using folder = scratchFolder();
  const dataDir = join(folder.path, "data");
  const dice = new Dice(seed);
  let server = await spawnServer({ cwd: folder.path });
  await using cleanUp = new AsyncDisposableStack();
  cleanUp.defer(() => server[Symbol.asyncDispose]());

  let ana = await server.signIn("Ana");
  const traffic = new Traffic(dice, await groupOf(ana));
  const verified = new Set<string>();
  let killsMidUpload = 0;

  for (let round = 0; round < kills; round++) {
    await traffic.runUntil(ana, dice.between(5, 25), async () => {
      // Without this, the kill would always come just after a commit.
      await Bun.sleep(dice.between(0, 20));
      await server.stop("SIGKILL");
    });
    if (storedBytes(dataDir).includes("incoming")) killsMidUpload++;
    sabotage?.(databasePath(dataDir));

    server = await spawnServer({ cwd: folder.path });
    ana = server.resume(ana);
    const held = await pullEverything(ana);
    checkWrites(traffic, held);
    const files = [...held.values()].filter((record) => "sizeBytes" in record);
    await checkFiles(ana, dataDir, files, verified);
    await checkIndex(ana, dataDir, dice);
    traffic.goOnFrom(await pullEverything(ana));
  }
  return { kills, ...traffic.counts, killsMidUpload, searchesCompared: kills * SEARCHES_PER_ROUND };
}
