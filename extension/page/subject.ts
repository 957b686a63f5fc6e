import { unreadLink } from "@finds/core/metadata/linkMetadata";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { cut, webUrl } from "@finds/core/records/fields";
import { LIMITS } from "@finds/core/records/limits";
import { browser } from "wxt/browser";
import { fetchMetadata } from "../account/lookups";
import type { Account } from "../account/stored";
import { clickedLink } from "./clickedLink";

/** What the popup was opened to save. */
export interface Subject {
  url: string;
  /** What is known at once, so that the form needn't wait. */
  known: LinkMetadata;
  /** Null when the page can't be read, such as a PDF or the browser's own store. */
  read(): Promise<LinkMetadata | null>;
}

async function readTab(tabId: number): Promise<LinkMetadata | null> {
  const script = { target: { tabId }, files: ["/read-page.js"] };
  const [frame] = await browser.scripting.executeScript(script);
  return (frame?.result as LinkMetadata | undefined) ?? null;
}

/** The link from the context menu, or else the open page. Null unless it is a web address. */
export async function currentSubject(account: Account): Promise<Subject | null> {
  const link = await clickedLink.getValue();
  await clickedLink.removeValue();
  const [tab] = link ? [] : await browser.tabs.query({ active: true, currentWindow: true });
  const url = webUrl.safeParse(link ?? tab?.url).data;
  if (!url) return null;

  const unread = unreadLink(url);
  const read = (): Promise<LinkMetadata | null> =>
    tab?.id === undefined ? fetchMetadata(account, url) : readTab(tab.id);
  return {
    url,
    known: { ...unread, title: cut(tab?.title?.trim() || unread.title, LIMITS.title) },
    read: () => read().catch(() => null),
  };
}
