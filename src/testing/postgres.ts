import { Client } from "pg";

/** Set by the `postgres` suite, which runs the server's tests again on that PostgreSQL. */
export const TEST_POSTGRES = process.env.TEST_POSTGRES_URL;

export interface ScratchPostgres extends AsyncDisposable {
  url: string;
}

export async function runSql<Row>(url: string, text: string): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows as Row[];
}

/** A new, empty database. */
export async function scratchPostgres(serverUrl = TEST_POSTGRES): Promise<ScratchPostgres> {
  if (!serverUrl) throw new Error('This needs PostgreSQL. Use "npm test -- postgres".');
  const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  await runSql(serverUrl, `create database ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    async [Symbol.asyncDispose]() {
      await runSql(serverUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
