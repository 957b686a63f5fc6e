import { existsSync } from "node:fs";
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
  meilisearch: {
    setting: "MEILISEARCH_PATH",
    names: ["meilisearch"],
    howToGet: "micromamba install -c conda-forge meilisearch",
  },
} satisfies Record<string, Program>;

export type ProgramName = keyof typeof PROGRAMS;

/** Where a program that tests and benchmarks drive is: in its setting, or else on PATH. */
export function programPath(name: ProgramName): string | undefined {
  const { setting, names } = PROGRAMS[name];
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = names.flatMap((file) => folders.map((folder) => join(folder, file)));
  return process.env[setting] ?? candidates.find((path) => existsSync(path));
}

export function missingProgramHint(name: ProgramName): string {
  const { howToGet, setting } = PROGRAMS[name];
  return `${name} is missing. Get it with "${howToGet}", or set ${setting}.`;
}
