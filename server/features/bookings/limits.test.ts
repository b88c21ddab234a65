import { expect, test } from 'vitest';
import { t } from '../../../src/locales/messages';
import { availabilityRoutes } from '../../../src/types/availability';
import { BOOKING_SUSPENDED, bookingRoutes, MAX_FAMILY_BOOKINGS } from '../../../src/types/bookings';
import { staffRoutes } from '../../../src/types/staff';
import { therapistRoutes } from '../../../src/types/therapists';
import { sampleProfile } from '../../../test/support/builders';
import { at, kindsOf } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();
const slotsOf = async (who, therapist, query = {}) =>
  (await school.call(who, availabilityRoutes.slots, { ...at(therapist.user), query })).items;

test('a move keeps its length and its therapy, whatever the therapist offers now', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const session = await school.booking(family, therapist, { startAt: '2027-03-04T10:00:00Z' });
  const body = { ...sampleProfile, sessionMinutes: 30, therapyTypes: ['play'] };
  await school.call(therapist, therapistRoutes.saveProfile, { body });

  const friday = (await slotsOf(family, therapist, { moving: session.id })).filter(({ startAt }) =>
    startAt.startsWith('2027-03-05'),
  );
  const last = { startAt: '2027-03-05T16:00:00.000Z', endAt: '2027-03-05T17:00:00.000Z' };
  expect(friday.at(-1)).toEqual(last);
  expect(
    await school.call(family, bookingRoutes.reschedule, { ...at(session), body: last }),
  ).toMatchObject({ ...last, therapyType: 'speech' });
});

test("the times of a child's other sessions are not offered, for booking or for a move", async () => {
  const [family, one, other] = [
    await school.family(),
    await school.therapist(),
    await school.therapist(),
  ];
  const { startAt } = await school.booking(family, one, { startAt: '2027-03-04T10:00:00Z' });
  const moving = (await school.booking(family, other, { startAt: '2027-03-05T10:00:00Z' })).id;
  const offers = async (who, query) =>
    (await slotsOf(who, other, query)).some((slot) => slot.startAt === startAt);

  expect([
    await offers(family, {}),
    await offers(family, { childId: family.child.id }),
    await offers(other, { moving }),
  ]).toEqual([true, false, false]);
  const peek = { ...at(other.user), query: { childId: family.child.id } };
  expect((await school.send(await school.parent(), availabilityRoutes.slots, peek)).status).toBe(
    404,
  );
});

test('a family books up to its limit, however many children book at once', async () => {
  const parent = await school.parent();
  const attempts = [];
  for (let count = 0; count < 3; count++) {
    const [child, therapist] = [await school.child(parent), await school.therapist()];
    for (const { startAt } of (await slotsOf(parent, therapist)).slice(0, 20)) {
      attempts.push(() => school.booking({ ...parent, child }, therapist, { startAt }));
    }
  }
  const results = await Promise.allSettled(attempts.map((attempt) => attempt()));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(MAX_FAMILY_BOOKINGS);
  expect(results.find(({ status }) => status === 'rejected').reason.message).toMatch(
    /A family can have up to/,
  );
});

test('suspending a parent frees their times and stops them booking, until it is lifted', async () => {
  const [family, therapist, admin] = [
    await school.family(),
    await school.therapist(),
    await school.admin(),
  ];
  const { startAt } = await school.booking(family, therapist);
  for (let count = 0; count < 2; count++)
    await school.call(admin, staffRoutes.suspendParent, at(family.user));

  expect((await slotsOf(family, therapist))[0].startAt).toBe(startAt);
  await expect(school.booking(family, therapist)).rejects.toThrow(t(BOOKING_SUSPENDED));
  await school.call(admin, staffRoutes.reinstateParent, at(family.user));
  expect(await school.booking(family, therapist)).toMatchObject({ startAt });
  expect(await kindsOf(school, family)).toEqual([
    'booking_restored',
    'booking_suspended',
    'session_cancelled',
  ]);
  expect((await school.send(admin, staffRoutes.suspendParent, at(therapist.user))).status).toBe(
    404,
  );
});
