import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { launch, scratchFolder } from '../../../../test/process/scratch';
import { clusterPath, openEmbedded, POSTGRES_MAJOR } from './openEmbedded';
import { UPKEEP_INTERVAL } from './upkeep';

const WRITER = 'test/process/writeForever.ts';

const first = async (pool, query) => Object.values((await pool.query(query)).rows[0])[0];
const modeOf = (path) => fs.statSync(path).mode & 0o777;

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test('every commit is flushed to the disk before it is acknowledged', async () => {
  const { pool, close } = await openEmbedded(scratchFolder());
  await pool.query('create table things (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await pool.query('insert into things values ($1)', [n]);
    expect(fsync).toHaveBeenCalled();
  }
  await close();
});

test('kill -9 loses no acknowledged write, halves no transaction and leaves no lock', async () => {
  const dataDir = scratchFolder();
  let acknowledged = 0;
  for (const writes of [150, 40]) {
    const writer = launch(WRITER, [dataDir]);
    await writer.printed(new RegExp(`write ${writes}\n`));
    const { output } = await writer.stop('SIGKILL');
    const saved = [...output.matchAll(/saved (\d+),/g)].map(([, n]) => Number(n));
    expect(saved[0]).toBeGreaterThan(acknowledged);
    acknowledged = saved.at(-1);
  }

  const { pool, close } = await openEmbedded(dataDir);
  const { rows } = await pool.query('select n, count(*) from pairs group by n order by n');
  await close();
  expect(rows.length).toBeGreaterThanOrEqual(acknowledged);
  expect(rows).toEqual(rows.map((_, index) => ({ n: index + 1, count: 2 })));
  expect(fs.readdirSync(dataDir)).toEqual(['database']);
});

test('a named statement is planned once, and outlives errors and a dropped connection', async () => {
  const { pool, close } = await openEmbedded();
  const divide = (by) => pool.query({ name: 'divide', text: 'select 6 / $1::int as n' }, [by]);
  const runs = () => first(pool, 'select generic_plans + custom_plans from pg_prepared_statements');
  await divide(1);
  await expect(divide(0)).rejects.toMatchObject({ code: '22012' });
  await expect(pool.query('select nothing, $1', [1])).rejects.toMatchObject({ code: '42703' });
  expect((await divide(2)).rows).toEqual([{ n: 3 }]);
  expect(await runs()).toBeGreaterThan(1);

  const outage = "begin; do $$ begin raise sqlstate '53100'; end $$";
  await expect(pool.query(outage)).rejects.toThrow('The database is unavailable');
  expect((await divide(3)).rows).toEqual([{ n: 2 }]);
  expect(await runs()).toBe(1);
  await close();
});

test('a second process is refused while the first is busy, and while it is paused', async () => {
  const dataDir = scratchFolder();
  const writer = launch(WRITER, [dataDir]);
  await writer.printed(/saved/);
  const refusal = `Another process is using the data folder ${dataDir}`;
  await expect(openEmbedded(dataDir)).rejects.toThrow(refusal);
  writer.child.kill('SIGSTOP');
  await expect(openEmbedded(dataDir)).rejects.toThrow(refusal);
});

test('upkeep reuses the space of dead rows, and checkpoints', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { pool, close } = await openEmbedded(scratchFolder());
  await pool.query(
    "create table things as select n, repeat('x', 1000) as text from generate_series(1, 5000) n",
  );
  const size = () => first(pool, "select pg_relation_size('things')");
  const checkpoint = () => first(pool, 'select redo_lsn::text from pg_control_checkpoint()');
  const sizeAtFirst = await size();

  for (let round = 0; round < 5; round++) {
    const before = await checkpoint();
    await pool.query('update things set n = n + 1');
    vi.advanceTimersByTime(UPKEEP_INTERVAL);
    await expect.poll(checkpoint, { timeout: 60_000 }).not.toBe(before);
  }
  expect(await size()).toBeLessThan(2.5 * sizeAtFirst);
  await close();
});

test('PGlite is pinned to a release that reads the stored format', async () => {
  const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  expect(dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
  const { pool, close } = await openEmbedded();
  const version = await first(pool, 'show server_version_num');
  await close();
  expect(version.slice(0, 2)).toBe(POSTGRES_MAJOR);
});

test('a database in another format, or a damaged one, is refused and left alone', async () => {
  const dataDir = scratchFolder();
  const cluster = clusterPath(dataDir);
  fs.mkdirSync(cluster);
  await expect(openEmbedded(dataDir)).rejects.toThrow('PG_VERSION is missing');
  fs.writeFileSync(join(cluster, 'PG_VERSION'), '18\n');
  await expect(openEmbedded(dataDir)).rejects.toThrow('written by PostgreSQL 18');
  expect(fs.readdirSync(cluster)).toEqual(['PG_VERSION']);
});

test('only the owner can read the data folder, and a cut-short first start is redone', async () => {
  const dataDir = scratchFolder();
  fs.chmodSync(dataDir, 0o755);
  fs.mkdirSync(`${clusterPath(dataDir)}.new/base`, { recursive: true });
  await (await openEmbedded(dataDir)).close();
  expect(modeOf(dataDir)).toBe(0o700);
  expect(fs.readdirSync(dataDir)).toEqual(['database']);
});

test("in a folder shared with other things, only the database's own is closed off", async () => {
  const dataDir = scratchFolder();
  fs.chmodSync(dataDir, 0o755);
  fs.writeFileSync(join(dataDir, 'timetable.txt'), '');
  await (await openEmbedded(dataDir)).close();
  expect([modeOf(dataDir), modeOf(clusterPath(dataDir))]).toEqual([0o755, 0o700]);
});

test('a DATA_DIR that cannot be a folder is refused by name', async () => {
  const file = join(scratchFolder(), 'file');
  fs.writeFileSync(file, '');
  await expect(openEmbedded(file)).rejects.toThrow(/^DATA_DIR must be a folder/);
});
