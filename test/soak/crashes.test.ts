import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { launchSchool } from '../process/launchSchool';
import { scratchFolder } from '../process/scratch';
import { startPostgres } from '../servers/startPostgres';
import { schoolOn } from '../support/school';
import { rounds } from './rounds';
import { NOW, writers } from './writers';

async function prepareWriters({ DATA_DIR, DATABASE_URL }) {
  const { db, close } = await openDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL });
  const school = schoolOn(db);
  const prepared = [];
  for (const prepare of [...writers, ...writers]) prepared.push(await prepare(school));
  await school.close().then(close);
  return prepared;
}

async function killUnderWrites(env, afterKill = async () => {}) {
  const all = await prepareWriters(env);
  let server = await launchSchool(env, NOW);
  for (const round of rounds(2, 20)) {
    const counts = all.map(() => 0);
    // The kill comes at a different point in each round, with the other writers' requests in flight.
    const isEnough = () => Math.min(...counts) > 2 + (round % 5);
    let killed;
    await Promise.all(
      all.map(async (writer, index) => {
        try {
          while (!killed) {
            await writer.write(server, round);
            counts[index]++;
            if (isEnough()) killed ??= Promise.all([server.stop('SIGKILL'), afterKill()]);
          }
        } catch (error) {
          if (!killed) throw error;
        }
      }),
    );
    await killed;
    expect(server.child.signalCode).toBe('SIGKILL');
    server = await launchSchool(env, NOW);
    await Promise.all(all.map((writer) => writer.check(server)));
  }
}

test('kill -9 under writes loses nothing acknowledged, on the embedded database', async () => {
  await killUnderWrites({ DATA_DIR: scratchFolder() });
});

test('kill -9 under writes loses nothing acknowledged, though PostgreSQL crashes too', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
  await killUnderWrites(env, () => postgres.stop('crash').then(postgres.start));
});
