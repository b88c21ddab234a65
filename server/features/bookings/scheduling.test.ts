import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../../src/rules/time';
import { availabilityRoutes } from '../../../src/types/availability';
import { bookingRoutes as routes } from '../../../src/types/bookings';
import { callRoutes } from '../../../src/types/calls';
import { childRoutes } from '../../../src/types/children';
import { notificationRoutes } from '../../../src/types/notifications';
import { timeOffRoutes } from '../../../src/types/timeOff';
import { everyDay } from '../../../test/support/builders';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();

const at = (time, day = 4) => `2027-03-0${day}T${time}:00.000Z`;
const byId = ({ id }) => ({ params: { id } });
const read = (as, session) => school.call(as, routes.booking, byId(session));
const move = (as, session, startAt) =>
  school.send(as, routes.reschedule, { ...byId(session), body: { startAt } });
const saveHours = (as, blocks) =>
  school.call(as, availabilityRoutes.saveAvailability, { body: { blocks } });

async function starts(as, therapist, query = {}) {
  const { items } = await school.call(as, availabilityRoutes.slots, {
    ...byId(therapist.user),
    query,
  });
  return items.map((slot) => slot.startAt);
}

async function told(person, kind) {
  const { items } = await school.call(person, notificationRoutes.notifications, { query: {} });
  return items.filter((item) => item.kind === kind).length;
}

async function booked(startAt = at('10:00'), options = {}) {
  const [family, therapist] = [await school.family(), await school.therapist(options)];
  return { family, therapist, session: await school.booking(family, therapist, { startAt }) };
}

