import { sql } from 'drizzle-orm';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createSetupLink } from '../../server/features/accounts/links';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { folderStorage } from '../../server/providers/storage/folderStorage';
import { everythingStored } from '../support/everythingStored';
import { scratchFolder } from '../process/scratch';

/** An install that was started once, and lasts for one test. */
export async function newInstall(databaseUrl?: string) {
  const { db, close } = await openDatabase({ databaseUrl });
  onTestFinished(close);
  await createSetupLink(db, 0);
  const folder = join(scratchFolder(), 'files');
  return { db, folder, storage: folderStorage(folder) };
}

/** Every row, file, counter, constraint and index. */
export async function contentsOf({ db, folder, storage }): Promise<string[]> {
  await storage.list();
  const { rows } = await db.execute(sql`
    select sequencename || ' ' || last_value as line from pg_sequences
      where schemaname = 'public' and last_value is not null
    union all select conname from pg_constraint
      where connamespace = 'public'::regnamespace and contype <> 'n' and convalidated
    union all select indexname from pg_indexes where schemaname = 'public'`);
  return [...(await everythingStored(db, folder)), ...rows.map(({ line }) => line)].sort();
}
