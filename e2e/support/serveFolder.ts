// The server with the web app from WEB_FOLDER, for a test that replaces the release.
import { serveUntilStopped } from "../../src/cli/serveUntilStopped";
import { readSettings } from "../../src/env";

await serveUntilStopped(readSettings(), process.env.WEB_FOLDER ?? null);
