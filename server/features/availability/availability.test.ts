import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { availabilityRoutes as routes } from '../../../src/types/availability';
import { bookingRoutes } from '../../../src/types/bookings';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();

const block = (changes = {}) => ({
  weekday: 1,
  startMinute: 540,
  endMinute: 600,
  timezone: 'UTC',
  ...changes,
});
const save = (as, blocks) => school.send(as, routes.saveAvailability, { body: { blocks } });
const slotsOf = async (therapist) =>
  (await school.call(therapist, routes.slots, { params: { id: therapist.user.id } })).items;

test.each(['Asia/Kolkata', 'Asia/Calcutta'])(
  'Monday 09:00 in %s is Sunday 19:30 in Los Angeles',
  async (timezone) => {
    const therapist = await school.therapist({ blocks: [block({ timezone })] });
    const booking = await school.booking(await school.family(), therapist);
    expect(moment.tz(booking.startAt, 'America/Los_Angeles').format('dddd HH:mm')).toBe(
      'Sunday 19:30',
    );
    expect(booking.therapistTimezone).toBe(timezone);
  },
);

test.each([
  ['across midnight', [block({ startMinute: 1380, endMinute: 60 })], 'blocks.0.endMinute'],
  ['that overlap', [block(), block({ startMinute: 570 })], 'blocks.1.startMinute'],
  ['in two zones', [block(), block({ weekday: 2, timezone: 'Europe/Paris' })], 'blocks.1.timezone'],
  ['in an unknown zone', [block({ timezone: 'Mars/Olympus' })], 'blocks.0.timezone'],
  ['on an eighth day', [block({ weekday: 7 })], 'blocks.0.weekday'],
])('hours %s are refused, and the old ones stay', async (_, blocks, field) => {
  const therapist = await school.applicant({ blocks: [block({ weekday: 3 })] });
  const { status, body } = await save(therapist, blocks);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  expect((await school.call(therapist, routes.myAvailability)).items).toMatchObject([
    block({ weekday: 3 }),
  ]);
});

test('a booking takes its slot, and cancelling gives it back', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const before = await slotsOf(therapist);
  const { id } = await school.booking(family, therapist);
  expect(await slotsOf(therapist)).toEqual(before.slice(1));
  await school.call(family, bookingRoutes.cancelBooking, { params: { id } });
  expect(await slotsOf(therapist)).toEqual(before);
});

test('clearing the hours leaves bookings as they are', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const { id, startAt, endAt } = await school.booking(family, therapist);
  expect((await save(therapist, [])).body.items).toEqual([]);
  expect(await slotsOf(therapist)).toEqual([]);
  expect(await school.call(family, bookingRoutes.booking, { params: { id } })).toMatchObject({
    status: 'booked',
    startAt,
    endAt,
  });
});
