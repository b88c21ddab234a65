import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { healthRoutes } from '../../../src/types/health';
import { scratchFolder } from '../../../test/process/scratch';
import { leaveFree } from '../../../test/support/fullDisk';
import { schoolOn } from '../../../test/support/school';
import { useSchool } from '../../../test/support/useSchool';
import { MEGABYTE } from '../../platform/disk';
import { createStorage } from '../../providers/storage/createStorage';
import { readSettings } from '../../settings';

const { db } = await useSchool();

// The store itself is never asked.
const { s3 } = readSettings({
  S3_ENDPOINT: 'https://s3.invalid',
  S3_BUCKET: 'school-files',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
});

const PATIENTLY = { timeout: 60_000 };

function healthOf(options) {
  const school = schoolOn(db, options);
  onTestFinished(school.close);
  return async () => (await school.send(null, healthRoutes.health)).status;
}

beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test.each([
  ['database', {}],
  ['files', {}],
  ['spool', { s3 }],
])('it is 503 while the disk of %s/ is full, and then 200 again', async (name, settings) => {
  const dataDir = scratchFolder();
  mkdirSync(join(dataDir, name));
  const health = healthOf({ settings: { ...settings, dataDir } });
  expect(await health()).toBe(200);

  const makeRoom = leaveFree(join(dataDir, name), MEGABYTE);
  await expect.poll(health, PATIENTLY).toBe(503);
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('ENOSPC'));
  makeRoom();
  await expect.poll(health, PATIENTLY).toBe(200);
  expect(readdirSync(join(dataDir, name))).toEqual([]);
});

test('it is 503 while a disk with room refuses a write', async () => {
  const dataDir = scratchFolder();
  // Unlike a folder's permissions, this stops root too.
  const obstacle = join(dataDir, 'files', 'probe.part');
  mkdirSync(obstacle, { recursive: true });
  const health = healthOf({ settings: { dataDir } });
  expect(await health()).toBe(503);
  rmSync(obstacle, { recursive: true });
  await expect.poll(health, PATIENTLY).toBe(200);
});

test('many requests share one look at the disk', async () => {
  const storage = createStorage({});
  const checkDisk = vi.spyOn(storage, 'checkDisk');
  const health = healthOf({ providers: { storage } });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  await Promise.all(Array.from({ length: 20 }, health));
  expect(await health()).toBe(200);
  expect(checkDisk).toHaveBeenCalledOnce();
});
