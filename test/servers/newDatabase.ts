import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const TEMPLATE = 'school_template';

/** Runs one statement on a connection of its own, with the server's defaults, and gives its rows. */
export async function runSql(url: string, text: string): Promise<any[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

export async function createDatabase(
  serverUrl: string,
  { name = `school_${randomUUID().replaceAll('-', '')}`, options = '' } = {},
): Promise<string> {
  await runSql(serverUrl, `create database ${name} ${options}`);
  return new URL(`/${name}`, serverUrl).href;
}

/** The address of a new, migrated database under `npm run test:postgres`. Otherwise nothing. */
export async function newDatabase(): Promise<string | undefined> {
  const serverUrl = process.env.TEST_POSTGRES_URL;
  return serverUrl ? createDatabase(serverUrl, { options: `template ${TEMPLATE}` }) : undefined;
}
