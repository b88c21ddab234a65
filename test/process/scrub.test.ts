import { sql } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { clusterPath } from '../../server/platform/database/pglite/openEmbedded';
import { SCRUB_INTERVAL } from '../../server/platform/database/pglite/upkeep';
import { USUAL_LOG_SIZE } from '../../server/platform/database/pglite/writeAheadLog';
import { MEGABYTE } from '../../server/platform/disk';
import { DAY } from '../../src/rules/time';
import { deletionRoutes } from '../../src/types/deletion';
import { fileRoutes } from '../../src/types/files';
import { ticketRoutes } from '../../src/types/tickets';
import { everythingStored } from '../support/everythingStored';
import { leaveFree } from '../support/fullDisk';
import { pdf } from '../support/sampleFiles';
import { PASSWORD, schoolOn } from '../support/school';
import { logBytes, tracesIn } from './dataFolder';
import { asEarlierRelease } from './earlierRelease';
import { launch, scratchFolder } from './scratch';

const words = {
  parent: 'Quillfeather',
  email: 'marrowgate',
  child: 'Zyxwellina',
  condition: 'Glimmerosis',
  childNotes: 'Brambleworth',
  goal: 'Tumbleglass',
  note: 'Fernwhistle',
  ticket: 'Oddlantern',
  message: 'Wickersnap',
  file: 'Puddlemere',
};
const WORDS = Object.values(words);
const SCRUBBED = 'Deleted records are gone';
const PATIENTLY = { timeout: 60_000 };

