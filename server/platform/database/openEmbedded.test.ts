import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { launch, scratchFolder } from '../../../test/process/scratch';
import { clusterPath, openEmbedded, POSTGRES_MAJOR } from './openEmbedded';
import { UPKEEP_INTERVAL } from './upkeep';

const WRITER = 'test/process/writeForever.ts';

const first = async (client, query) => Object.values((await client.query(query)).rows[0])[0];
const modeOf = (path) => fs.statSync(path).mode & 0o777;

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test('every commit is flushed to the disk before it is acknowledged', async () => {
  const { client, close } = await openEmbedded(scratchFolder());
  await client.exec('create table things (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await client.query('insert into things values ($1)', [n]);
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

  const { client, close } = await openEmbedded(dataDir);
  const { rows } = await client.query('select n, count(*) from pairs group by n order by n');
  await close();
  expect(rows.length).toBeGreaterThanOrEqual(acknowledged);
  expect(rows).toEqual(rows.map((_, index) => ({ n: index + 1, count: 2 })));
  expect(fs.readdirSync(dataDir)).toEqual(['database']);
});

test('a full disk ends the process without acknowledging the write, and loses nothing', async () => {
  const dataDir = scratchFolder();
  const { status, output } = await launch('test/process/fillDisk.ts', [dataDir]).ended;
  expect(status).toBe(1);
  expect(output).toMatch(/^The database stopped.*\n$/);
  const { client, close } = await openEmbedded(dataDir);
  expect((await client.query('select * from things')).rows).toEqual([{ name: 'before' }]);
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
  const { client, close } = await openEmbedded(scratchFolder());
  await client.exec(
    "create table things as select n, repeat('x', 1000) as text from generate_series(1, 5000) n",
  );
  const size = () => first(client, "select pg_relation_size('things')");
  const checkpoint = () => first(client, 'select redo_lsn::text from pg_control_checkpoint()');
  const sizeAtFirst = await size();

  for (let round = 0; round < 5; round++) {
    const before = await checkpoint();
    await client.exec('update things set n = n + 1');
    vi.advanceTimersByTime(UPKEEP_INTERVAL);
    await expect.poll(checkpoint, { timeout: 60_000 }).not.toBe(before);
  }
  expect(await size()).toBeLessThan(2.5 * sizeAtFirst);
  await close();
});

test('PGlite is pinned to a release that reads the stored format', async () => {
  const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  expect(dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
  const { client, close } = await openEmbedded();
  const version = await first(client, 'show server_version_num');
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
