import { openDatabase } from '../../server/platform/database/openDatabase';
import { createDatabase, TEMPLATE } from './newDatabase';
import { startPostgres } from './startPostgres';

interface Server {
  /** How the tests find it. */
  env: Record<string, string>;
  close(): Promise<void>;
}

async function postgres(): Promise<Server> {
  const { url, close } = await startPostgres();
  try {
    const databaseUrl = await createDatabase(url, { name: TEMPLATE });
    await (await openDatabase({ databaseUrl })).close();
  } catch (error) {
    await close();
    throw error;
  }
  return { env: { TEST_POSTGRES_URL: url }, close };
}

/** The real servers that a whole run shares. List a new one here, and install it in `.ci/run`. */
const servers: (() => Promise<Server>)[] = [postgres];

export default async function startServers(): Promise<() => Promise<void>> {
  const running: Server[] = [];
  const closeAll = async () => void (await Promise.all(running.map((server) => server.close())));
  try {
    for (const start of servers) running.push(await start());
  } catch (error) {
    await closeAll();
    throw error;
  }
  Object.assign(process.env, ...running.map(({ env }) => env));
  return closeAll;
}
