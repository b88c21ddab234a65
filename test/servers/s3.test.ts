import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { blobs } from '../../server/tables/blobs';
import { Bucket } from '../../server/providers/storage/Bucket';
import { createStorage } from '../../server/providers/storage/createStorage';
import { MEGABYTE } from '../../src/rules/files';
import { SECOND } from '../../src/rules/time';
import { fileRoutes } from '../../src/types/files';
import { startFaultyProxy } from '../support/faultyProxy';
import * as sample from '../support/sampleFiles';
import { useSchool } from '../support/useSchool';
import { newBucket } from './newBucket';

const s3 = await newBucket();
const network = await startFaultyProxy(s3.endpoint);
const dataDir = await mkdtemp(join(tmpdir(), 'okt-s3-test-'));
const school = await useSchool({ settings: { dataDir, s3: { ...s3, endpoint: network.url } } });
const log = vi.spyOn(console, 'error').mockImplementation(() => {});

afterEach(() => network.mend());
afterAll(() => Promise.all([network.close(), rm(dataDir, { recursive: true })]));

function open(settings) {
  const storage = createStorage({ s3: settings });
  onTestFinished(storage.close);
  return storage;
}

const upload = (family, fileId = randomUUID()) =>
  school.send(family, fileRoutes.uploadFile, {
    params: { id: family.child.id, fileId },
    query: { name: 'Report.pdf' },
    body: sample.pdf(),
  });
const download = (family, { url }) => school.send(family, { method: 'GET', path: url.slice(4) });
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

test('a large file comes back whole and by ranges, until it is removed', async () => {
  const storage = open(await newBucket());
  const bytes = randomBytes(30 * MEGABYTE);
  await writeFile(await storage.spoolPath('video'), bytes);
  await storage.putSpooled('video');
  expect((await buffer(await storage.get('video'))).equals(bytes)).toBe(true);
  const range = { start: 8 * MEGABYTE - 5, end: 8 * MEGABYTE + 4 };
  expect(await buffer(await storage.get('video', range))).toEqual(
    bytes.subarray(range.start, range.end + 1),
  );
  expect(await storage.list()).toEqual(['video']);
  await storage.remove(['video', 'never-stored']);
  expect([await storage.get('video'), await storage.list()]).toEqual([null, []]);
});

test.each([
  ['offline', 'offline'],
  ['answering 503', 'unavailable'],
  ['losing its replies', 'lostReply'],
])('while the store is %s nothing is half saved, and then all works', async (_, fault) => {
  const [family, store, id] = [await school.family(), open(s3), randomUUID()];
  const { body: kept } = await upload(family);
  const before = await store.list();

  network.fail(fault);
  expect(await upload(family, id)).toMatchObject(UNAVAILABLE);
  expect(await download(family, kept)).toMatchObject(UNAVAILABLE);
  const listed = await school.call(family, fileRoutes.files, { params: { id: family.child.id } });
  expect(listed.items).toEqual([kept]);
  expect(await readdir(join(dataDir, 'spool'))).toEqual([]);

  network.mend();
  await school.runJobs();
  expect(await store.list()).toEqual(before);
  expect(await school.db.$count(blobs)).toBe(before.length);
  const { body: resent } = await upload(family, id);
  expect(await download(family, resent)).toEqual({ status: 200, body: sample.pdf() });
});

test('a file deleted during an outage is closed at once, and its bytes go afterwards', async () => {
  const [family, store] = [await school.family(), open(s3)];
  const before = await store.list();
  const { body: file } = await upload(family);
  network.fail('offline');
  await school.call(family, fileRoutes.deleteFile, { params: { id: file.id } });
  expect((await download(family, file)).status).toBe(404);
  network.mend();
  await school.runJobs();
  expect(await store.list()).toEqual(before);
});

test('a download is streamed, and its reader may pause for longer than the store may', async () => {
  const [settings, bytes] = [await newBucket(), randomBytes(30 * MEGABYTE)];
  await open(settings).put('video', bytes);
  const body = await new Bucket(settings, 5 * SECOND).get('video');
  await once(body, 'readable');
  expect(body.readableLength).toBeLessThan(MEGABYTE);
  await setTimeout(6 * SECOND);
  expect((await buffer(body)).equals(bytes)).toBe(true);
});

test('a store that never answers is given up on', async () => {
  const bucket = new Bucket({ ...s3, endpoint: network.url }, 50);
  onTestFinished(() => bucket.client.destroy());
  network.fail('silence');
  await expect(bucket.get('any')).rejects.toHaveProperty('name', 'TimeoutError');
  await expect(bucket.remove('any')).rejects.toHaveProperty('name', 'TimeoutError');
});

test.each([
  ['SignatureDoesNotMatch', { secretAccessKey: 'mistaken' }],
  ['NoSuchBucket', { bucket: 'missing' }],
])('%s is an outage with a logged reason, not a missing file', async (reason, mistake) => {
  await expect(open({ ...s3, ...mistake }).get('any')).rejects.toHaveProperty('status', 503);
  expect(log.mock.lastCall[0]).toContain(reason);
  expect(log.mock.calls.join()).not.toContain(s3.secretAccessKey);
});
