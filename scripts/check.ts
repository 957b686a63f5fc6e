import { succeeds } from "./run";

const projects = [
  "tsconfig.source.json",
  ...new Bun.Glob("{app,extension}/tsconfig.json").scanSync(),
];
const commands = [["vp", "check"], ...projects.map((project) => ["tsc", "-p", project])];

const passed = await Promise.all(commands.map((command) => succeeds(command)));
process.exit(passed.every(Boolean) ? 0 : 1);
