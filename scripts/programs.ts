import { existsSync, readdirSync } from "node:fs";
import { delimiter, join } from "node:path";

interface Program {
  setting: string;
  names: string[];
  howToGet: string;
}

const PROGRAMS = {
  chromium: {
    setting: "CHROMIUM_PATH",
    names: ["chromium", "chromium-browser", "google-chrome"],
    howToGet: "apt-get install chromium",
  },
  firefox: {
    setting: "FIREFOX_PATH",
    names: ["firefox-esr", "firefox"],
    howToGet: "apt-get install firefox-esr",
  },
  postgres: {
    setting: "INITDB_PATH",
    names: ["initdb"],
    howToGet: "apt-get install postgresql",
  },
  meilisearch: {
    setting: "MEILISEARCH_PATH",
    names: ["meilisearch"],
    howToGet: "micromamba install -c conda-forge meilisearch",
  },
  seaweedfs: {
    setting: "SEAWEEDFS_PATH",
    names: ["weed"],
    howToGet: "micromamba install -c conda-forge seaweedfs",
  },
} satisfies Record<string, Program>;

export type ProgramName = keyof typeof PROGRAMS;

/** Debian keeps PostgreSQL's server programs off PATH. */
function debianPostgresFolders(root = "/usr/lib/postgresql"): string[] {
  return existsSync(root) ? readdirSync(root).map((release) => join(root, release, "bin")) : [];
}

/** Where a program that tests and benchmarks drive is: in its setting, or else on PATH. */
export function programPath(name: ProgramName): string | undefined {
  const { setting, names } = PROGRAMS[name];
  const folders = [...(process.env.PATH?.split(delimiter) ?? []), ...debianPostgresFolders()];
  const candidates = names.flatMap((file) => folders.map((folder) => join(folder, file)));
  return process.env[setting] ?? candidates.find((path) => existsSync(path));
}

export function missingProgramHint(name: ProgramName): string {
  const { howToGet, setting } = PROGRAMS[name];
  return `${name} is missing. Get it with "${howToGet}", or set ${setting}.`;
}
