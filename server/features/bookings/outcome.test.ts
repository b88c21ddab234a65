import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../../src/rules/time';
import { bookingRoutes, missedOutcomes } from '../../../src/types/bookings';
import { childRoutes } from '../../../src/types/children';
import { staffRoutes } from '../../../src/types/staff';
import { at, startingSession } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();
const record = (who, session, body) =>
  school.send(who, bookingRoutes.setOutcome, { ...at(session), body });
const cancel = (who, session) => school.send(who, bookingRoutes.cancelBooking, at(session));
const due = async (therapist) =>
  (await school.call(therapist, bookingRoutes.bookings, { query: { view: 'note_due' } })).items;

test.each(missedOutcomes)(
  '%s closes a session without a note, and never as completed',
  async (outcome) => {
    const { therapist, session } = await startingSession(school);
    await school.join(session, therapist);
    school.clock.advance(2 * HOUR);
    expect(await due(therapist)).toHaveLength(1);

    expect((await record(therapist, session, { outcome })).body).toMatchObject({
      status: 'no_show',
      outcome,
      minutes: null,
      therapistJoined: true,
      parentJoined: false,
    });
    expect(await due(therapist)).toEqual([]);
    expect((await school.call(therapist, bookingRoutes.clients)).items).toMatchObject([
      { notesDue: 0 },
    ]);
  },
);

test('a note makes a session held for its booked length, which can be corrected', async () => {
  const { family, therapist, session } = await startingSession(school);
  await record(therapist, session, { outcome: 'technical_failure' });
  await school.note(therapist, session);
  expect(await school.call(family, bookingRoutes.booking, at(session))).toMatchObject({
    status: 'completed',
    outcome: 'held',
    minutes: 60,
  });
  expect((await record(therapist, session, { outcome: 'held', minutes: 25 })).body.minutes).toBe(
    25,
  );
  expect((await record(therapist, session, { outcome: 'child_absent' })).status).toBe(422);
});

test('a family that came is never recorded as absent, even if it comes late', async () => {
  const { family, therapist, session } = await startingSession(school);
  await record(therapist, session, { outcome: 'child_absent' });
  await school.join(session, family);
  expect(await school.call(family, bookingRoutes.booking, at(session))).toMatchObject({
    status: 'in_call',
    outcome: null,
  });
  expect((await record(therapist, session, { outcome: 'child_absent' })).status).toBe(422);
});

test('joining alone before the start allows neither a note nor an outcome', async () => {
  const { family, therapist, session } = await startingSession(school);
  school.clock.advance(-9 * MINUTE);
  await school.join(session, therapist);
  await expect(school.note(therapist, session)).rejects.toThrow(/once the session has started/);
  expect((await record(therapist, session, { outcome: 'child_absent' })).status).toBe(422);

  await school.join(session, family);
  expect(await school.note(therapist, session)).toMatchObject({ revision: 1 });
});

test('a session that both attended cannot be cancelled afterwards', async () => {
  const { family, therapist, session } = await startingSession(school);
  await school.join(session, family, therapist);
  school.clock.advance(3 * DAY);
  expect((await cancel(therapist, session)).status).toBe(422);
  expect(
    (await school.send(await school.admin(), staffRoutes.cancelForFamily, at(session))).status,
  ).toBe(422);
});

test('staff grant a late cancellation after the end, and can say whose absence it was', async () => {
  const { session } = await startingSession(school);
  const admin = await school.admin();
  school.clock.advance(DAY);
  expect(await school.call(admin, staffRoutes.cancelForFamily, at(session))).toMatchObject({
    status: 'cancelled',
    outcome: 'child_absent',
  });

  const { body } = await record(admin, session, { outcome: 'therapist_absent' });
  expect(body).toMatchObject({
    status: 'cancelled',
    outcome: 'therapist_absent',
    cancelledBy: admin.user.id,
  });
  expect(body).not.toHaveProperty('therapyType');
});

test("a therapist's cancellation is the therapist's absence", async () => {
  const { therapist, session } = await startingSession(school);
  expect((await cancel(therapist, session)).body.outcome).toBe('therapist_absent');
});

test('looking in after the end does not clear an absence', async () => {
  const { family, therapist, session } = await startingSession(school);
  await record(therapist, session, { outcome: 'child_absent' });
  school.clock.advance(70 * MINUTE);
  await school.join(session, family);
  expect((await school.call(family, bookingRoutes.booking, at(session))).outcome).toBe(
    'child_absent',
  );
});

test('a session that is recorded as held is not cancelled with the rest', async () => {
  const { family, therapist, session } = await startingSession(school);
  await record(therapist, session, { outcome: 'held', minutes: 45 });
  await school.call(family, childRoutes.deleteChild, at(family.child));
  expect(await school.call(therapist, bookingRoutes.booking, at(session))).toMatchObject({
    outcome: 'held',
    minutes: 45,
  });
  expect((await record(therapist, session, { outcome: 'held', minutes: null })).body.minutes).toBe(
    60,
  );
});
