import { pageKey } from "@finds/core/links/samePage";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { metaContent, squeezed } from "@finds/core/metadata/page";
import type { Page } from "@finds/core/metadata/page";
import { readPage } from "@finds/core/metadata/readPage";
import { defineUnlistedScript } from "wxt/utils/define-unlisted-script";

/** Sites that change pages without loading one often leave the first page's tags behind. */
function describesEarlierPage(page: Page): boolean {
  const loadedUrl = performance.getEntriesByType("navigation")[0]?.name ?? page.url;
  const isHere = (url: string | null): boolean => pageKey(url ?? "") === pageKey(page.url);
  if (isHere(loadedUrl) || isHere(metaContent(page, "og:url"))) return false;
  const cardTitle = squeezed(metaContent(page, "og:title") ?? "");
  const tabTitle = squeezed(document.title);
  return !tabTitle.includes(cardTitle) && !cardTitle.includes(tabTitle);
}

/** Runs in the open tab when the popup asks. */
export default defineUnlistedScript((): LinkMetadata | null => {
  const page = { url: location.href, root: document };
  return describesEarlierPage(page) ? null : readPage(page);
});
