// Runs before every command, on plain Node: a fresh clone has no Bun yet.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const stamp = "node_modules/.installed-lock";
const lock = createHash("sha256").update(readFileSync("bun.lock")).digest("hex");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== lock) {
  const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  console.log("Installing packages…");
  const { status } = spawnSync(`npx -y bun@${dependencies.bun} install --frozen-lockfile`, {
    shell: true,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lock);
}
