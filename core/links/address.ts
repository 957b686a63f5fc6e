// The trailing slash picks the package over Node's deprecated module of the same name.
import punycode from "punycode/";

/** The parsed address, or null unless it is http or https. */
export function parseWebUrl(url: string): URL | null {
  if (!/^https?:\/\//i.test(url)) return null;
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

/** The host in lower-case ASCII, without `www.`. */
export function domainOf(url: string): string | null {
  const host = parseWebUrl(url)?.hostname;
  if (!host) return null;
  // Expo's URL leaves international names as they were typed.
  return punycode.toASCII(host.toLowerCase().normalize("NFC")).replace(/^www\.(?=.)|\.$/g, "");
}

/** A site as people type it: a host or a whole address, in either spelling. */
export function typedDomain(typed: string): string | null {
  const site = typed.trim();
  return domainOf(site.includes("://") ? site : `https://${site}`);
}
