import { startPostgres } from "./localPostgres";
import { succeeds } from "./run";

// Runs a command with TEST_POSTGRES_URL set to a PostgreSQL that lasts as long as it does.

// Ctrl-C ends the command, and this process must live to stop the database.
process.on("SIGINT", () => {});
await using postgres = await startPostgres();
process.env.TEST_POSTGRES_URL = postgres.url;
process.exitCode = (await succeeds(process.argv.slice(2))) ? 0 : 1;
