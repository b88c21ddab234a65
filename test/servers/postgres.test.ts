import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { bookingRoutes } from '../../src/types/bookings';
import { healthRoutes } from '../../src/types/health';
import { launch, scratchFolder } from '../process/scratch';
import { schoolOn } from '../support/school';
import { freePort } from './freePort';
import { createDatabase, newDatabase, runSql } from './newDatabase';
import { AWKWARD_DEFAULTS, startPostgres } from './startPostgres';

const serverUrl = process.env.TEST_POSTGRES_URL;
const PATIENTLY = { timeout: 60_000 };

async function open(databaseUrl) {
  const database = await openDatabase({ databaseUrl });
  onTestFinished(database.close);
  return database;
}

function listenTo({ pubSub }, topic) {
  const heard = [];
  const onGap = () => heard.push('gap');
  const stop = pubSub.subscribe(topic, { onMessage: (message) => heard.push(message), onGap });
  return { heard, stop };
}

const serve = (env) =>
  launch('test/process/serveFolder.ts', [scratchFolder()], { PORT: '0', ...env });

test('servers that start together on an empty database migrate it once', async () => {
  const databaseUrl = await createDatabase(serverUrl);
  await Promise.all(Array.from({ length: 6 }, () => open(databaseUrl)));
  const journal = 'select hash from drizzle.__drizzle_migrations order by id';
  expect(await runSql(databaseUrl, journal)).toEqual(await runSql(await newDatabase(), journal));
});

test("the server's defaults for time, isolation and durability do not apply", async () => {
  const { db } = await open(await newDatabase());
  for (const [name, awkward] of Object.entries(AWKWARD_DEFAULTS)) {
    const show = `select current_setting('${name}') as value`;
    expect(await runSql(serverUrl, show)).toEqual([{ value: awkward }]);
    expect((await db.execute(show)).rows).not.toEqual([{ value: awkward }]);
  }
  const { rows } = await db.execute(sql`select '2027-03-01T08:00Z'::timestamptz as at`);
  expect(rows).toEqual([{ at: '2027-03-01 08:00:00+00' }]);
});

test("a later release's database is refused before anything is changed", async () => {
  const databaseUrl = await createDatabase(serverUrl);
  await runSql(
    databaseUrl,
    `create schema drizzle;
     create table drizzle.__drizzle_migrations as
     select n as id, 'later' as hash, n::bigint as created_at from generate_series(1, 1000) n`,
  );
  await expect(open(databaseUrl)).rejects.toThrow('A later release');
  expect(await runSql(databaseUrl, "select from pg_tables where schemaname = 'public'")).toEqual(
    [],
  );
});

test('a database that cannot be used is refused with the reason, and no password', async () => {
  const changed = (parts) => Object.assign(new URL(serverUrl), parts).href;
  const latin = await createDatabase(serverUrl, { options: 'template template0 encoding LATIN1' });
  for (const [url, reason] of [
    [changed({ port: await freePort() }), 'ECONNREFUSED'],
    [changed({ password: 'mistaken' }), 'password authentication failed'],
    [changed({ pathname: '/missing' }), 'does not exist'],
    [latin, 'must be UTF8'],
  ]) {
    const { message } = await open(url).catch((error) => error);
    expect(message).toMatch(new RegExp(`^Cannot use DATABASE_URL .*${reason}`));
    expect(message).not.toContain(new URL(url).password);
  }
});

test('two servers share a data folder, and a command opens PostgreSQL itself', async () => {
  const env = { DATABASE_URL: await newDatabase(), DATA_DIR: scratchFolder() };
  const { user } = await schoolOn((await open(env.DATABASE_URL)).db).parent();
  const servers = [serve(env), serve(env)];
  const command = launch('server/cli.ts', ['reset-password', user.email], env);
  await Promise.all(servers.map((server) => server.printed(/data is in PostgreSQL at 127/)));
  expect(await command.ended).toEqual({ status: 0, output: expect.stringContaining('/reset?') });
  for (const server of servers) {
    const { status, output } = await server.stop('SIGTERM');
    expect(status).toBe(0);
    expect(output).not.toContain(new URL(serverUrl).password);
  }
});

test.each(['PostgreSQL', 'embedded'])('%s passes messages whole and in order', async (kind) => {
  const databaseUrl = kind === 'PostgreSQL' ? await newDatabase() : undefined;
  const sender = await open(databaseUrl);
  const receiver = databaseUrl ? await open(databaseUrl) : sender;
  const [here, there] = [listenTo(sender, 'room: 1'), listenTo(receiver, 'room: 1')];
  const [other, gone] = [listenTo(receiver, 'room: 2'), listenTo(receiver, 'room: 1')];
  gone.stop();

  const messages = ['same', 'same', '', 'a'.repeat(100_000), '🎈\0\n"'.repeat(9000), 'last'];
  await Promise.all(messages.map((message) => sender.pubSub.publish('room: 1', message)));
  await expect.poll(() => [here.heard, there.heard], PATIENTLY).toEqual([messages, messages]);
  expect([other.heard, gone.heard]).toEqual([[], []]);
});

test('while PostgreSQL is down the API gives 503, and afterwards all of it works again', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  const postgres = await startPostgres();
  onTestFinished(() => postgres.close().then(() => log.mockRestore()));
  const database = await open(postgres.url);
  const school = schoolOn(database.db);
  const [family, therapist] = [await school.family(), await school.therapist()];
  const { heard } = listenTo(database, 'news');
  const saved = [await school.booking(family, therapist)];

  for (const how of ['cleanly', 'crash']) {
    const cutShort = database.db.transaction(async (tx) => {
      await tx.execute(sql`update bookings set status = 'cancelled'`);
      await postgres.stop(how);
    });
    await expect(cutShort).rejects.toHaveProperty('cause.name', 'DatabaseUnavailable');
    expect(await school.send(null, healthRoutes.health)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    await expect(school.booking(family, therapist)).rejects.toThrow(/503.*"unavailable"/);
    await expect(database.pubSub.publish('news', 'lost')).rejects.toThrow('unavailable');

    await postgres.start();
    saved.push(await school.booking(family, therapist));
    expect((await school.call(family, bookingRoutes.bookings)).items).toEqual(saved);
    await expect.poll(() => heard, PATIENTLY).toEqual(['gap']);
    await database.pubSub.publish('news', 'back');
    await expect.poll(() => heard, PATIENTLY).toEqual(['gap', 'back']);
    heard.length = 0;
  }
});

test('a connection that dies as its transaction begins is given back to the pool', async () => {
  const databaseUrl = await newDatabase();
  const { db } = await open(databaseUrl);
  // More rounds than the pool has connections.
  for (let round = 0; round < 12; round++) {
    const end = db.transaction((tx) => tx.execute('select pg_terminate_backend(pg_backend_pid())'));
    await expect(end).rejects.toHaveProperty('cause.name', 'DatabaseUnavailable');
    // A refused `begin`, which Drizzle does not clean up after.
    const begin = db.transaction(async () => {}, {
      isolationLevel: 'serializable; select pg_terminate_backend(pg_backend_pid())',
    });
    await expect(begin).rejects.toHaveProperty('cause.name', 'DatabaseUnavailable');
  }
  expect((await db.execute('select 1 as one')).rows).toEqual([{ one: 1 }]);
});
