import { Refusal } from "@finds/core/refusal";

/** How far a device has read, by stream number. */
export type Positions = Map<number, number>;

const EPOCH = /^[\da-f-]{36}$/;
const POSITION = /^([\da-z]{1,10})\.([\da-z]{1,10})$/;

/** Base 36 keeps a person's 500 groups within a few kilobytes of URL. */
export function encodeCursor(epoch: string, positions: Positions): string {
  const parts = [...positions].map(([stream, seq]) => `${stream.toString(36)}.${seq.toString(36)}`);
  return [epoch, ...parts].join("_");
}

/** A cursor from before a restore reads as the start. */
export function decodeCursor(cursor: string | undefined, epoch: string): Positions {
  if (!cursor) return new Map();
  const [cursorEpoch = "", ...parts] = cursor.split("_");
  const matches = parts.map((part) => POSITION.exec(part));
  if (!EPOCH.test(cursorEpoch) || matches.includes(null)) {
    throw new Refusal("invalid", "since: Must be a cursor from an earlier pull");
  }
  if (cursorEpoch !== epoch) return new Map();
  const read = (digits = ""): number => parseInt(digits, 36);
  return new Map(matches.map((match) => [read(match?.[1]), read(match?.[2])]));
}
