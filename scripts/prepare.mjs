// npm runs only `prepare` for a package that comes from a git URL, and sets this variable then.
// After any other install there is nothing to build yet.
import { spawnSync } from "node:child_process";

const { npm_package_resolved: gitUrl, ...env } = process.env;
if (gitUrl) {
  const { status } = spawnSync("npm run prepack", { shell: true, stdio: "inherit", env });
  process.exit(status ?? 1);
}
