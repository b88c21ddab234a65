import { expect, test } from '@jest/globals';
import { bookingRoutes } from '../../src/types/bookings';
import { choose, network, openApp, press, school, screen, see, waitFor } from '../phone';
import { region } from '../phone/standIns/localize';
import { bookedSession, bookingsOf, openTherapist } from '../phone/steps';

// The first open time, since it is now Monday at 08:00 and a booking needs 12 hours' notice.
const TUESDAY_9AM = '2027-03-02T09:00:00.000Z';

const isOffered = (name) => screen.queryByRole('radio', { name }) !== null;

/** A family that has chosen the first open time, and has only to confirm. */
async function chooseFirstTime() {
  const therapist = await school.therapist();
  const family = await school.family();
  await openApp(family);
  await openTherapist(therapist);
  await choose('9:00 am');
  return { family, therapist };
}

const confirm = () => press('Confirm Tomorrow, 9:00 am');

test('2. Book a session', async () => {
  const { family, therapist } = await chooseFirstTime();

  await confirm();
  await see("You're booked");
  await press('Done');

  const card = await screen.findByRole('button', { name: 'Tomorrow, 9:00 am' });
  expect(card).toHaveTextContent(/Ari with Maya Therapist.*Booked/);
  expect(await bookingsOf(family)).toMatchObject([{ startAt: TUESDAY_9AM, status: 'booked' }]);

  await openApp(await school.family());
  await openTherapist(therapist);
  await see('Tuesday 2 March');
  expect(isOffered('10:00 am')).toBe(true);
  expect(isOffered('9:00 am')).toBe(false);
});

test('3. Booking clash', async () => {
  const { family, therapist } = await chooseFirstTime();
  const quicker = await school.family();

  await school.booking(quicker, therapist, { startAt: TUESDAY_9AM });
  await confirm();

  await see('That time was just taken');
  await waitFor(() => expect(isOffered('9:00 am')).toBe(false));
  expect(await bookingsOf(therapist)).toMatchObject([{ parentId: quicker.user.id }]);

  await choose('10:00 am');
  await press('Confirm Tomorrow, 10:00 am');
  await see("You're booked");
  expect(await bookingsOf(family)).toHaveLength(1);
});

test('4. Late cancel blocked', async () => {
  const { family } = await bookedSession(TUESDAY_9AM, '2027-03-01T13:00:00Z');
  await openApp(family);

  await press('Tomorrow, 9:00 am');

  expect(await screen.findByRole('button', { name: 'Cancel session' })).toBeDisabled();
  await see(/can be cancelled up to 24 hours before/);
});

test('a parent cancels 25 hours ahead, after being asked', async () => {
  const { family } = await bookedSession(TUESDAY_9AM);
  await openApp(family);

  await press('Tomorrow, 9:00 am');
  await press('Cancel session');
  await see('Cancel this session?');
  expect(network.count(bookingRoutes.cancelBooking)).toBe(0);
  await press('Yes, cancel it');

  await see('Cancelled');
  await press('Back');
  await see('No sessions yet');
  expect(await bookingsOf(family)).toMatchObject([{ status: 'cancelled' }]);
});

test('Monday 09:00 in Kolkata is listed and confirmed as Sunday 19:30 in Los Angeles', async () => {
  Object.assign(region, { timeZone: 'America/Los_Angeles', uses24HourClock: true });
  const blocks = [{ weekday: 1, startMinute: 540, endMinute: 600, timezone: 'Asia/Kolkata' }];
  const therapist = await school.therapist({ blocks });
  await openApp(await school.family());
  await openTherapist(therapist);

  await press('Sun 7 Mar');
  await choose('19:30');
  await press('Confirm Sun 7 Mar, 19:30');

  await see("You're booked");
  await see('Sunday 7 March');
  await see('19:30 to 20:30');
  await see('Monday, 09:00 Kolkata time');
  expect(await bookingsOf(therapist)).toMatchObject([{ startAt: '2027-03-08T03:30:00.000Z' }]);
});

test('after a lost reply the app finds out that the booking was made, and the time stays fixed meanwhile', async () => {
  const { family } = await chooseFirstTime();
  network.fail('lostReply', { route: bookingRoutes.book });
  network.fail('offline', { route: bookingRoutes.booking });
  await confirm();
  await see(/We are finding out/);
  await choose('11:00 am');
  expect(screen.getByRole('radio', { name: '11:00 am' })).not.toBeChecked();

  network.mend();
  await see("You're booked");
  expect(await bookingsOf(family)).toHaveLength(1);
});

test('a booking that cannot be found is sent again, and never said to have failed', async () => {
  const { family } = await chooseFirstTime();
  network.fail('offline', { route: bookingRoutes.book, times: 1 });
  await confirm();
  await see("You're booked");
  expect(await bookingsOf(family)).toHaveLength(1);
});
