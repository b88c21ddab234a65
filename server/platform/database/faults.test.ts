import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bookingRoutes } from '../../../src/types/bookings';
import { healthRoutes } from '../../../src/types/health';
import { scratchFolder } from '../../../test/process/scratch';
import { schoolOn } from '../../../test/support/school';
import { useSchool } from '../../../test/support/useSchool';
import { openDatabase } from './openDatabase';

const school = await useSchool();

const UNAVAILABLE = /503.*"unavailable"/;

const sessionsOf = async (at, family) => (await at.call(family, bookingRoutes.bookings)).items;
const openFiles = () => fs.readdirSync('/dev/fd').length;

function quietLog() {
  onTestFinished(() => void vi.restoreAllMocks());
  return vi.spyOn(console, 'error').mockImplementation(() => {});
}

test('a table that cannot grow gives 503, saves half of nothing, and needs no restart', async () => {
  quietLog();
  const [family, therapist] = [await school.family(), await school.therapist()];
  // A booking's notifications are the last thing that its transaction writes.
  await school.db.execute(sql`
    create function full_disk() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create trigger full_disk before insert on notifications execute function full_disk()`);
  await expect(school.booking(family, therapist)).rejects.toThrow(UNAVAILABLE);
  expect(await sessionsOf(school, family)).toEqual([]);

  await school.db.execute(sql`drop function full_disk cascade`);
  const booking = await school.booking(family, therapist);
  expect(await sessionsOf(school, family)).toEqual([booking]);
});

test('a transaction whose error was swallowed is not reported as saved', async () => {
  const work = school.db.transaction((tx) => tx.execute(sql`select 1 / 0`).catch(() => {}));
  await expect(work).rejects.toHaveProperty('cause.message', expect.stringMatching(/nothing was/));
});

test('a transaction cannot be used after its end', async () => {
  const ended = await school.db.transaction(async (tx) => tx);
  await expect(ended.execute(sql`select 1`)).rejects.toHaveProperty(
    'cause.message',
    'The transaction has ended.',
  );
});

test('the embedded database gives 503 while its disk is full, and then starts again', async () => {
  const log = quietLog();
  const { db, close } = await openDatabase({ dataDir: scratchFolder() });
  const onDisk = schoolOn(db);
  const [family, therapist] = [await onDisk.family(), await onDisk.therapist()];
  const before = await onDisk.booking(family, therapist);
  const health = async () => (await onDisk.send(null, healthRoutes.health)).status;
  const filesBefore = openFiles();

  const write = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  await expect(onDisk.booking(family, therapist)).rejects.toThrow(UNAVAILABLE);
  expect([await health(), await health()]).toEqual([503, 503]);
  expect(openFiles()).toBeLessThan(filesBefore);
  write.mockRestore();

  await expect.poll(health, { timeout: 60_000 }).toBe(200);
  expect(await sessionsOf(onDisk, family)).toEqual([before]);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  const after = await onDisk.booking(family, therapist);
  expect(fsync).toHaveBeenCalled();
  expect(await sessionsOf(onDisk, family)).toEqual([before, after]);
  expect(log.mock.calls.join()).toMatch(/disk is full[^]*running again/);
  await onDisk.close();
  await close();
});
