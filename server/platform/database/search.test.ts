import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { holdsWords } from '../../../src/rules/search';
import { deletionRoutes } from '../../../src/types/deletion';
import { staffRoutes } from '../../../src/types/staff';
import { therapistRoutes } from '../../../src/types/therapists';
import { ticketRoutes } from '../../../src/types/tickets';
import { useSchool } from '../../../test/support/useSchool';
import { users } from '../../tables/accounts';
import { matchesSearch } from './search';

const school = await useSchool();

const letters = fc.constantFrom(..."abEéÉжЖøΩ評価😀’ł한ئ7.%_\\'-(");
const word = fc.string({ unit: letters, minLength: 1, maxLength: 6 });
const names = [
  ...fc.sample(fc.array(word, { minLength: 1, maxLength: 3 }), { seed: 1, numRuns: 300 }),
  ...Array.from({ length: 250 }, (_, index) => ['Common', `n${index}`]),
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
    const matches = matchesSearch(search, [users.displayName]);
    const rows = await tx.select().from(users).where(matches);
    return rows.map(({ displayName }) => displayName).sort();
  });

function namesHolding(search: string) {
  return names.filter((name) => holdsWords(name, search)).sort();
}

test('the database finds just the names that the app would, in any script and case', async () => {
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

test('a word that many hold finds them all, and a second word narrows them', async () => {
  expect(await namesFound('common')).toHaveLength(250);
  expect(await namesFound('n249 common')).toEqual(['Common n249']);
});

describe('names as staff type them', async () => {
  const searches = [
    ['Jose', 'José'],
    ['nunez', 'José'],
    ['Jose\u0301', 'José'],
    ["D'Arcy", 'Zoë'],
    ['\u200ezoe d’arcy', 'Zoë'],
  ];
  let admin;
  beforeAll(async () => {
    admin = await school.admin();
    for (const displayName of ['José Núñez', 'Zoë D’Arcy']) {
      const family = await school.family({ displayName });
      await school.booking(family, await school.therapist({ displayName }));
      await school.call(family, ticketRoutes.createTicket, {
        body: { id: randomUUID(), subject: 'Help', body: 'Please' },
      });
      await school.call(await school.parent({ displayName }), deletionRoutes.requestDeletion);
    }
  });

  test.each(searches)('%s is found in every list', async (search, name) => {
    const other = name === 'José' ? 'Zoë' : 'José';
    for (const route of [
      staffRoutes.accounts,
      staffRoutes.comingSessions,
      therapistRoutes.allTherapists,
      ticketRoutes.ticketQueue,
      deletionRoutes.deletions,
    ]) {
      const found = JSON.stringify(await school.call(admin, route, { query: { search } }));
      expect([route.path, found.includes(name), found.includes(other)]).toEqual([
        route.path,
        true,
        false,
      ]);
    }
  });
});
