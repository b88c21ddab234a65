import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../../../server/app';
import { createSetupLink } from '../../../server/features/accounts/links';
import { openDatabase } from '../../../server/platform/database/openDatabase';
import { serveWebApp } from '../../../server/webApp';

const WEB_BUILD = fileURLToPath(new URL('../../../dist/web', import.meta.url));

export type DurableSchool = Awaited<ReturnType<typeof startDurableSchool>>;

/** An empty school that keeps its data in a folder, as a real one does, on a clock that is set. */
export async function startDurableSchool(startTime: string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'okt-test-'));
  let now = Date.parse(startTime);

  async function serve() {
    const { db, close } = await openDatabase({ dataDir });
    const app = buildApp({ db, clock: () => now });
    await serveWebApp(app, WEB_BUILD);
    return {
      url: await app.listen({ host: '127.0.0.1', port: 0 }),
      setupPath: await createSetupLink(db, now),
      async stop() {
        app.server.closeAllConnections();
        await app.close();
        await close();
      },
    };
  }

  let server = await serve();
  return {
    /** A restart changes it, since another program may take a port in between. */
    url: () => server.url,
    setupPath: () => server.setupPath,
    setTime: (time: string) => void (now = Date.parse(time)),
    async restart() {
      await server.stop();
      server = await serve();
    },
    async close() {
      await server.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
