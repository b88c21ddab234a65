import fc from 'fast-check';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useSchool } from '../../../test/support/useSchool';
import { users } from '../../tables/accounts';

const school = await useSchool();
const { db } = school;

test('a nested select comes back nested: plain, prepared and in a transaction', async () => {
  const { id, displayName: name, email } = (await school.parent()).user;
  const select = (from, wanted) =>
    from
      .select({ who: { id: users.id, name: users.displayName }, email: users.email })
      .from(users)
      .where(eq(users.id, wanted));
  const expected = [{ who: { id, name }, email }];

  expect(await select(db, id)).toEqual(expected);
  expect(await select(db, sql.placeholder('id')).prepare('who').execute({ id })).toEqual(expected);
  expect(await db.transaction((tx) => select(tx, id))).toEqual(expected);
});

test('a list of texts comes back as it was given', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a ,{}"\\é\n', 'NULL') });
  await fc.assert(
    fc.asyncProperty(fc.array(text), async (list) => {
      const { rows } = await db.execute(sql`select ${sql.param(list)}::text[] as list`);
      expect(rows).toEqual([{ list }]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
