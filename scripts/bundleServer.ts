import { rm } from "node:fs/promises";

// One bundle leaves Bun as the package's only dependency. The worker's file must lie beside it.
await rm("dist", { recursive: true, force: true });
await Bun.build({
  entrypoints: ["src/main.ts", "src/metadata/pageWorker.ts"],
  outdir: "dist",
  naming: { entry: "[name].js" },
  target: "bun",
});
