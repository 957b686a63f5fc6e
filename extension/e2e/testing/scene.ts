import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Api } from "@finds/core/api/client";
import { parseChange } from "@finds/core/records/tables";
import type { Find, Records, TableName } from "@finds/core/records/types";
import type { Page } from "puppeteer-core";
import { press, shows, type } from "./actions";
import type { ExtensionBrowser } from "./browsers";
import { ServerProcess } from "./server";

export const EMAIL = "ana@example.org";

const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 90">
  <path fill="#dde5e4" d="M0 0h90v90H0z"/><path fill="#b8893b" d="M32 18h26l10 28H22z"/>
  <path stroke="#333" stroke-width="3" d="M45 46v28m-13 0h26"/></svg>`;

const productPage = (name: string): string => `<!doctype html><title>${name}</title><h1>${name}</h1>
  <script type="application/ld+json">{"@type": "Product", "name": "${name}", "brand": "Acme",
    "image": "/lamp.svg", "offers": {"price": "1.299,50", "priceCurrency": "EUR"}}</script>`;

const MOVING_ON = `<meta property="og:title" content="Moving on">
  <script>history.pushState(null, "", "/basket"); document.title = "Basket"</script>`;

/** A shop whose `/Name` sells a Name. Only a browser is let into `/My booking`. */
function shopAnswer(request: Request): Response {
  const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
  if (name === "lamp.svg")
    return new Response(PICTURE, { headers: { "content-type": "image/svg+xml" } });
  const isStranger = name === "My booking" && request.headers.get("user-agent")?.includes("Finds");
  const html = isStranger
    ? "<title>Sign in</title>"
    : productPage(name) + (name === "Moving on" ? MOVING_ON : "");
  return new Response(html, { headers: { "content-type": "text/html; charset=utf-8" } });
}

export interface Scene<Driven> extends AsyncDisposable {
  server: ServerProcess;
  /** Ana's account, as her phone reaches it. */
  phone: Api;
  browser: Driven;
  /** Ana's groups "Lisbon trip" and "New flat", and the trip's collection "Stay/Hotels". */
  ids: Record<"trip" | "flat" | "hotels", string>;
  shopUrl(name: string): string;
  restartBrowser(): Promise<void>;
  /** Signs in through the popup, which closes while the code is fetched. */
  signIn(url: string, email?: string): Promise<Page>;
  stored<Table extends TableName>(table: Table): Promise<Records[Table][]>;
  titles(): Promise<Find["title"][]>;
}

async function addGroups(phone: Api, ownerId: string): Promise<Scene<never>["ids"]> {
  const [trip = "", flat = "", stay = "", hotels = ""] = Array.from({ length: 4 }, () =>
    crypto.randomUUID(),
  );
  const now = Date.now();
  const change = (table: TableName, fields: object) =>
    parseChange({ table, record: { ownerId, createdAt: now, updatedAt: now, ...fields } });
  await phone.push([
    change("groups", { id: trip, name: "Lisbon trip" }),
    change("groups", { id: flat, name: "New flat" }),
    change("collections", { id: stay, groupId: trip, name: "Stay" }),
    change("collections", { id: hotels, groupId: trip, parentId: stay, name: "Hotels" }),
  ]);
  return { trip, flat, hotels };
}

/** A fresh server, shop and browser profile, with the extension installed and signed out. */
export async function setScene<Driven extends ExtensionBrowser>(
  launch: (profile: string) => Promise<Driven>,
): Promise<Scene<Driven>> {
  await using started = new AsyncDisposableStack();
  const folder = mkdtempSync(join(tmpdir(), "finds-extension-"));
  started.defer(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  const shop = started.use(Bun.serve({ hostname: "127.0.0.1", port: 0, fetch: shopAnswer }));
  const server = new ServerProcess({
    DATA_DIR: join(folder, "data"),
    META_ALLOW_HOSTS: shop.url.host,
  });
  started.defer(() => server.stop());
  await server.start();
  const { api: phone, userId } = await server.signIn(EMAIL);
  const ids = await addGroups(phone, userId);
  const profile = join(folder, "profile");
  const browser = await launch(profile);
  started.defer(() => scene.browser.close());
  const cleanUp = started.move();

  const scene: Scene<Driven> = {
    server,
    phone,
    browser,
    ids,
    shopUrl: (name) => new URL(name, shop.url).href,
    async restartBrowser() {
      await scene.browser.close();
      scene.browser = await launch(profile);
    },
    async signIn(url, email = EMAIL) {
      const asking = await scene.browser.openPopup(url);
      await type(asking, "server", new URL(server.url).host);
      await type(asking, "contact", email);
      await press(asking, "Send a code");
      await shows(asking, "printed in its terminal");
      await asking.close();

      const popup = await scene.browser.openPopup(url);
      await type(popup, "code", (await server.mailTo(email)).code);
      await popup.keyboard.press("Enter");
      await shows(popup, "Save to Finds");
      return popup;
    },
    async stored<Table extends TableName>(table: Table) {
      const { changes } = await phone.pull(undefined);
      return (changes[table] ?? []).filter(({ deleted }) => !deleted) as Records[Table][];
    },
    titles: async () => (await scene.stored("finds")).map(({ title }) => title),
    [Symbol.asyncDispose]: () => cleanUp.disposeAsync(),
  };
  return scene;
}
