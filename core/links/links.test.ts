import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { webUrl } from "../records/fields";
import { readableDomain } from "./readableDomain";
import { pageKey } from "./samePage";
import { parseServerAddress } from "./serverAddress";
import { splitSharedText } from "./sharedText";
import { parseTypedUrl } from "./typedUrl";

const seeded = { seed: 3986, numRuns: 500 };
const pieces = "https:// http: www. a.com É . / ? # % %C3 @ : ( ) [ \\ 80 xn-- \n".split(" ");
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...pieces, " ") }),
  fc.string({ unit: "binary" }),
);

describe("parseTypedUrl", () => {
  test.each([
    [" Example.com/a ", "https://example.com/a"],
    ["HTTP://Example.com/Path?Q=A", "http://example.com/Path?Q=A"],
    ["https:/example.com", "https://example.com"],
    ["//example.com/a b", "https://example.com/a%20b"],
    ["example.com:8080/a", "https://example.com:8080/a"],
    ["localhost:3000", "https://localhost:3000"],
    ["http://nas/photos", "http://nas/photos"],
    ["München.de/Belém", "https://münchen.de/Belém"],
    ["medium.com/@ana", "https://medium.com/@ana"],
  ])("tidies %p", (typed, url) => expect(parseTypedUrl(typed)).toEqual({ ok: true, url }));

  test.each([
    ["javascript:alert(1)", 'http or https, not "javascript:"'],
    ["java\nscript:alert(1)", 'not "javascript:"'],
    ["ftp://example.com", 'not "ftp:"'],
    ["  ", "Link is required"],
    ["lamp", "web address"],
    ["nice lamp.com", "web address"],
    ["ana@example.com", "web address"],
    ["https://", "web address"],
    [`example.com/${"a".repeat(9000)}`, "at most 8192"],
  ])("refuses case %# with the reason", (typed, message) => {
    expect(parseTypedUrl(typed)).toEqual({ ok: false, message: expect.stringContaining(message) });
  });

  test("whatever it accepts is storable and already tidy", async () => {
    await fc.assert(
      fc.property(anyText, (typed) => {
        const reading = parseTypedUrl(typed);
        if (!reading.ok) return;
        expect(webUrl.parse(reading.url)).toBe(reading.url);
        expect(parseTypedUrl(reading.url)).toEqual(reading);
      }),
      seeded,
    );
  });
});

describe("splitSharedText", () => {
  test.each<[string, string | null, string]>([
    ["Nice lamp https://example.com/a.", "https://example.com/a", "Nice lamp"],
    ["(https://example.com/a)", "https://example.com/a", ""],
    ["Look (https://example.com/a), it's red", "https://example.com/a", "Look it's red"],
    ["Lamp: https://example.com/a", "https://example.com/a", "Lamp"],
    ["Lamp\nhttps://example.com/a\nfor the hall", "https://example.com/a", "Lamp\nfor the hall"],
    ["On Shop.com https://example.com/a", "https://example.com/a", "On Shop.com"],
    ["see www.example.com/a", "https://www.example.com/a", "see"],
    ["ホテル「https://example.com/a」。いいね", "https://example.com/a", "ホテル いいね"],
    ["Ask ana@example.com ", null, "Ask ana@example.com"],
  ])("splits %p", (shared, url, prose) => expect(splitSharedText(shared)).toEqual({ url, prose }));

  test.each([
    "https://maps.example.com/@38.69,-9.21,17z",
    "https://example.org/wiki/Belém_(Lisbon)",
    "https://example.com/a?b[]=1&c=x,y#top",
    "http://127.0.0.1:8080/a",
  ])("keeps all of %p", (url) => {
    expect(splitSharedText(url)).toEqual({ url, prose: "" });
    expect(splitSharedText(`Here ${url}.`)).toEqual({ url, prose: "Here" });
  });

  test.each(["https://example.com/Yahoo!", "https://example.com/Acme_Inc.", "http://nas/a"])(
    "takes %p whole when it is shared alone",
    (url) => expect(splitSharedText(url).url).toBe(url),
  );

  test("any text gives a storable link or none", async () => {
    await fc.assert(
      fc.property(anyText, (shared) => {
        const { url, prose } = splitSharedText(shared);
        return url === null ? prose === shared.trim() : webUrl.safeParse(url).success;
      }),
      seeded,
    );
  });
});

describe("pageKey", () => {
  test.each([
    ["https://example.com/a", "http://WWW.example.com/a/?utm_source=x&fbclid=1&gclid=2#reviews"],
    ["https://example.com/a?x=1&y=b+c", "https://example.com/a?y=b%20c&msclkid=9&x=1"],
    ["https://münchen.de/é", "https://xn--mnchen-3ya.de/%c3%a9"],
    ["https://youtu.be/abc", "https://youtu.be/abc?si=123"],
  ])("%p is %p", (a, b) => expect(pageKey(a)).toBe(pageKey(b)));

  test.each([
    ["https://example.com/a?variant=1", "https://example.com/a?variant=2"],
    ["https://example.com/a", "https://example.com/A"],
    ["https://example.com/a", "https://example.com:8443/a"],
    ["https://example.com/#/lamp", "https://example.com/#/sofa"],
    ["https://example.com/a?si=1", "https://example.com/a?si=2"],
  ])("%p is not %p", (a, b) => expect(pageKey(a)).not.toBe(pageKey(b)));

  test("tracking never changes a key", async () => {
    await fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true }), (url) => {
        expect(pageKey(`${url}${url.includes("?") ? "&" : "?"}utm_medium=mail`)).toBe(pageKey(url));
      }),
      seeded,
    );
  });
});

test.each([
  ["xn--mnchen-3ya.de", "münchen.de"],
  ["xn--80adxhks.xn--p1ai", "москва.рф"],
  ["xn--pple-43d.com", "xn--pple-43d.com"],
  ["xn--!.com", "xn--!.com"],
])("readableDomain shows %p as %p", (domain, shown) => expect(readableDomain(domain)).toBe(shown));

test.each([
  [" Finds.Example.org/ ", "https://finds.example.org"],
  ["https://finds.example.org/join/ABCD2345", "https://finds.example.org"],
  ["192.168.1.20:8080", "http://192.168.1.20:8080"],
  ["https://localhost:8443", "https://localhost:8443"],
])("the server typed as %p is %p", (typed, url) => {
  expect(parseServerAddress(typed)).toEqual({ ok: true, url });
});
