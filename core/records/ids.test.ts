import { expect, test } from "bun:test";
import { z } from "zod";
import { timeOrderedId } from "./ids";

test("the example of RFC 9562 comes out of its time and random bits", () => {
  const random = "ffffffff-ffff-4cc3-98c4-dc0c0c07398f";
  expect(timeOrderedId(1_645_557_742_000, random)).toBe("017f22e2-79b0-7cc3-98c4-dc0c0c07398f");
});

test("ids are valid and sort by time, whatever the clock says", () => {
  const times = [-5, 1, 255.5, 256, Date.UTC(2027, 0, 1), Date.UTC(9999, 0, 1)];
  const ids = times.map((time) => timeOrderedId(time, crypto.randomUUID()));
  expect(ids.filter((id) => !z.uuidv7().safeParse(id).success)).toEqual([]);
  expect([...ids].sort()).toEqual(ids);
});
