import { Database } from "bun:sqlite";
import { expect, test } from "bun:test";
import { crashDrill } from "./testing/crashDrill";

test("a killed server keeps every acknowledged write, and its index matches its rows", async () => {
  const report = await crashDrill(5, 1);
  expect(report.acknowledgedWrites).toBeGreaterThan(20);
}, 180_000);

test.each([
  ["its writes are missing", "delete from finds", /acknowledged, and lost|went back in time/],
  ["its words aren't indexed", "delete from searchText", /index differs/],
  ["its filters' columns are missing", "delete from searchColumns", /index differs/],
])(
  "the drill fails when %s",
  async (_fault, statement, complaint) => {
    const drill = crashDrill(3, 1, (path) => {
      using database = new Database(path);
      database.run(statement);
    });
    await expect(drill).rejects.toThrow(complaint);
  },
  180_000,
);
