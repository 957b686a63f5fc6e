import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Writes the service worker that keeps a built app's files for use offline. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, "serviceWorker.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    // The default leaves out node_modules, which is where Metro puts the fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/health$/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
