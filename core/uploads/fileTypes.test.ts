import { expect, test } from "bun:test";
import { acceptFile, findTypeFor, inertMime, storableName } from "./fileTypes";

const HUNDRED_MB = 100 * 1024 * 1024;

test("a HEIC with no type is a photo, and exactly 100 MB is accepted", () => {
  const file = acceptFile({
    uri: "file:///x",
    name: "IMG_1.HEIC",
    mime: "",
    sizeBytes: HUNDRED_MB,
  });
  expect([file.mime, findTypeFor(file.mime)]).toEqual(["image/heic", "photo"]);
  expect(() => acceptFile({ ...file, sizeBytes: HUNDRED_MB + 1 })).toThrow("File too large");
});

test("a name is kept as it is, or shortened before its extension", () => {
  const named = (name: string | null): string =>
    acceptFile({ uri: "file:///a/b.mov", name, sizeBytes: 1 }).name;
  expect(named('旅程 "final".pdf')).toBe('旅程 "final".pdf');
  expect(named(`${"a".repeat(300)}.pdf`)).toBe(`${"a".repeat(251)}.pdf`);
  expect(named(null)).toBe("b.mov");
});

test("another member's file name can't leave its folder or break a header", () => {
  expect(["../../db", '旅程 "final".pdf', "..", null].map(storableName)).toEqual([
    "_.._db",
    "旅程 _final_.pdf",
    "file",
    "file",
  ]);
});

test.each([
  "text/html",
  "image/svg+xml",
  "application/xhtml+xml",
  "video/x+xml",
  "image/png,text/html",
  "TEXT/XML",
])("%s is opened as plain bytes", (mime) =>
  expect(inertMime(mime)).toBe("application/octet-stream"),
);

test("media keep their type", () => {
  expect(inertMime("audio/webm;codecs=opus")).toBe("audio/webm");
});
