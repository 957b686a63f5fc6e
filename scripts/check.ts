import { dirname } from "node:path";
import { succeeds } from "./run";

const projects = [...new Bun.Glob("{,*/}tsconfig.json").scanSync()].map(dirname);
const commands = [["vp", "check"], ...projects.map((project) => ["tsc", "-p", project])];

const passed = await Promise.all(commands.map((command) => succeeds(command)));
process.exit(passed.every(Boolean) ? 0 : 1);
