import { expect, test } from "bun:test";
import { parseTags } from "./typedTags";

test("tags are split at commas and hashes, not at spaces", () => {
  expect(parseTags(" gift,rainy day, ,#hall #C# ")).toEqual(["gift", "rainy day", "hall", "C#"]);
});
