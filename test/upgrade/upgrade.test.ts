import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openBackup } from '../../server/backup/openBackup';
import { restoreBackup } from '../../server/backup/restoreBackup';
import { loadRows } from '../../server/backup/rows';
import { writeBackup } from '../../server/backup/writeBackup';
import { latestVersion, migrate, schemaVersion } from '../../server/platform/database/migrate';
import { dbOn, openDatabase } from '../../server/platform/database/openDatabase';
import { openEmbedded } from '../../server/platform/database/openEmbedded';
import { folderStorage } from '../../server/providers/storage/folderStorage';
import { scratchFolder } from '../process/scratch';
import { PASSWORD, schoolOn } from '../support/school';
import { request } from './fillSchool';
import type { Fixture } from './writeFixture';

/** The first release came with two migrations. */
const FIRST_VERSION = 2;

const folder = new URL('fixtures/', import.meta.url);
const fixtures: Fixture[] = readdirSync(folder).map((name) =>
  JSON.parse(readFileSync(new URL(name, folder), 'utf8')),
);

async function load({ layout, rows, files }: Fixture) {
  const { pool, close } = await openEmbedded();
  onTestFinished(close);
  const db = dbOn(pool);
  const batches = Object.entries(rows).map(([table, all]) => ({
    table,
    json: JSON.stringify(all),
  }));
  await db.transaction((tx) => loadRows(tx, layout, batches));
  const storage = folderStorage(scratchFolder());
  for (const [key, bytes] of Object.entries(files)) {
    await storage.put(key, Buffer.from(bytes, 'base64'));
  }
  return { pool, db, storage };
}

async function expectWhole({ db, storage }, fixture: Fixture) {
  expect(await schemaVersion(db)).toBe(latestVersion());
  const school = schoolOn(db, { now: fixture.now, providers: { storage } });
  onTestFinished(school.close);
  await school.runJobs();
  for (const { token, path, reply } of fixture.readings) {
    const today = await request(school, token, `GET ${path}`);
    expect({ path, reply: today }).toMatchObject({ path, reply });
  }

  const { email, refreshToken } = fixture.parent;
  const signIn = () => request(school, '', 'POST /auth/login', { email, password: PASSWORD });
  const { accessToken } = await request(school, '', 'POST /auth/refresh', { refreshToken });
  const child = `/children/${fixture.childId}`;
  const goals = [...(await request(school, accessToken, `GET ${child}`)).goals, { title: 'New' }];
  const saved = await request(school, accessToken, `PATCH ${child}`, { goals });
  expect(saved.goals).toMatchObject(goals);

  school.clock.set(Date.parse(fixture.coming.startAt) - 60_000);
  await school.runJobs();
  const { items } = await request(school, (await signIn()).accessToken, 'GET /notifications');
  const kinds = items
    .filter((item) => item.bookingId === fixture.coming.id)
    .map(({ kind }) => kind);
  expect(kinds).toContain('reminder_15m');
}

test('every migration has a fixture to upgrade; writeFixture.ts makes one', () => {
  const versions = fixtures.map(({ layout }) => layout.schemaVersion);
  for (let version = FIRST_VERSION; version < latestVersion(); version++) {
    expect(versions).toContain(version);
  }
});

test.each(fixtures)('data of schema $layout.schemaVersion opens whole', async (fixture) => {
  const install = await load(fixture);
  await migrate(install.pool);
  await expectWhole(install, fixture);
});

test('a backup of the oldest schema leaves it as it is, and restores into the latest', async () => {
  const fixture = fixtures.find(({ layout }) => layout.schemaVersion === FIRST_VERSION)!;
  const [old, file] = [await load(fixture), join(scratchFolder(), 'old.tar')];
  await writeBackup(old, file, Date.now);
  expect(await schemaVersion(old.db)).toBe(FIRST_VERSION);

  const { db, close } = await openDatabase();
  onTestFinished(close);
  const install = { db, storage: folderStorage(scratchFolder()) };
  await restoreBackup(install, await openBackup(file));
  await expectWhole(install, fixture);
});
