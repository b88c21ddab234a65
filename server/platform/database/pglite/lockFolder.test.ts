import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../../test/process/scratch';
import { lockFolder } from './lockFolder';

test("holds a folder whose path is too long for a socket's address, until released", async () => {
  const folder = join(scratchFolder(), 'school '.repeat(30));
  mkdirSync(folder);
  const release = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow('Another process');
  await release();
  const releaseAgain = await lockFolder(folder);
  await releaseAgain();
  expect(readdirSync(folder)).toEqual([]);
});

test('of several that start together, no two hold the folder', async () => {
  const folder = scratchFolder();
  const results = await Promise.allSettled(Array.from({ length: 8 }, () => lockFolder(folder)));
  const winners = results.filter(({ status }) => status === 'fulfilled');
  expect(winners.length).toBeLessThan(2);
  await winners[0]?.value();
  expect(readdirSync(folder)).toEqual([]);
});
