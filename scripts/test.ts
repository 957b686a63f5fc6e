import { missingProgramHint, programPath } from "./programs";
import type { ProgramName } from "./programs";
import { succeeds } from "./run";

interface Suite {
  commands: string[][];
  cwd?: string;
  needs?: ProgramName[];
}

const buildWeb = ["bun", "scripts/buildWeb.ts"];

const bunTest = ["bun", "test", "--timeout", "60000"];
const onPostgres = [
  "bun",
  "scripts/withPostgres.ts",
  ...bunTest,
  "--preload",
  "./src/testing/shelvesOnPostgres.ts",
];
/** The server's tests, and those of search that look only at its answers. */
const RERUN_ON_POSTGRES = [
  "./src",
  "./core/search/search.test.ts",
  "./core/search/filters.test.ts",
  "./core/search/paging.test.ts",
  "./core/search/text",
  "./core/search/insights",
  "./core/search/columns",
];

const suites: Record<string, Suite> = {
  server: { commands: [[...bunTest, "./core", "./src"]] },
  postgres: {
    commands: [[...onPostgres, ...RERUN_ON_POSTGRES, "./e2e/postgres"]],
    needs: ["postgres"],
  },
  objectStore: { commands: [[...bunTest, "./e2e/objectStore"]], needs: ["seaweedfs", "postgres"] },
  phone: { commands: [["jest"]], cwd: "app" },
  bundles: { commands: [["bun", "run", "export:phones"]], cwd: "app" },
  web: { commands: [buildWeb, ["playwright", "test", "-c", "e2e"]], needs: ["chromium"] },
  extension: {
    commands: [buildWeb, ["bun", "run", "--cwd", "extension", "test"]],
    needs: ["chromium", "firefox"],
  },
  package: { commands: [["bun", "test", "--timeout", "600000", "./e2e/package"]] },
};

async function runSuite({ commands, cwd, needs = [] }: Suite): Promise<string> {
  const missing = needs.filter((program) => !programPath(program));
  for (const program of missing) console.log(missingProgramHint(program));
  if (missing.length > 0) return process.env.CI === "true" ? "failed" : "skipped";
  for (const command of commands) if (!(await succeeds(command, cwd))) return "failed";
  return "passed";
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in suites));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(suites).join(", ")}.`);
  process.exit(1);
}

const outcomes = new Map<string, string>();
for (const [name, suite] of Object.entries(suites)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  console.log(`\n── ${name} ──`);
  outcomes.set(name, await runSuite(suite));
}

console.log();
for (const [name, outcome] of outcomes) console.log(`${name}: ${outcome}`);
const count = (outcome: string): number =>
  [...outcomes.values()].filter((each) => each === outcome).length;
console.log(
  `Suites: ${count("passed")} passed, ${count("failed")} failed, ${count("skipped")} skipped`,
);
process.exit(count("failed") > 0 ? 1 : 0);
