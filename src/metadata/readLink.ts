import { unreadLink } from "@finds/core/metadata/linkMetadata";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { fetchPage } from "./fetchPage";
import type { FetchRules } from "./fetchPage";
import { readInWorker } from "./pageWorkers";

const GATE =
  /\/\/(consent|login|signin|accounts?|auth)\.|\/(\w*[-_]?(consent|captcha)\w*|log[-_]?in|sign[-_]?in|sso)(\.\w+)?(\/|$)/i;

/** A consent or sign-in page that stands in the way says nothing about the page behind it. */
function isGate(url: string): boolean {
  const { origin, pathname } = new URL(url);
  return GATE.test(origin + pathname);
}

/** Throws when the page can't or mustn't be read before the signal fires. */
export async function readLink(
  linkUrl: string,
  rules: FetchRules,
  signal: AbortSignal,
): Promise<LinkMetadata> {
  const { url, mediaType, charset, bytes } = await fetchPage(linkUrl, rules, signal);
  if (isGate(url) && !isGate(linkUrl)) return unreadLink(linkUrl);
  if (bytes) return readInWorker({ linkUrl, url, charset, bytes }, signal);
  return { ...unreadLink(linkUrl), imageUrl: mediaType.startsWith("image/") ? linkUrl : null };
}
