import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { useSchool } from '../../test/support/useSchool';
import { users } from '../features/accounts/schema';
import { matchesSearch, RARE } from './search';

const school = await useSchool();

const letters = fc.constantFrom(..."abEéÉжЖøΩ評価😀7.%_\\'-(");
const word = fc.string({ unit: letters, minLength: 1, maxLength: 6 });
const names = [
  ...fc.sample(fc.array(word, { minLength: 1, maxLength: 3 }), { seed: 1, numRuns: 300 }),
  ...Array.from({ length: RARE + 50 }, (_, index) => ['Common', `n${index}`]),
].map((words) => words.join(' '));

beforeAll(async () => {
  const rest = { role: 'parent' as const, passwordHash: '', createdAt: '2027-01-01T00:00:00Z' };
  await school.db
    .insert(users)
    .values(names.map((displayName) => ({ ...rest, displayName, email: randomUUID() })));
});

/** Tables this small would be read whole, so the index is insisted on. */
const namesFound = (search: string) =>
  school.db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    const matches = await matchesSearch(tx, search, [[users.displayName, users.id]]);
    const rows = await tx.select().from(users).where(matches);
    return rows.map(({ displayName }) => displayName).sort();
  });

function namesHolding(search: string) {
  const words = search.toLowerCase().split(' ');
  return names.filter((name) => words.every((one) => name.toLowerCase().includes(one))).sort();
}

test('a search finds just the names that hold every word, in any script and case', async () => {
  const partOfName = fc
    .tuple(fc.constantFrom(...names.slice(0, 300)), fc.nat(3), fc.boolean())
    .map(([name, from, shout]) => [...(shout ? name.toUpperCase() : name)].slice(from).join(''));
  await fc.assert(
    fc.asyncProperty(fc.oneof(partOfName, word), async (search) => {
      expect(await namesFound(search)).toEqual(namesHolding(search));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('a word that is too common to list still finds them all', async () => {
  expect(await namesFound('common')).toHaveLength(RARE + 50);
  expect(await namesFound(`n${RARE + 49} common`)).toEqual([`Common n${RARE + 49}`]);
});