describe('rescheduling', () => {
  test('10:00 to 11:00 can move to 10:30, which only its own slot list offers', async () => {
    const { family, therapist, session } = await booked();
    await saveHours(therapist, everyDay(9.5, 17));
    expect(await starts(family, therapist)).not.toContain(at('10:30'));
    expect(await starts(family, therapist, { moving: session.id })).toContain(at('10:30'));

    const { body } = await move(family, session, at('10:30'));
    expect(body).toEqual({ ...session, startAt: at('10:30'), endAt: at('11:30'), revision: 2 });
    expect(await read(therapist, session)).toEqual(body);
  });

  test("another family's time gets 409 and changes nothing", async () => {
    const { family, therapist, session } = await booked();
    const other = await school.family();
    await school.booking(other, therapist, { startAt: at('12:00') });
    expect(await move(family, session, at('12:00'))).toMatchObject({
      status: 409,
      body: { message: 'That time was just taken' },
    });
    expect(await read(family, session)).toEqual(session);
    expect(await told(therapist, 'session_moved')).toBe(0);

    const prying = { ...byId(therapist.user), query: { moving: session.id } };
    expect((await school.send(other, availabilityRoutes.slots, prying)).status).toBe(404);
  });

  test('of two moves to one time, one wins', async () => {
    const { family, therapist, session } = await booked();
    const other = await school.family();
    const second = await school.booking(other, therapist, { startAt: at('12:00') });
    const replies = await Promise.all([
      move(family, session, at('14:00')),
      move(other, second, at('14:00')),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('the time must be on offer and the child free', async () => {
    const { family, therapist, session } = await booked();
    await school.booking(family, await school.therapist(), { startAt: at('12:00') });
    expect((await move(family, session, at('20:00'))).body.code).toBe('slot_not_offered');
    expect((await move(family, session, at('12:00', 1))).body.code).toBe('slot_not_offered');
    expect((await move(therapist, session, at('12:00'))).body).toMatchObject({
      code: 'child_busy',
      message: expect.stringContaining('This child'),
    });
  });

  test('a resend is harmless, also when the new time is under 24 hours away', async () => {
    const { family, therapist, session } = await booked();
    school.clock.advance(4 * HOUR);
    const first = await move(therapist, session, at('09:00', 2));
    expect(first.status).toBe(200);
    expect(await move(therapist, session, '2027-03-02T10:00:00+01:00')).toEqual(first);
    expect(await told(family, 'session_moved')).toBe(1);
    expect(await starts(family, therapist)).toContain(session.startAt);
  });

  test('an account can ask for 60 moves in an hour', async () => {
    const { family, session } = await booked();
    for (let n = 0; n < 60; n++)
      expect((await move(family, session, at('11:00'))).status).toBe(200);
    expect((await move(family, session, at('12:00'))).status).toBe(429);
  });

  test('neither side can move it under 24 hours before, or once it is cancelled', async () => {
    const { family, therapist, session } = await booked();
    school.clock.set(Date.parse(session.startAt) - DAY + 1);
    for (const side of [family, therapist]) {
      expect((await move(side, session, at('10:00', 8))).body.message).toContain('24 hours');
    }
    await school.call(therapist, routes.cancelBooking, byId(session));
    expect((await move(therapist, session, session.startAt)).body.message).toContain('cancelled');
  });
});

test('deleting a child and rejecting a therapist each tell the other side', async () => {
  const { family, therapist } = await booked();
  const other = await school.family();
  await school.booking(other, therapist);
  await school.call(family, childRoutes.deleteChild, byId(family.child));
  expect(await told(therapist, 'session_cancelled')).toBe(1);
  await school.review(therapist, 'rejected', 'Has left.');
  expect(await told(other, 'session_cancelled')).toBe(1);
  expect(await told(family, 'session_cancelled')).toBe(0);
});

describe('a session that nobody joins', () => {
  async function missed() {
    const people = await booked();
    school.clock.set(at('10:15'));
    return people;
  }

  test('is no_show in every reply from 15 minutes after the start', async () => {
    const { family, therapist, session } = await missed();
    const statuses = async () => [
      (await read(family, session)).status,
      (await school.call(family, routes.bookings, { query: { view: 'past' } })).items[0].status,
      (await school.call(therapist, routes.clients)).items[0].session.status,
    ];
    expect(await statuses()).toEqual(['no_show', 'no_show', 'no_show']);
    school.clock.advance(-1);
    expect(await statuses()).toEqual(['booked', 'booked', 'booked']);
  });

  test('starts on a late join, which is recorded', async () => {
    const { family, therapist, session } = await missed();
    await school.call(family, callRoutes.join, byId(session));
    school.clock.advance(DAY);
    expect(await read(therapist, session)).toMatchObject({
      status: 'in_call',
      parentJoined: true,
      therapistJoined: false,
    });
  });

  test('is completed by a note, or cancelled by the therapist alone', async () => {
    const held = await missed();
    await school.note(held.therapist, held.session);
    expect((await read(held.family, held.session)).status).toBe('completed');

    school.clock.advance(-2 * DAY);
    const { family, therapist, session } = await missed();
    expect((await school.send(family, routes.cancelBooking, byId(session))).status).toBe(422);
    const cancelled = await school.call(therapist, routes.cancelBooking, byId(session));
    expect(cancelled.status).toBe('cancelled');
  });
});

test('a note is due from the end until it is written, for 90 days at most', async () => {
  const { family, therapist, session } = await booked();
  const later = await school.booking(family, therapist, { startAt: at('10:00', 5) });
  const due = async () =>
    (await school.call(therapist, routes.bookings, { query: { view: 'note_due' } })).items.map(
      ({ id }) => id,
    );
  school.clock.set(Date.parse(session.endAt) - MINUTE);
  expect(await due()).toEqual([]);
  school.clock.set(later.endAt);
  expect(await due()).toEqual([session.id, later.id]);

  school.clock.set(Date.parse(session.endAt) + 90 * DAY);
  expect(await due()).toEqual([later.id]);
  expect((await school.call(therapist, routes.clients)).items).toMatchObject([
    { notesDue: 1, session: { id: later.id } },
  ]);
  await school.note(therapist, later);
  expect(await due()).toEqual([]);
});

describe('time off', () => {
  const takeOff = (as, firstDay, lastDay = firstDay, id = randomUUID()) =>
    school.send(as, timeOffRoutes.addTimeOff, { body: { id, firstDay, lastDay } });

  test("closes the therapist's own days to slots, bookings and moves until removed", async () => {
    const blocks = everyDay(0, 24, 'Pacific/Auckland');
    const { family, therapist, session } = await booked(at('10:00', 8), { blocks });
    const before = await starts(family, therapist);
    const { body: period } = await takeOff(therapist, '2027-03-04', '2027-03-05');

    const open = await starts(family, therapist);
    const closed = before.filter((start) => !open.includes(start));
    expect([closed[0], closed.at(-1), closed.length]).toEqual([at('11:00', 3), at('10:00', 5), 48]);
    expect((await move(family, session, closed[0])).body.code).toBe('slot_not_offered');
    await expect(school.booking(family, therapist, { startAt: closed[0] })).rejects.toThrow();

    await school.call(therapist, timeOffRoutes.removeTimeOff, byId(period));
    expect(await starts(family, therapist)).toEqual(before);
  });

  test('lists the sessions inside, and cancels only those, only when asked', async () => {
    const { family, therapist, session } = await booked();
    const outside = await school.booking(family, therapist, { startAt: at('10:00', 5) });
    const { body: period } = await takeOff(therapist, '2027-03-04');
    expect(period.bookings).toEqual([session]);
    expect((await read(family, session)).status).toBe('booked');

    await school.call(therapist, timeOffRoutes.cancelForTimeOff, byId(period));
    await school.call(therapist, timeOffRoutes.cancelForTimeOff, byId(period));
    expect((await read(family, session)).status).toBe('cancelled');
    expect((await read(family, outside)).status).toBe('booked');
    expect(await told(family, 'session_cancelled')).toBe(1);
  });

  test('is added once however often it is sent, and leaves the list when it ends', async () => {
    const therapist = await school.therapist();
    const first = await takeOff(therapist, '2027-03-01');
    const { id } = first.body;
    expect(await takeOff(therapist, '2027-03-01', '2027-03-01', id)).toEqual(first);
    expect((await takeOff(therapist, '2027-03-09', '2027-03-09', id)).status).toBe(409);
    expect((await school.call(therapist, timeOffRoutes.myTimeOff)).items).toEqual([first.body]);
    school.clock.advance(DAY);
    expect((await school.call(therapist, timeOffRoutes.myTimeOff)).items).toEqual([]);
  });

  test('says what is wrong with the days', async () => {
    const therapist = await school.therapist();
    await takeOff(therapist, '2027-03-10', '2027-03-12');
    for (const [firstDay, lastDay, reason] of [
      ['2027-03-05', '2027-03-04', 'before the first'],
      ['2027-02-28', '2027-03-04', 'today or later'],
      ['2027-04-01', '9999-12-31', 'two years'],
      ['2027-03-12', '2027-03-14', 'already time off'],
      ['2027-04-31', '2027-05-01', 'real date'],
    ]) {
      expect(await takeOff(therapist, firstDay, lastDay)).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining(reason) },
      });
    }
    await saveHours(therapist, []);
    expect((await takeOff(therapist, '2027-04-01')).body.message).toContain('weekly hours');
  });
});
