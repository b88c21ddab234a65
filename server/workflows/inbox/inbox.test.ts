import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../../src/rules/time';
import { bookingRoutes } from '../../../src/types/bookings';
import { childRoutes } from '../../../src/types/children';
import { notificationRoutes as routes } from '../../../src/types/notifications';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();
const START = '2027-03-03T10:00:00.000Z';

async function booked(startAt = START) {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const booking = await school.booking(family, therapist, { startAt });
  return { family, therapist, booking, params: { id: booking.id } };
}

const inbox = async (person) => (await school.call(person, routes.notifications)).items;
const kindsOf = async (person) => (await inbox(person)).map(({ kind }) => kind).reverse();
const unread = async (person) => (await school.call(person, routes.unread)).count;

describe('reminders', () => {
  test('come to both people 24 hours and 15 minutes before, and no sooner', async () => {
    const { family, therapist } = await booked();
    school.clock.set(Date.parse(START) - 24 * HOUR - 1);
    expect(await kindsOf(family)).toEqual([]);
    school.clock.advance(1);
    expect(await kindsOf(family)).toEqual(['reminder_24h']);
    school.clock.set(Date.parse(START) - 15 * MINUTE - 1);
    expect(await unread(family)).toBe(1);
    school.clock.advance(1);
    expect(await kindsOf(family)).toEqual(['reminder_24h', 'reminder_15m']);
    expect(await kindsOf(therapist)).toEqual(['session_booked', 'reminder_24h', 'reminder_15m']);
  });

  test('are skipped if their time had passed at booking', async () => {
    school.clock.set(Date.parse(START) - 20 * HOUR);
    const { family } = await booked();
    await school.runJobs();
    school.clock.set(START);
    expect(await kindsOf(family)).toEqual(['reminder_15m']);
  });

  test.each([
    [
      'cancelling',
      ({ family, params }) => school.call(family, bookingRoutes.cancelBooking, { params }),
    ],
    [
      'deleting the child',
      ({ family }) =>
        school.call(family, childRoutes.deleteChild, { params: { id: family.child.id } }),
    ],
  ])('end with %s, and the therapist is told', async (_, end) => {
    const session = await booked();
    await end(session);
    await school.runJobs();
    school.clock.set(START);
    expect(await kindsOf(session.family)).toEqual([]);
    expect(await kindsOf(session.therapist)).toEqual(['session_booked', 'session_cancelled']);
  });

  test('follow a move, while the news of the booking keeps its time', async () => {
    const { family, therapist, params } = await booked();
    const startAt = '2027-03-05T12:00:00.000Z';
    await school.call(family, bookingRoutes.reschedule, { params, body: { startAt } });
    school.clock.set(startAt);
    expect(await inbox(therapist)).toMatchObject([
      { kind: 'reminder_15m', at: '2027-03-05T11:45:00.000Z', session: { startAt } },
      { kind: 'reminder_24h', at: '2027-03-04T12:00:00.000Z', session: { startAt } },
      { kind: 'session_moved', session: { startAt }, movedFrom: START },
      { kind: 'session_booked', session: { startAt: START } },
    ]);
  });
});

test('a booking, move, cancellation or note that is sent again tells once', async () => {
  const { family, therapist, booking } = await booked();
  const body = { ...booking, id: randomUUID(), startAt: '2027-03-08T10:00:00Z' };
  const params = { id: body.id };
  const move = { params, body: { startAt: '2027-03-09T10:00:00Z' } };
  for (const send of [
    () => school.call(family, bookingRoutes.book, { body: { ...body, childId: family.child.id } }),
    () => school.call(family, bookingRoutes.reschedule, move),
    () => school.call(therapist, bookingRoutes.cancelBooking, { params }),
    () => (school.clock.set(START), school.note(therapist, booking)),
  ]) {
    await send();
    await send();
  }

  const news = async (person) => (await kindsOf(person)).filter((kind) => !/reminder/.test(kind));
  expect(await news(therapist)).toEqual(['session_booked', 'session_booked', 'session_moved']);
  expect(await news(family)).toEqual(['session_cancelled', 'note_posted']);
});

test('a rejected therapist’s families are told, and the therapist’s inbox names nobody', async () => {
  const { family, therapist } = await booked();
  await school.review(therapist, 'rejected', 'Your registration has lapsed.');
  expect(await inbox(family)).toMatchObject([
    { kind: 'session_cancelled', session: { childName: 'Ari' } },
  ]);
  const left = await inbox(therapist);
  expect(left.map(({ kind }) => kind)).toEqual([
    'therapist_rejected',
    'session_cancelled',
    'session_booked',
  ]);
  expect(left.filter(({ session }) => session)).toEqual([]);
});

test('pages hold each entry once, latest first, and refuse a broken cursor', async () => {
  const { family, therapist, booking } = await booked();
  const second = await school.booking(family, therapist);
  const first = await school.call(therapist, routes.notifications, { query: { limit: 1 } });
  const query = { limit: 1, cursor: first.nextCursor };
  expect(first.items).toMatchObject([{ bookingId: second.id }]);
  expect(await school.call(therapist, routes.notifications, { query })).toEqual({
    items: [expect.objectContaining({ bookingId: booking.id })],
  });
  const broken = await school.send(therapist, routes.notifications, { query: { cursor: 'x' } });
  expect(broken.status).toBe(422);
});

test('marking read covers one entry or all before it, and never a later one', async () => {
  const { family, therapist } = await booked();
  school.clock.set(START);
  const [, middle] = await inbox(therapist);
  const params = { id: middle!.id };
  const readOnes = async () => (await inbox(therapist)).map(({ read }) => read);

  await school.call(therapist, routes.markRead, { params, body: {} });
  expect(await readOnes()).toEqual([false, true, false]);
  await school.call(therapist, routes.markRead, { params, body: { andEarlier: true } });
  expect(await readOnes()).toEqual([false, true, true]);
  expect([await unread(therapist), await unread(family)]).toEqual([1, 2]);

  school.clock.advance(61 * MINUTE);
  expect([await unread(therapist), await unread(family)]).toEqual([0, 0]);
});

test('reminders of sessions that have passed do not crowd the news out of a page', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  for (let count = 0; count < 17; count++)
    await school.booking(family, therapist, {
      startAt: `2027-03-${10 + (count % 3)}T${10 + Math.floor(count / 3)}:00:00Z`,
    });
  school.clock.set('2027-03-14T09:00:00Z');

  const { items } = await school.call(therapist, routes.notifications, { query: { limit: 30 } });
  expect(items.map(({ kind }) => kind)).toEqual(Array(17).fill('session_booked'));
  await school.call(therapist, routes.markSeen, {
    body: { ids: items.slice(0, 10).map(({ id }) => id) },
  });
  await school.call(family, routes.markSeen, { body: { ids: items.map(({ id }) => id) } });
  expect(await unread(therapist)).toBe(7);
});
