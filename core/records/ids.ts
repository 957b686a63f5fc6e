/**
 * A version 7 UUID: the time in milliseconds, then the last 74 bits of a random UUID. Records made
 * together then lie together in each index. With random ids, a batch rewrites a page per record.
 */
export function timeOrderedId(now: number, randomUuid: string): string {
  const time = Math.max(0, Math.floor(now)).toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${randomUuid.slice(15)}`;
}
