import type { Page } from "puppeteer-core";
import { press } from "./actions";
import { launchChromium } from "./browsers";
import { EMAIL } from "./scene";
import type { ServerProcess } from "./server";

export interface WebApp extends AsyncDisposable {
  page: Page;
}

/** Ana's web app in a browser of its own, left open on all the finds of "Lisbon trip". */
export async function openWebApp(server: ServerProcess): Promise<WebApp> {
  await using started = new AsyncDisposableStack();
  const browser = await launchChromium();
  started.defer(() => browser.close());
  const page = await browser.newPage();
  await page.goto((await server.requestMail(EMAIL)).link);
  for (const label of ["Sign in", "Lisbon trip", "All finds"]) await press(page, label);
  const cleanUp = started.move();
  return { page, [Symbol.asyncDispose]: () => cleanUp.disposeAsync() };
}
