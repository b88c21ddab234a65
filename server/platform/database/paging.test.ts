import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { useSchool } from '../../../test/support/useSchool';
import { bookingRoutes } from '../../../src/types/bookings';
import { users } from '../../tables/accounts';
import { readPage } from './paging';

const school = await useSchool();
const ID = '00000000-0000-4000-8000-000000000000';

const named = (role, descending = false) => ({
  from: school.db.select().from(users),
  where: eq(users.role, role),
  by: { displayName: users.displayName, id: users.id },
  descending,
});
const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

beforeAll(async () => {
  for (const displayName of ['bea', 'Ann', 'Cy', 'Ann']) await school.parent({ displayName });
  for (const displayName of ['Dee', 'eve']) await school.therapist({ displayName });
});

test.each([1, 2, 4, 6, 7])(
  'pages of %i run through several lists, each in its order',
  async (limit) => {
    const pages = [];
    let cursor;
    do {
      const page = await readPage({ cursor, limit }, named('therapist', true), named('parent'));
      pages.push(page.items.map(({ displayName }) => displayName));
      cursor = page.nextCursor;
    } while (cursor);

    expect(pages.flat()).toEqual(['eve', 'Dee', 'Ann', 'Ann', 'bea', 'Cy']);
    expect(pages).toHaveLength(Math.ceil(6 / limit));
  },
);

test.each([
  ['that is not JSON', 'nonsense'],
  ['of a list that is not there', cursorOf([1, ['Ann', ID]])],
  ['with too few values', cursorOf([0, ['Ann']])],
  ['with a value that the database refuses', cursorOf([0, ['A\0', ID]])],
  ['with no id', cursorOf([0, ['Ann', 'Ann']])],
])('a cursor %s is refused', async (_, cursor) => {
  await expect(readPage({ cursor }, named('parent'))).rejects.toMatchObject({
    code: 'invalid',
    fields: { cursor: expect.any(String) },
  });
});

test('Upcoming is paged like any list when it does not fit on one page', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const ids = [];
  for (const day of [2, 3, 4]) {
    const startAt = `2027-03-0${day}T10:00:00Z`;
    ids.push((await school.booking(family, therapist, { startAt })).id);
  }
  const read = (query) =>
    school.call(family, bookingRoutes.bookings, { query: { view: 'current', ...query } });

  const first = await read({ limit: 2 });
  const rest = await read({ limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
  expect(await read({ limit: 3 })).toEqual({ items: [...first.items, ...rest.items] });
});
