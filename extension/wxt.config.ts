import { readFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { defineConfig } from "wxt";

const ICON_SIZES = [16, 32, 48, 96, 128];
const icons = Object.fromEntries(ICON_SIZES.map((size) => [size, `icon/${size}.png`]));

/** zod compiles validators with `Function` where it may. Extensions may not, so it is left out. */
const withoutEval = {
  name: "without-eval",
  transform: (code: string, id: string): string | null =>
    id.includes("/zod/") ? code.replaceAll("const F = Function;", "const F = null;") : null,
};

export default defineConfig({
  imports: false,
  manifestVersion: 3,
  zip: { name: "finds", zipSources: false },
  manifest: ({ browser }) => ({
    name: "Finds",
    description: "Save the page you are on to your groups and collections.",
    icons,
    // No host is listed: the server answers extensions through CORS.
    permissions: ["activeTab", "scripting", "storage", "alarms", "contextMenus"],
    commands: { _execute_action: { suggested_key: { default: "Alt+Shift+K" } } },
    // Firefox's default policy upgrades to https, which a server at home may not speak.
    content_security_policy: { extension_pages: "script-src 'self'; object-src 'none'" },
    ...(browser === "firefox"
      ? {
          browser_specific_settings: {
            gecko: {
              id: "{6f1c1c9e-5b0a-4d57-9a43-2f6d0e8b7c31}",
              strict_min_version: "142.0",
              data_collection_permissions: {
                required: [
                  "personallyIdentifyingInfo",
                  "authenticationInfo",
                  "browsingActivity",
                  "websiteContent",
                ],
              },
            },
          },
        }
      : { minimum_chrome_version: "127" }),
  }),
  vite: () => ({ plugins: [withoutEval] }),
  hooks: {
    "build:publicAssets"(_wxt, files) {
      const square = readFileSync(new URL("../app/assets/icon.svg", import.meta.url), "utf8");
      const drawing = square.replace('id="ground"', 'rx="230"');
      for (const size of ICON_SIZES) {
        const png = new Resvg(drawing, { fitTo: { mode: "width", value: size } }).render().asPng();
        files.push({ relativeDest: `icon/${size}.png`, contents: png as unknown as string });
      }
    },
  },
});
