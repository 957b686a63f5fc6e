import { domainOf, parseWebUrl } from "./address";

const TRACKING =
  /^(utm_\w+|(fb|g|d|ms|tw|tt|y|li_fat_)cl?(k?id)|[gw]braid|gad_\w+|gclsrc|srsltid|mc_[ce]id|igsh(id)?|_ga|_gl|_hs\w+|mkt_tok|ref_src|spm|pk_\w+|mtm_\w+|epik|awc|irclickid|_(pos|sid|ss|psq))$/i;

/** Names that only track on these sites; elsewhere they can choose the page. */
const SITE_TRACKING: [site: RegExp, names: RegExp][] = [
  [/(^|\.)(youtube\.com|youtu\.be|spotify\.com)$/, /^(si|feature)$/],
  [/(^|\.)(x|twitter)\.com$/, /^[st]$/],
  [/(^|\.)amazon(\.\w{2,3}){1,2}$/, /^(ref_?|tag|qid|sr|crid|sprefix|dib(_tag)?|p[df]_rd_\w+)$/],
];

/** Escapes are spelled many ways: "é", "%C3%A9" and "%c3%a9" are one address. */
function unescaped(part: string): string {
  try {
    return decodeURI(part).replace(/%[\da-f]{2}/gi, (escape) => escape.toUpperCase());
  } catch {
    return part;
  }
}

/**
 * Equal for two addresses of one page. It sets aside the scheme, `www.`, a last slash, tracking
 * parameters, their order, and an anchor that isn't a route. Null unless http or https.
 */
export function pageKey(url: string): string | null {
  const parsed = parseWebUrl(url);
  const domain = domainOf(url);
  if (!parsed || !domain) return null;

  const siteTracking = SITE_TRACKING.find(([site]) => site.test(domain))?.[1];
  const query = parsed.search
    .slice(1)
    .split("&")
    .filter((pair) => {
      const [name = ""] = pair.split("=");
      return pair && !TRACKING.test(name) && !siteTracking?.test(name);
    })
    .map((pair) => unescaped(pair.replace(/\+/g, "%20")))
    .sort();
  const path = unescaped(parsed.pathname).replace(/\/$/, "");
  const route = /^#(?!:~:).*[!/=]/.test(parsed.hash) ? unescaped(parsed.hash) : "";
  return `${domain}:${parsed.port}${path}?${query.join("&")}${route}`;
}
