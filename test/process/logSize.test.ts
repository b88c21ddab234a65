import { sql } from 'drizzle-orm';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { writeBackup } from '../../server/backup/writeBackup';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { UPKEEP_INTERVAL } from '../../server/platform/database/pglite/upkeep';
import { MEGABYTE } from '../../server/platform/disk';
import { runCommand } from '../../server/runCommand';
import { newInstall } from '../upgrade/installs';
import { logBytes } from './dataFolder';
import { launch, scratchFolder } from './scratch';

const USUAL = 32 * MEGABYTE;

const ROWS = 50_000;
/** About 50 MB. */
const MANY_ROWS = `insert into attempts select n::text || repeat('x', 750), n, now()
  from generate_series(1, ${ROWS}) n`;

const countRows = async (db) =>
  (await db.execute(sql`select count(*) from attempts`)).rows[0].count;

afterEach(() => void vi.useRealTimers());

async function largeBackup() {
  const [source, file] = [await newInstall(), join(scratchFolder(), 'school.tar')];
  await source.db.execute(MANY_ROWS);
  await writeBackup(source, file, Date.now);
  return file;
}

test('a restore leaves the usual log, with or without a server, and outlives kill -9', async () => {
  const [file, alone, served] = [await largeBackup(), scratchFolder(), scratchFolder()];
  await runCommand(['restore', file], { DATA_DIR: alone });
  expect(logBytes(alone)).toBeLessThanOrEqual(USUAL);

  const env = { DATA_DIR: served };
  const server = launch('test/process/serveFolder.ts', [scratchFolder()], { PORT: '0', ...env });
  await server.printed(/running at/);
  await runCommand(['restore', file], env);
  await server.stop('SIGKILL');
  expect(logBytes(served)).toBeLessThanOrEqual(USUAL);

  const { db, close } = await openDatabase({ dataDir: served });
  onTestFinished(close);
  expect(await countRows(db)).toBe(ROWS);
});

test('upkeep takes the log back to its usual size after much writing', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const dataDir = scratchFolder();
  const { db, close } = await openDatabase({ dataDir });
  onTestFinished(close);
  await db.execute(MANY_ROWS);
  expect(logBytes(dataDir)).toBeGreaterThan(USUAL);
  vi.advanceTimersByTime(UPKEEP_INTERVAL);
  await expect.poll(() => logBytes(dataDir), { timeout: 60_000 }).toBeLessThanOrEqual(USUAL);
});

test('a large migration leaves the usual log by the time that the database is open', async () => {
  const dataDir = scratchFolder();
  await (await openDatabase({ dataDir })).close();
  vi.doMock('drizzle-orm/migrator', async (original) => {
    const { readMigrationFiles } = await original();
    const large = { sql: [MANY_ROWS], hash: 'large', folderMillis: 0 };
    return { readMigrationFiles: (config) => [...readMigrationFiles(config), large] };
  });
  vi.resetModules();
  const later = await import('../../server/platform/database/openDatabase');
  const { db, close } = await later.openDatabase({ dataDir });
  onTestFinished(close);
  expect(logBytes(dataDir)).toBeLessThanOrEqual(USUAL);
  expect(await countRows(db)).toBe(ROWS);
});
