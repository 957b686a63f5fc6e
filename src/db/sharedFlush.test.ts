import { expect, test } from "bun:test";
import { setImmediate as settle } from "node:timers/promises";
import { sharedFlush } from "./sharedFlush";

function slowDisk() {
  const flushes: PromiseWithResolvers<void>[] = [];
  const done: number[] = [];
  let version = 0;
  const flushed = sharedFlush(
    () => version,
    () => {
      const flush = Promise.withResolvers<void>();
      flushes.push(flush);
      return flush.promise;
    },
  );
  function commit(): Promise<unknown> {
    const own = ++version;
    return flushed().then(() => done.push(own));
  }
  return { flushes, done, flushed, commit };
}

test("commits made during a flush wait for the next one, and share it", async () => {
  const { flushes, done, flushed, commit } = slowDisk();
  const commits = [commit(), commit(), commit()];
  flushes[0]?.resolve();
  await settle();
  expect(done).toEqual([1]);

  flushes[1]?.resolve();
  await Promise.all(commits);
  await flushed();
  expect(flushes).toHaveLength(2);
});

test("after a failed flush nothing counts as flushed again", async () => {
  const { flushes, commit } = slowDisk();
  const first = commit();
  flushes[0]?.reject(new Error("I/O error"));
  await expect(first).rejects.toThrow("I/O error");
  await expect(commit()).rejects.toThrow("I/O error");
});
