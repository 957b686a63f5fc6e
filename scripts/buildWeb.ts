import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { succeeds } from "./run";
import { buildSqliteWorker } from "./web/sqliteWorker";

const BUILT = "app/dist";
const STAMP = ".sources";
const SOURCES = ["{app,core}/**/*", "scripts/web/*", "scripts/buildWeb.ts", "bun.lock"];
const NOT_SOURCES = /^app\/(dist|ios|android|public\/vendor)\/|node_modules|\.test\.|\/testing\//;

/** By content, since a checkout gives files new times. */
async function fingerprint(): Promise<string> {
  const paths = SOURCES.flatMap((pattern) => [...new Bun.Glob(pattern).scanSync()])
    .map((path) => path.replaceAll("\\", "/"))
    .filter((path) => !NOT_SOURCES.test(path));
  const hash = new Bun.CryptoHasher("sha256");
  for (const path of paths.sort()) hash.update(path).update(await Bun.file(path).bytes());
  return hash.digest("hex");
}

async function build(sources: string): Promise<void> {
  console.log("Building the web app. The first time takes about a minute…");
  await buildSqliteWorker("app/public/vendor/sqlite");

  // Built aside, so that a failed build leaves the last good one in place.
  const aside = ".expo/web-build";
  const folder = join("app", aside);
  if (!(await succeeds(["expo", "export", "--platform", "web", "--output-dir", aside], "app"))) {
    console.error("The web app couldn't be built.");
    process.exit(1);
  }
  const { buildServiceWorker } = await import("./web/serviceWorker");
  await buildServiceWorker(folder);
  await Bun.write(join(folder, STAMP), sources);
  await rm(BUILT, { recursive: true, force: true });
  await rename(folder, BUILT);
}

process.chdir(join(import.meta.dir, ".."));
const sources = await fingerprint();
const stamp = Bun.file(join(BUILT, STAMP));
if (!(await stamp.exists()) || (await stamp.text()) !== sources) await build(sources);
