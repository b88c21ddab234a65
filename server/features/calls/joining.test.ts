import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../../src/rules/time';
import { accountRoutes } from '../../../src/types/accounts';
import { bookingRoutes } from '../../../src/types/bookings';
import { callRoutes } from '../../../src/types/calls';
import { startSchool } from '../../../test/support/school';
import { attendances, callPasses } from '../../tables/calls';

const iceServers = [{ urls: 'turn:turn.example.org', username: 'school', credential: 'secret' }];
let school, family, therapist, booking, start, session;

beforeAll(async () => void (school = await startSchool({ settings: { iceServers } })));
afterAll(() => school.close());
beforeEach(async () => {
  school.clock.advance(DAY);
  [family, therapist] = await Promise.all([school.family(), school.therapist()]);
  booking = await school.booking(family, therapist);
  session = { params: { id: booking.id } };
  start = Date.parse(booking.startAt);
  school.clock.set(start);
});

const status = async () => (await school.call(family, bookingRoutes.booking, session)).status;
const ticketFor = async (who) => (await school.call(who, callRoutes.callTicket, session)).ticket;
const redeem = (ticket) => school.send(null, callRoutes.joinWithTicket, { body: { ticket } });

test('the first join starts the session, and each first join is recorded', async () => {
  expect(await school.call(family, callRoutes.join, session)).toMatchObject({
    provider: 'direct',
    roomId: booking.roomId,
    iceServers,
    role: 'parent',
    peerName: 'Maya Therapist',
    childName: 'Ari',
  });
  expect(await status()).toBe('in_call');

  school.clock.advance(MINUTE);
  await school.call(family, callRoutes.join, session);
  expect(await school.call(therapist, callRoutes.join, session)).toMatchObject({
    role: 'therapist',
    peerName: 'Dana Parent',
  });
  const joined = await school.db
    .select()
    .from(attendances)
    .where(eq(attendances.bookingId, booking.id))
    .orderBy(attendances.joinedAt);
  expect(joined.map((row) => [row.userId, Date.parse(row.joinedAt)])).toEqual([
    [family.user.id, start],
    [therapist.user.id, start + MINUTE],
  ]);
});

test.each(['join', 'callTicket'])('%s works only inside the window', async (name) => {
  const tryAt = (time) => {
    school.clock.set(time);
    return school.send(family, callRoutes[name], session);
  };
  expect(await tryAt(start - 10 * MINUTE - 1)).toMatchObject({
    status: 422,
    body: { message: 'You can join from 10 minutes before the start.' },
  });
  expect(await status()).toBe('booked');
  expect((await tryAt(start - 10 * MINUTE)).status).toBeLessThan(300);
  expect((await tryAt(start + 75 * MINUTE)).status).toBeLessThan(300);
  expect(await tryAt(start + 75 * MINUTE + 1)).toMatchObject({
    status: 422,
    body: { message: 'This session has ended.' },
  });
});

test('another family or therapist is told that there is no such session', async () => {
  for (const stranger of [await school.family(), await school.therapist()]) {
    expect((await school.send(stranger, callRoutes.join, session)).status).toBe(404);
    expect((await school.send(stranger, callRoutes.callTicket, session)).status).toBe(404);
  }
  expect(await status()).toBe('booked');
});

test('joining after the note leaves the session completed', async () => {
  await school.note(therapist, booking);
  await school.call(family, callRoutes.join, session);
  expect(await status()).toBe('completed');
});

test('a cancelled session cannot be joined, even with an earlier ticket', async () => {
  const ticket = await ticketFor(family);
  await school.call(therapist, bookingRoutes.cancelBooking, session);
  const refusal = { status: 422, body: { message: 'This session was cancelled.' } };
  expect(await school.send(family, callRoutes.join, session)).toMatchObject(refusal);
  expect(await redeem(ticket)).toMatchObject(refusal);
});

test('a ticket joins once, and only then starts the session', async () => {
  const ticket = await ticketFor(family);
  expect(await status()).toBe('booked');
  school.clock.advance(60 * SECOND - 1);
  const replies = await Promise.all([redeem(ticket), redeem(ticket)]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422]);
  expect(replies.find((reply) => reply.status === 200).body.role).toBe('parent');
  expect(await status()).toBe('in_call');
});

test('a ticket ends after 60 seconds, or with its sign-in', async () => {
  const late = await ticketFor(family);
  school.clock.advance(60 * SECOND);
  expect((await redeem(late)).body.message).toMatch(/expired/);

  const body = { refreshToken: family.refreshToken };
  const signed = await school.call(null, accountRoutes.refresh, { body });
  const ticket = await ticketFor(signed.accessToken);
  await school.call(null, accountRoutes.logout, { body });
  expect((await redeem(ticket)).status).toBe(422);
});

test('a token joins its own call again, while the session and the sign-in stand', async () => {
  const { token } = await school.call(family, callRoutes.join, session);
  const rejoin = (secret) => school.send(null, callRoutes.joinAgain, { body: { token: secret } });
  expect((await rejoin(token)).body).toMatchObject({ bookingId: booking.id, role: 'parent' });
  expect((await rejoin(await ticketFor(family))).status).toBe(422);
  await school.call(therapist, bookingRoutes.cancelBooking, session);
  expect((await rejoin(token)).body.message).toBe('This session was cancelled.');
});

test('tokens and tickets open nothing else, and are not stored as given', async () => {
  const ticket = await ticketFor(family);
  const { token } = await school.call(family, callRoutes.join, session);
  expect((await redeem(token)).status).toBe(422);
  const stored = JSON.stringify(await school.db.select().from(callPasses));
  for (const secret of [ticket, token]) {
    expect((await school.send(secret, accountRoutes.me)).status).toBe(401);
    expect(stored).not.toContain(secret);
  }
});
