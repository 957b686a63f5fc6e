import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { highlight } from "./highlight";
import type { Span } from "./result";
import { Shelf } from "./testing/shelf";

const drawn = (spans: readonly Span[] = []): string =>
  spans.map(({ text, match }) => (match ? `[${text}]` : text)).join("");

test.each([
  ["Rooftop bar", "roof", "[Roof]top bar"],
  ["Unroofed", "roof", "Unroofed"],
  ["Late check-in, in time", "check-in", "Late [check-in], in time"],
  ["Große Straßen", "strasse", "Große [Straße]n"],
  ["Bele\u0301m", "bele", "[Bele\u0301]m"],
  ["東京駅の近くのホテル", "ホテル 東京", "[東京]駅の近くの[ホテル]"],
  ["Sofa bed", "so sofa -bed", "[Sofa] bed"],
  ["Tram 280, tram 28", '"tram 28"', "Tram 280, [tram 28]"],
  ["<b>bold</b>", "bold", "<b>[bold]</b>"],
])("%s for %s is %s", (text, query, expected) => {
  expect(drawn(highlight(text, query))).toBe(expected);
});

test("the spans always add up to the text", async () => {
  const anyText = fc.string({ unit: "grapheme" });
  await fc.assert(
    fc.property(anyText, fc.nat(5), (text, length) => {
      const spans = highlight(text, Array.from(text).slice(0, length).join(""));
      expect(spans.map((span) => span.text).join("")).toBe(text);
      expect(spans.every((span) => span.text.isWellFormed())).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a snippet shows a word that the title lacks, from the field that has it", async () => {
  const shelf = await Shelf.open();
  const note = `${"Long before that. ".repeat(5)}It is\nvelvet. ${"And long after. ".repeat(9)}`;
  const { id: findId } = await shelf.put("finds", { title: "Green sofa", note, tags: ["sofa"] });
  await shelf.put("messages", { findId, text: "Too pricey?" });
  await shelf.put("files", { findId, name: "invoice.pdf" });
  const snippet = async (text: string): Promise<string | null> => {
    const [hit] = (await shelf.search({ text })).hits;
    return hit?.snippet ? `${hit.snippet.field}: ${drawn(hit.snippet.spans)}` : null;
  };

  expect(await snippet("green sofa")).toBeNull();
  expect(await snippet("sofa velv")).toMatch(/^note: …before that\. It is \[velv\]et\. .{60,80}…$/);
  expect(await snippet("sofa pricey")).toBe("comments: Too [pricey]?");
  expect(await snippet("invoce")).toBe("fileName: [invoice].pdf");
});
