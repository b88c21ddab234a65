import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../src/types/accounts';
import { availabilityRoutes } from '../../../src/types/availability';
import { MAX_COMING_BOOKINGS, bookingRoutes as routes } from '../../../src/types/bookings';
import { therapistRoutes } from '../../../src/types/therapists';
import { everyDay, sampleProfile } from '../../../test/support/builders';
import { PASSWORD } from '../../../test/support/school';
import { useSchool } from '../../../test/support/useSchool';
import { therapistProfiles } from '../../tables/therapists';
import { bookings } from '../../tables/bookings';

const school = await useSchool();

const at = (time) => `2027-03-03T${time}:00.000Z`;
const book = (family, therapist, startAt, changes = {}) =>
  school.send(family, routes.book, {
    body: {
      id: randomUUID(),
      childId: family.child.id,
      therapistId: therapist.user.id,
      therapyType: 'speech',
      startAt,
      ...changes,
    },
  });
const listOf = async (as) => (await school.call(as, routes.bookings)).items;

test('50 parents confirm one slot: one booking, and 49 are told it was just taken', async () => {
  const therapist = await school.therapist();
  const families = await Promise.all(Array.from({ length: 50 }, () => school.family()));
  const replies = await Promise.all(families.map((family) => book(family, therapist, at('10:00'))));

  const won = replies.filter(({ status }) => status === 201).map(({ body }) => body);
  expect(won).toHaveLength(1);
  expect(replies.filter(({ status }) => status !== 201)).toEqual(
    Array(49).fill({
      status: 409,
      body: { code: 'slot_taken', message: 'That time was just taken' },
    }),
  );
  expect(await listOf(therapist)).toEqual(won);
});

test('a booking sent again, even at the same moment, is the same booking', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const id = randomUUID();
  const send = () => book(family, therapist, '2027-03-03T15:30:00+05:30', { id });
  const [first, second] = await Promise.all([send(), send()]);
  expect(first).toMatchObject({
    status: 201,
    body: { id, status: 'booked', startAt: at('10:00'), endAt: at('11:00') },
  });
  expect(second).toEqual(first);
  school.clock.set(at('09:00'));
  expect(await send()).toEqual(first);
  expect(await listOf(family)).toHaveLength(1);
});

test('an id in use gives nothing away, and books nothing else', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const { id } = (await book(family, therapist, at('10:00'))).body;
  const stranger = { ...(await school.parent()), child: family.child };
  expect((await book(stranger, therapist, at('10:00'), { id })).body.code).toBe('conflict');
  expect((await book(family, therapist, at('11:00'), { id })).body.code).toBe('conflict');
});

test('ranges are compared, not starts, after the session length changes', async () => {
  const therapist = await school.therapist({ blocks: everyDay(10) });
  await book(await school.family(), therapist, at('10:00'));
  await school.call(therapist, therapistRoutes.saveProfile, {
    body: { ...sampleProfile, sessionMinutes: 45 },
  });
  const family = await school.family();
  expect((await book(family, therapist, at('10:45'))).status).toBe(409);
  expect((await book(family, therapist, at('11:30'))).body.endAt).toBe(at('12:15'));
});

test('a child cannot be in two sessions at once, but siblings can', async () => {
  const family = await school.family();
  const other = await school.therapist({ profile: { sessionMinutes: 30 } });
  await book(family, await school.therapist(), at('10:00'));
  expect(await book(family, other, at('10:30'))).toMatchObject({
    status: 422,
    body: { code: 'child_busy' },
  });
  expect((await book(family, other, at('11:00'))).status).toBe(201);
  expect(
    (await book({ ...family, child: await school.child(family) }, other, at('10:30'))).status,
  ).toBe(201);
});

test.each([
  ['between slots', at('10:07')],
  ['outside the hours', at('18:00')],
  ['under 12 hours away', '2027-03-01T16:00:00Z'],
  ['beyond 14 days', '2027-03-15T09:00:00Z'],
  ['in the year 0', '0000-01-01T09:00:00Z'],
])('a time %s is not on offer', async (_, startAt) => {
  const reply = await book(await school.family(), await school.therapist(), startAt);
  expect(reply).toMatchObject({ status: 422, body: { code: 'slot_not_offered' } });
});

test('the therapy must be one that the therapist offers', async () => {
  const family = await school.family();
  const reply = await book(family, await school.therapist(), at('10:00'), { therapyType: 'play' });
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, ['therapyType']]);
});

test("one child cannot fill a therapist's diary", async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  for (let count = 0; count < MAX_COMING_BOOKINGS; count++) await school.booking(family, therapist);
  await expect(school.booking(family, therapist)).rejects.toThrow(
    `up to ${MAX_COMING_BOOKINGS} sessions`,
  );
});

test('the database itself refuses an overlap for a therapist or a child', async () => {
  const { body } = await book(await school.family(), await school.therapist(), at('10:00'));
  const insert = (changes) =>
    school.db
      .insert(bookings)
      .values({ ...body, id: randomUUID(), startAt: at('10:59'), endAt: at('12:00'), ...changes });
  const refusedBy = (constraint) => ({ cause: { code: '23P01', constraint } });

  await expect(insert({ childId: null })).rejects.toMatchObject(
    refusedBy('bookings_therapist_no_overlap'),
  );
  const therapistId = (await school.therapist()).user.id;
  await expect(insert({ therapistId })).rejects.toMatchObject(
    refusedBy('bookings_child_no_overlap'),
  );
});

test('a therapist who has saved no profile cannot be approved, or booked if they once were', async () => {
  const account = {
    email: 'blank@example.com',
    password: PASSWORD,
    displayName: 'Kim',
    role: 'therapist',
  };
  const therapist = await school.call(null, accountRoutes.register, { body: account });
  await school.call(therapist, availabilityRoutes.saveAvailability, {
    body: { blocks: everyDay() },
  });
  await expect(school.review(therapist, 'approved')).rejects.toThrow(
    /422.*not filled in a profile/,
  );

  await school.db
    .update(therapistProfiles)
    .set({ status: 'approved' })
    .where(eq(therapistProfiles.userId, therapist.user.id));
  const family = await school.family();
  await expect(school.booking(family, therapist)).rejects.toThrow(/404/);
  expect(JSON.stringify(await school.call(family, therapistRoutes.findTherapists))).not.toContain(
    therapist.user.id,
  );
});
