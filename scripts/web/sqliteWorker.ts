import { join } from "node:path";

const ROOT = join(import.meta.dir, "../..");

/** Writes the browser's database worker and SQLite's WebAssembly into a folder. */
export async function buildSqliteWorker(outdir: string): Promise<void> {
  const entrypoints = [join(ROOT, "app/platform/database/worker.ts")];
  await Bun.build({ entrypoints, outdir, target: "browser", minify: true });
  const wasm = Bun.resolveSync("@sqlite.org/sqlite-wasm/sqlite3.wasm", ROOT);
  await Bun.write(join(outdir, "sqlite3.wasm"), Bun.file(wasm));
}
