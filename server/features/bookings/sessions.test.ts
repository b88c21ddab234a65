import { describe, expect, test } from 'vitest';
import { HOUR } from '../../../src/rules/time';
import { bookingRoutes as routes } from '../../../src/types/bookings';
import { useSchool } from '../../../test/support/useSchool';
import { walkPages } from '../../../test/support/walkPages';

const school = await useSchool();

const cancel = (as, { id }) => school.send(as, routes.cancelBooking, { params: { id } });

async function sessionsOn(...days) {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const sessions = [];
  for (const day of days) {
    sessions.push(
      await school.booking(family, therapist, { startAt: `2027-03-0${day}T09:00:00Z` }),
    );
  }
  return { family, therapist, sessions };
}

describe('cancelling', () => {
  test('a parent can until 24 hours before, and may send it again', async () => {
    const {
      family,
      therapist,
      sessions: [session],
    } = await sessionsOn(3);
    school.clock.set(Date.parse(session.startAt) - 24 * HOUR);
    const reply = await cancel(family, session);
    expect(reply.body).toEqual({
      ...session,
      status: 'cancelled',
      cancelledBy: family.user.id,
      outcome: 'child_absent',
      revision: 2,
    });
    expect(await cancel(family, session)).toEqual(reply);
    expect((await cancel(therapist, session)).status).toBe(422);
  });

  test('after that only the therapist can, until the session is completed', async () => {
    const {
      family,
      therapist,
      sessions: [soon, held],
    } = await sessionsOn(3, 4);
    school.clock.set(Date.parse(soon.startAt) - 24 * HOUR + 1);
    expect(await cancel(family, soon)).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('24 hours') },
    });
    expect((await cancel(therapist, soon)).body.cancelledBy).toBe(therapist.user.id);
    school.clock.set(held.startAt);
    await school.note(therapist, held);
    expect((await cancel(therapist, held)).status).toBe(422);
  });
});

describe('lists', () => {
  test('each view pages through its own sessions in order', async () => {
    const { family, therapist } = await sessionsOn(6, 2, 4, 3, 7, 5);
    school.clock.set('2027-03-04T09:00:00Z');
    for (const viewer of [family, therapist]) {
      const days = async (view) =>
        (await walkPages(school, viewer, routes.bookings, { view })).map(({ startAt }) =>
          new Date(startAt).getUTCDate(),
        );
      expect(await days(undefined)).toEqual([2, 3, 4, 5, 6, 7]);
      expect(await days('current')).toEqual([4, 5, 6, 7]);
      expect(await days('past')).toEqual([4, 3, 2]);
    }
  });

  test('sessions with one start all appear, and can be filtered by child', async () => {
    const parent = await school.parent();
    const made = [];
    for (let count = 0; count < 3; count++) {
      made.push(
        await school.booking(
          { ...parent, child: await school.child(parent) },
          await school.therapist(),
        ),
      );
    }
    expect(await walkPages(school, parent, routes.bookings)).toEqual(
      made.toSorted((a, b) => a.id.localeCompare(b.id)),
    );
    expect(await walkPages(school, parent, routes.bookings, { childId: made[1].childId })).toEqual([
      made[1],
    ]);
  });

  test.each([
    'not a cursor',
    Buffer.from('["yesterday","x"]').toString('base64url'),
    Buffer.from(JSON.stringify(['0000-01-01T00:00:00Z', crypto.randomUUID()])).toString(
      'base64url',
    ),
  ])('the cursor %s is refused', async (cursor) => {
    const { status, body } = await school.send(await school.parent(), routes.bookings, {
      query: { cursor },
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['cursor']]);
  });

  test('a client shows the first session, then the earliest without a note, then the latest', async () => {
    const {
      therapist,
      sessions: [cancelled, first, second],
    } = await sessionsOn(2, 3, 4, 9);
    const clients = async () => (await school.call(therapist, routes.clients)).items;
    await cancel(therapist, cancelled);
    expect(await clients()).toMatchObject([{ session: { id: first.id }, notesDue: 0 }]);

    school.clock.set(second.endAt);
    expect(await clients()).toMatchObject([
      { childName: 'Ari', notesDue: 2, session: { id: first.id } },
    ]);
    await school.note(therapist, second);
    expect(await clients()).toMatchObject([{ notesDue: 1, session: { id: first.id } }]);
    await school.note(therapist, first);
    expect(await clients()).toMatchObject([{ notesDue: 0, session: { id: second.id } }]);
  });
});
