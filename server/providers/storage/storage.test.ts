import { readdir, utimes, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { HOUR } from '../../../src/rules/time';
import { scratchFolder } from '../../../test/process/scratch';
import { processorsOf } from '../../features/school/processorsOf';
import { readSettings } from '../../settings';
import { folderStorage } from './folderStorage';

const env = {
  S3_ENDPOINT: 'https://s3.example.org:9000/',
  S3_BUCKET: 'school-files',
  S3_ACCESS_KEY_ID: 'school',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('a store is used, and named to families, only when it is set up', () => {
  expect(readSettings({}).s3).toBeUndefined();
  expect(readSettings(env).s3).toMatchObject({ endpoint: 'https://s3.example.org:9000' });
  expect(processorsOf(readSettings(env))).toEqual([{ kind: 'storage', host: 's3.example.org' }]);
});

test.each(Object.keys(env))('a set without %s is refused by name', (name) => {
  expect(() => readSettings({ ...env, [name]: '' })).toThrow(`${name} must be set`);
});

test.each([
  ['S3_ENDPOINT', 'https://s3.example.org/school-files'],
  ['S3_ENDPOINT', 's3.example.org'],
  ['S3_BUCKET', 'school/files'],
  ['S3_REGION', 'eu west'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...env, [name]: value })).toThrow(`${name} must be`);
});

test('only uploads that were left long ago count as abandoned', async () => {
  const folder = scratchFolder();
  const storage = folderStorage(folder);
  await storage.put('kept', Buffer.from('whole'));
  for (const key of ['left', 'running']) await writeFile(await storage.spoolPath(key), 'half');
  for (const name of ['kept', 'left.part']) await utimes(`${folder}/${name}`, 0, 0);
  await storage.removeAbandoned(HOUR);
  expect((await readdir(folder)).sort()).toEqual(['kept', 'running.part']);
});
