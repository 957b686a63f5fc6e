import { SETTINGS } from "../env";

const COMMANDS = `Usage: finds <command>

Commands:
  serve [--api-only]   Serve the API and the web app
  backup [folder]      Copy the database and files to a new folder; the server may be running
  restore <folder>     Bring a backup back, and set the present data aside; stop the server first
  move                 Copy the data in DATA_DIR to DATABASE_URL and S3_BUCKET; stop the server first
  --help, --version`;

export function helpText(): string {
  const settings = Object.entries(SETTINGS).map(([name, setting]) => {
    const fallback = String(setting.default ?? "");
    return `  ${name.padEnd(26)}${setting.desc}${fallback && ` (default ${fallback})`}`;
  });
  return `${COMMANDS}\n\nSettings, from the environment or a .env file:\n${settings.join("\n")}`;
}
