#!/usr/bin/env node
// The server runs on Bun, which comes with this package, so that Node and npm are all one needs.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { constants } from "node:os";

const { resolve } = createRequire(import.meta.url);
const command = [resolve("../dist/main.js"), ...process.argv.slice(2)];
const server = spawn(resolve("bun/bin/bun.exe"), command, { stdio: "inherit" });

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => server.kill(signal));
server.on("exit", (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
