import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../../test/process/scratch';
import { openDatabase } from './openDatabase';

test('a database that a later release has upgraded is refused', async () => {
  const dataDir = scratchFolder();
  const { db, close } = await openDatabase({ dataDir });
  await db.execute(sql`
    insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`);
  await close();
  await expect(openDatabase({ dataDir })).rejects.toThrow('A later release');
});
