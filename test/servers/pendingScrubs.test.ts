import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useSchool } from '../support/useSchool';

const school = await useSchool();

test('on PostgreSQL, deletions do not wait for each other, and their requests do not pile up', async () => {
  const [first, second, ...rest] = await Promise.all([1, 2, 3, 4].map(() => school.family()));
  const remove = (db, { user }) => db.execute(sql`delete from users where id = ${user.id}`);
  await school.db.transaction(async (tx) => {
    await remove(tx, first);
    await remove(school.db, second);
  });
  for (const family of rest) await remove(school.db, family);
  expect((await school.db.execute(sql`select from pending_scrubs`)).rowCount).toBe(2);
});