beforeEach(() => {
  for (const level of ['info', 'error']) vi.spyOn(console, level).mockImplementation(() => {});
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

const logged = (level) => console[level].mock.calls.join();

/** A school on a data folder, in which one family has left every word and asked for deletion. */
async function openSchool() {
  const dataDir = scratchFolder();
  const database = await openDatabase({ dataDir });
  const school = schoolOn(database.db, { now: Date.now() - 7 * DAY, settings: { dataDir } });
  let closing;
  const close = () => (closing ??= school.close().then(database.close));
  onTestFinished(close);

  const therapist = await school.therapist();
  await school.family({ child: { name: 'Willowby' } });
  const family = await school.family({
    displayName: words.parent,
    email: `${words.email}@example.com`,
    child: {
      name: words.child,
      conditions: [words.condition],
      notes: words.childNotes,
      goals: [{ title: words.goal }],
    },
  });
  const session = await school.booking(family, therapist);
  school.clock.set(session.endAt);
  // Too long for its row, and too random to be compressed.
  const summary = `${words.note} ${randomBytes(6000).toString('base64')}`;
  await school.note(therapist, session, { summary });
  for (const id of [randomUUID(), randomUUID()]) {
    const body = { id, subject: words.ticket, body: words.message };
    await school.call(family, ticketRoutes.createTicket, { body });
  }
  await school.call(family, fileRoutes.uploadFile, {
    params: { id: family.child.id, fileId: randomUUID() },
    query: { name: `${words.file}.pdf` },
    body: pdf(),
  });
  await school.call(family, deletionRoutes.requestDeletion);
  await school.db.execute(sql`analyze`);
  await school.db.execute(sql`checkpoint`);

  const admin = await school.admin();
  const params = { userId: family.user.id };
  const erase = () => school.call(admin, deletionRoutes.completeDeletion, { params });
  const fileOf = async (relation) =>
    (await school.db.execute(sql`select pg_relation_filepath(${relation}) as path`)).rows[0].path;
  return { dataDir, db: school.db, admin, family, erase, fileOf, close };
}

async function startServer(DATA_DIR) {
  const server = launch('test/process/serveFolder.ts', [scratchFolder()], { PORT: '0', DATA_DIR });
  const [, url] = await server.printed(/running at (\S+)\n/);
  const post = (path, body, token?) =>
    fetch(`${url}/api${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
  return { ...server, post };
}

const restart = async (dataDir) => (await openDatabase({ dataDir })).close();

test('after a deletion, kill -9 and a start, no byte of the family is in the data folder', async () => {
  const { dataDir, db, admin, family, fileOf, close } = await openSchool();
  const before = tracesIn(dataDir, WORDS);
  expect(Object.keys(before).sort()).toEqual(WORDS.toSorted());
  expect(before[words.ticket]).toContain(`database/${await fileOf('pg_statistic')}`);
  const { rows } = await db.execute(
    sql`select reltoastrelid as toast from pg_class where relname = 'session_notes'`,
  );
  expect(before[words.note]).toContain(`database/${await fileOf(rows[0].toast)}`);
  await close();

  const server = await startServer(dataDir);
  const login = await server.post('/auth/login', { email: admin.user.email, password: PASSWORD });
  const { accessToken } = await login.json();
  const done = await server.post(`/admin/deletions/${family.user.id}/complete`, {}, accessToken);
  expect(done.status).toBe(204);
  expect((await server.stop('SIGKILL')).output).not.toContain(SCRUBBED);

  const again = await startServer(dataDir);
  const lowerCase = WORDS.map((word) => word.toLowerCase());
  expect(tracesIn(dataDir, [...WORDS, ...lowerCase])).toEqual({});
  expect(tracesIn(dataDir, ['Willowby'])).toHaveProperty('Willowby');
  expect((await again.stop('SIGKILL')).output).toContain(SCRUBBED);
  expect((await (await startServer(dataDir)).stop('SIGTERM')).output).not.toContain(SCRUBBED);
});

test('a running server scrubs within a day, trigrams too, and keeps all else', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { dataDir, db, erase, fileOf } = await openSchool();
  // The index holds "zyx" as a little-endian number.
  const hasTrigram = async () =>
    readFileSync(join(clusterPath(dataDir), await fileOf('children_name_search'))).includes(
      'xyz\0',
    );
  const stored = async () =>
    (await everythingStored(db, join(dataDir, 'files')))
      .filter((row) => !row.startsWith('pending_scrubs'))
      .sort();
  await erase();
  expect(await hasTrigram()).toBe(true);
  const kept = await stored();

  expect(SCRUB_INTERVAL).toBeLessThan(DAY);
  vi.advanceTimersByTime(SCRUB_INTERVAL);
  await expect.poll(() => logged('info'), PATIENTLY).toContain(SCRUBBED);
  expect(tracesIn(dataDir, WORDS)).toEqual({});
  expect(await hasTrigram()).toBe(false);
  expect(await stored()).toEqual(kept);
});

test.each([
  ['files', words.file],
  ['children', words.condition],
  ['users', 'Maya Therapist', sql`where role = 'therapist'`],
])('any deletion from %s is scrubbed', async (table, word, where = sql``) => {
  const { dataDir, db, close } = await openSchool();
  // Without files, a child's deletion must ask for the scrub itself.
  if (table === 'children') await db.execute(sql`truncate files cascade`);
  await db.execute(sql`delete from ${sql.identifier(table)} ${where}`);
  await close();
  expect(tracesIn(dataDir, [word])).toHaveProperty(word);
  await restart(dataDir);
  expect(tracesIn(dataDir, [word])).toEqual({});
});

test('a table that a later release adds is scrubbed, with the statistics of its indexes', async () => {
  const { dataDir, db, erase, close } = await openSchool();
  await db.execute(sql`
    create table "Nicknames" (child_id uuid references children on delete cascade, name text);
    create index on "Nicknames" (upper(name));
    insert into "Nicknames" select id, name from children, generate_series(1, 2) where name like 'Z%';
    analyze "Nicknames"`);
  await erase();
  await close();
  await restart(dataDir);
  expect(tracesIn(dataDir, [words.child, words.child.toUpperCase()])).toEqual({});
});

test('what is deleted during a scrub is taken by the next', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { dataDir, db, erase, fileOf, close } = await openSchool();
  await db.execute(sql`delete from files`);
  const query = db.$client.query.bind(db.$client);
  const usersFile = await fileOf('users');
  vi.spyOn(db.$client, 'query').mockImplementation(async (statement, values) => {
    if (statement === 'vacuum full pg_statistic') await erase();
    return query(statement, values);
  });
  vi.advanceTimersByTime(SCRUB_INTERVAL);
  await expect.poll(() => logged('info'), PATIENTLY).toContain(SCRUBBED);
  expect(await fileOf('users')).not.toBe(usersFile);
  await close();
  expect(tracesIn(dataDir, [words.parent])).toHaveProperty(words.parent);

  await restart(dataDir);
  expect(tracesIn(dataDir, WORDS)).toEqual({});
});

test('copies that a crash left of a table and of a sort are scrubbed too', async () => {
  const { dataDir, family, close } = await openSchool();
  await close();
  const crashAfter = (...statements) =>
    launch('test/process/crashAfter.ts', [dataDir, ...statements]).ended;
  const crashes = [
    await crashAfter(
      'begin',
      'cluster children using children_pkey',
      "set work_mem = '64kB'",
      'declare sorted cursor for select name from children, generate_series(1, 9999) order by random()',
      'fetch sorted',
      'checkpoint',
    ),
    // As a scrub that was cut short leaves it.
    await crashAfter(
      `delete from children where id = '${family.child.id}'`,
      'update pending_scrubs set started = true',
    ),
  ];
  expect(crashes).toEqual(Array(2).fill({ status: null, output: '' }));
  expect(tracesIn(dataDir, [words.child])[words.child].join()).toContain('pgsql_tmp');

  await restart(dataDir);
  expect(tracesIn(dataDir, [words.child])).toEqual({});
});

test('on a nearly full disk the server starts, rewrites nothing, and scrubs once there is room', async () => {
  const { dataDir, erase, fileOf, close } = await openSchool();
  await erase();
  const usersFile = `database/${await fileOf('users')}`;
  await close();

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const makeRoom = leaveFree(dataDir, 20 * MEGABYTE);
  onTestFinished((await openDatabase({ dataDir })).close);
  expect(logged('error')).toMatch(/until its disk has \d+ MB free/);
  expect(tracesIn(dataDir, ['Sam Admin'])['Sam Admin']).toContain(usersFile);

  makeRoom();
  vi.advanceTimersByTime(SCRUB_INTERVAL);
  await expect.poll(() => logged('info'), PATIENTLY).toContain(SCRUBBED);
  expect(tracesIn(dataDir, WORDS)).toEqual({});
});

test('what release 0.6.1 deleted is gone after the upgrade, from its spare log files too', async () => {
  const dataDir = scratchFolder();
  await asEarlierRelease(dataDir, [
    `insert into users (role, email, display_name, password_hash, created_at) values
      ('admin', 'admin@example.com', 'Sam', '', now()), ('parent', 'gone@example.com', '', '', now())`,
    `insert into tickets (id, user_id, subject, status_at, created_at)
      select gen_random_uuid(), id, '${words.ticket}', now(), now() from users where role = 'parent'`,
    `insert into ticket_messages (id, ticket_id, body, at)
      select gen_random_uuid(), id, repeat('${words.message}', 150), now()
      from tickets, generate_series(1, 50000)`,
    "delete from users where role = 'parent'",
  ]);
  const inLog = tracesIn(dataDir, WORDS)[words.message].filter((path) => path.includes('pg_wal'));
  expect(inLog.length).toBeGreaterThan(3);

  // The log needs no room to shrink, and may be what fills the disk.
  const makeRoom = leaveFree(dataDir, 0);
  await restart(dataDir);
  expect(logBytes(dataDir)).toBeLessThanOrEqual(USUAL_LOG_SIZE);
  makeRoom();

  await startServer(dataDir);
  expect(tracesIn(dataDir, WORDS)).toEqual({});
});
