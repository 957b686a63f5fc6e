import { webUrl } from "../records/fields";
import { parseWebUrl } from "./address";

export type UrlReading = { ok: true; url: string } | { ok: false; message: string };

/** In "localhost:3000" the colon starts a port, not a scheme's content. */
const SCHEME = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))/i;
const NOT_AN_ADDRESS = "Link must be a web address such as example.com/page";

/** Tidies what a person typed or pasted: " Example.com/a " becomes "https://example.com/a". */
export function parseTypedUrl(typed: string): UrlReading {
  const text = typed.replace(/[\t\r\n\u200B\u200E\u200F\uFEFF]/g, "").trim();
  if (!text) return { ok: false, message: "Link is required" };

  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase();
  if (scheme && scheme !== "http" && scheme !== "https") {
    return { ok: false, message: `Link must start with http or https, not "${scheme}:"` };
  }

  const address = text.replace(SCHEME, "").replace(/^\/+/, "");
  const [authority = ""] = address.split(/[/?#\\]/);
  const hostStart = authority.lastIndexOf("@") + 1;
  // Without a scheme, a bare word or an email address is hardly meant as a link.
  const looksLikeSite = hostStart === 0 && /[^.]\.[^.]|^localhost\b|^\[/i.test(authority);
  if (/\s/.test(authority) || !(scheme || looksLikeSite)) {
    return { ok: false, message: NOT_AN_ADDRESS };
  }

  // Built from the text, since `URL` would turn a readable path into percent escapes.
  const host = authority.slice(hostStart).toLowerCase();
  const path = address.slice(authority.length).replace(/ /g, "%20");
  const url = `${scheme ?? "https"}://${authority.slice(0, hostStart)}${host}${path}`;
  if (!host || !parseWebUrl(url)) return { ok: false, message: NOT_AN_ADDRESS };

  const checked = webUrl.safeParse(url);
  if (checked.success) return { ok: true, url: checked.data };
  return { ok: false, message: checked.error.issues[0]?.message ?? NOT_AN_ADDRESS };
}
