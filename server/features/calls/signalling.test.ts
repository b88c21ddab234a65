import { on, once } from 'node:events';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { DAY, MINUTE } from '../../../src/rules/time';
import { accountRoutes } from '../../../src/types/accounts';
import { bookingRoutes } from '../../../src/types/bookings';
import { callRoutes } from '../../../src/types/calls';
import {
  closeCodes,
  HANG_UP_CODE,
  HEARTBEAT_MS,
  SIGNALLING_PATH,
} from '../../../src/types/signalling';
import { startSchool } from '../../../test/support/school';
import {
  HELLO_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
  MAX_MESSAGES_PER_HEARTBEAT,
  RECHECK_MS,
} from './attendSocket';

let school, address, family, therapist, booking, session;
const devices = [];

beforeAll(async () => {
  school = await startSchool();
  address = `${(await school.listen()).replace('http', 'ws')}/api${SIGNALLING_PATH}`;
});
afterAll(() => school.close());
beforeEach(async () => {
  school.clock.advance(DAY);
  [family, therapist] = await Promise.all([school.family(), school.therapist()]);
  booking = await school.booking(family, therapist);
  session = { params: { id: booking.id } };
  school.clock.set(booking.startAt);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterEach(async () => {
  for (const device of devices.splice(0)) {
    device.socket.close();
    await device.closed;
  }
  vi.useRealTimers();
});

async function connect(options = {}) {
  const socket = new WebSocket(address, options);
  const messages = on(socket, 'message');
  const device = {
    socket,
    closed: once(socket, 'close').then(([code]) => code),
    send: (message) => socket.send(JSON.stringify(message)),
    next: async () => JSON.parse((await messages.next()).value[0]),
  };
  devices.push(device);
  await once(socket, 'open');
  return device;
}

async function hello(token, options) {
  const device = await connect(options);
  device.send({ type: 'hello', token });
  return device;
}

async function enter(who, { at = session, ...options } = {}) {
  const device = await hello((await school.call(who, callRoutes.join, at)).token, options);
  return { ...device, greeting: await device.next() };
}

const sessionNow = () => school.call(therapist, bookingRoutes.booking, session);

test('a call is active only while someone is in it', async () => {
  const host = await enter(therapist);
  expect(await sessionNow()).toMatchObject({ status: 'in_call', callActive: true });
  host.socket.close(HANG_UP_CODE);
  await expect
    .poll(sessionNow, { timeout: 30_000 })
    .toMatchObject({ callActive: false, therapistJoined: true });
});

test("a note's minutes are the time that both sides were connected, also after it was saved", async () => {
  const parent = await enter(family);
  school.clock.advance(7 * MINUTE);
  const host = await enter(therapist);
  await parent.next();
  await school.note(therapist, booking);
  school.clock.advance(41 * MINUTE);
  parent.socket.close(HANG_UP_CODE);
  expect(await host.next()).toEqual({ type: 'peerLeft' });
  await expect
    .poll(sessionNow, { timeout: 30_000 })
    .toMatchObject({ outcome: 'held', minutes: 41 });
});

async function meet(parentOptions) {
  const parent = await enter(family, parentOptions);
  const host = await enter(therapist);
  return { parent, host, paired: await parent.next(), pairing: host.greeting.pairing };
}

const offer = (sdp) => ({ kind: 'offer', sdp });
const signal = (pairing, sdp) => ({ type: 'signal', pairing, signal: offer(sdp) });

test('the two people are paired, exactly one offers, and signals pass both ways', async () => {
  const { parent, host, paired, pairing } = await meet();
  expect(parent.greeting).toEqual({ type: 'alone' });
  expect(paired).toEqual({ type: 'paired', pairing, offers: false });
  expect(host.greeting.offers).toBe(true);

  host.send(signal(pairing, 'there'));
  expect(await parent.next()).toEqual({ type: 'signal', signal: offer('there') });
  parent.send(signal(pairing, 'back'));
  expect(await host.next()).toEqual({ type: 'signal', signal: offer('back') });
  host.socket.close();
  expect(await parent.next()).toEqual({ type: 'alone' });
});

test("the therapist's next family waits in a room of their own", async () => {
  school.clock.advance(-DAY);
  const nextFamily = await school.family();
  const next = await school.booking(nextFamily, therapist, { startAt: booking.endAt });
  school.clock.set(booking.endAt);
  await meet();
  const waiting = await enter(nextFamily, { at: { params: { id: next.id } } });
  expect(waiting.greeting).toEqual({ type: 'alone' });
});

test('a second device replaces the first, and gets no signal meant for it', async () => {
  const { parent, host, pairing } = await meet();
  const tablet = await enter(family);
  expect(await parent.closed).toBe(closeCodes.replaced);
  const again = await host.next();
  expect(again).toMatchObject({ type: 'paired', offers: false });

  host.send(signal(pairing, 'stale'));
  host.send(signal(again.pairing, 'fresh'));
  expect((await tablet.next()).signal.sdp).toBe('fresh');
});

test('hanging up is told apart from dropping out', async () => {
  const { parent, host } = await meet();
  host.socket.close(HANG_UP_CODE);
  expect(await parent.next()).toEqual({ type: 'peerLeft' });
});

test('a device that comes back by itself takes its own seat, but not a newer device’s', async () => {
  const { token } = await school.call(family, callRoutes.join, session);
  const resume = async () => {
    const device = await connect();
    device.send({ type: 'hello', token, resuming: true });
    return device;
  };
  await (await hello(token)).next();
  expect(await (await resume()).next()).toEqual({ type: 'alone' });
  const tablet = await enter(family);
  expect(await (await resume()).closed).toBe(closeCodes.replaced);
  await enter(therapist);
  expect((await tablet.next()).type).toBe('paired');
});

test('only a call token gets in, and only until the window closes', async () => {
  const { token } = await school.call(family, callRoutes.join, session);
  const { ticket } = await school.call(family, callRoutes.callTicket, session);
  for (const wrong of ['made-up', ticket, await school.tokenOf(family)]) {
    expect(await (await hello(wrong)).closed).toBe(closeCodes.refused);
  }
  school.clock.advance(75 * MINUTE + 1);
  expect(await (await hello(token)).closed).toBe(closeCodes.over);
});

test.each([
  ['the window closes', 'over', () => school.clock.advance(75 * MINUTE + 1)],
  [
    'it is cancelled',
    'cancelled',
    () => school.call(therapist, bookingRoutes.cancelBooking, session),
  ],
  ['the therapist loses approval', 'refused', () => school.review(therapist, 'rejected', 'Left.')],
])('a call ends when %s', async (_, ending, change) => {
  const { host } = await meet();
  await change();
  vi.advanceTimersByTime(RECHECK_MS);
  expect(await host.closed).toBe(closeCodes[ending]);
});

test('signing out ends that person’s call, while saving the note ends nobody’s', async () => {
  const body = { refreshToken: family.refreshToken };
  const parent = await enter(
    (await school.call(null, accountRoutes.refresh, { body })).accessToken,
  );
  const host = await enter(therapist);
  await school.note(therapist, booking);
  await school.call(null, accountRoutes.logout, { body });
  vi.advanceTimersByTime(RECHECK_MS);
  expect(await parent.closed).toBe(closeCodes.refused);
  expect(await host.next()).toEqual({ type: 'peerLeft' });
  expect((await enter(family)).greeting.type).toBe('paired');
});

test('a socket that never says hello is closed, and may not signal', async () => {
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const [silent, eager] = [await connect(), await connect()];
  eager.send(signal(1, 'early'));
  expect(await eager.closed).toBe(1008);
  vi.advanceTimersByTime(HELLO_TIMEOUT_MS);
  expect(await silent.closed).toBe(closeCodes.refused);
});

test('a device that stops answering loses its seat', async () => {
  const { host, pairing, parent } = await meet({ autoPong: false });
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await host.next()).toEqual({ type: 'heartbeat' });
  // Once this signal has arrived, so has the pong that went before it.
  host.send(signal(pairing, 'after the pong'));
  await parent.next();
  await parent.next();
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await parent.closed;
  expect([await host.next(), await host.next()]).toContainEqual({ type: 'alone' });
});

test.each([
  ['text that is not JSON', ['{']],
  ['an unknown message', ['{"type":"record"}']],
  ['a renewal with no provider to renew for', ['{"type":"renew"}']],
  ['a second hello', ['{"type":"hello","token":"again"}']],
  ['too large a message', ['x'.repeat(MAX_MESSAGE_BYTES + 1)], 1009],
  ['too many messages', Array(MAX_MESSAGES_PER_HEARTBEAT).fill(JSON.stringify(signal(0, 'x')))],
])('%s closes the sender and reaches nobody', async (_, texts, code = 1008) => {
  const { parent, host } = await meet();
  texts.forEach((text) => parent.socket.send(text));
  expect(await parent.closed).toBe(code);
  expect(await host.next()).toEqual({ type: 'alone' });
});
