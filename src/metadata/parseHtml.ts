import { isUtf8 } from "node:buffer";
import type { Page, PageElement } from "@finds/core/metadata/page";
import { loadBuffer } from "cheerio";
import type { Cheerio } from "cheerio";
import type { Element } from "domhandler";

export interface Html {
  url: string;
  bytes: Uint8Array;
  /** From the Content-Type header. */
  charset?: string;
}

/** A page cut at the byte cap may end inside a character. */
const looksLikeUtf8 = (bytes: Buffer): boolean =>
  [0, 1, 2, 3].some((cutOff) => isUtf8(bytes.subarray(0, bytes.length - cutOff)));

/** Gives cheerio's tree the shape of the DOM that the rules read. */
export function parseHtml({ url, bytes, charset }: Html): Page {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const $ = loadBuffer(buffer, {
    // This picks htmlparser2, whose tree can't outgrow its input as parse5's can.
    xml: { xmlMode: false },
    encoding: {
      transportLayerEncodingLabel: charset,
      defaultEncoding: looksLikeUtf8(buffer) ? "utf-8" : "windows-1252",
      maxBytes: 64 * 1024,
    },
  });

  // The rules compare elements, so each node is wrapped once.
  const wrapped = new Map<Element, PageElement>();
  const firstOf = ([node]: Cheerio<Element>): PageElement | null => (node ? wrap(node) : null);

  function wrap(node: Element): PageElement {
    const known = wrapped.get(node);
    if (known) return known;
    const self = $(node);
    const element: PageElement = {
      get textContent() {
        return self.text();
      },
      get parentElement() {
        return firstOf(self.parent());
      },
      get nextElementSibling() {
        return firstOf(self.next());
      },
      get childElementCount() {
        return self.children().length;
      },
      getAttribute: (name) => node.attribs[name] ?? null,
      closest: (selector) => firstOf(self.closest(selector) as Cheerio<Element>),
      querySelectorAll: (selector) => self.find(selector).toArray().map(wrap),
    };
    wrapped.set(node, element);
    return element;
  }

  return {
    url,
    root: { querySelectorAll: (selector) => $.root().find(selector).toArray().map(wrap) },
  };
}
