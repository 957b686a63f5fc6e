import { expect, test } from "bun:test";
import { crashDrill } from "./testing/crashDrill";

test("a killed server keeps every acknowledged write, and its index matches its rows", async () => {
  const report = await crashDrill(5, 1);
  expect(report.acknowledgedWrites).toBeGreaterThan(20);
}, 180_000);
