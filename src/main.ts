import { join } from "node:path";
import { parseArgs } from "node:util";
import { version } from "../package.json";
import { backupCommand, restoreCommand } from "./cli/backupCommands";
import { describeFailure } from "./cli/failure";
import { helpText } from "./cli/help";
import { moveCommand } from "./cli/moveCommand";
import { serveUntilStopped } from "./cli/serveUntilStopped";
import { readSettings } from "./env";

/** The same from src/ in a checkout and from dist/ in the installed package. */
const WEB_FOLDER = join(import.meta.dir, "../app/dist");

function folderIn(args: string[]): string | undefined {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length > 1) throw new Error("Name one folder, in quotes if it has spaces.");
  return positionals[0];
}

async function run(args: string[]): Promise<void> {
  const [command, ...rest] = args;
  if (command === undefined || args.includes("--help") || args.includes("-h")) {
    return console.log(helpText());
  }
  switch (command) {
    case "--version":
    case "-v":
      return console.log(version);
    case "serve": {
      const { values } = parseArgs({ args: rest, options: { "api-only": { type: "boolean" } } });
      return serveUntilStopped(readSettings(), values["api-only"] ? null : WEB_FOLDER);
    }
    case "backup":
      return backupCommand(readSettings(), folderIn(rest));
    case "restore":
      return restoreCommand(readSettings(), folderIn(rest));
    case "move":
      parseArgs({ args: rest });
      return moveCommand(readSettings());
    default:
      throw new Error(`There is no command "${command}". See "finds --help".`);
  }
}

try {
  await run(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error(process.env.LOG_LEVEL?.toLowerCase() === "debug" ? error : describeFailure(error));
  process.exit(1);
}
