import { beforeEach, expect, test } from '@jest/globals';
import {
  network,
  openApp,
  passTime,
  press,
  school,
  screen,
  see,
  waitFor,
} from '../../../../test/phone';
import { awake } from '../../../../test/phone/standIns/keepAwake';
import { answers, openSettings, prompts } from '../../../../test/phone/standIns/permissions';
import { emit, zego } from '../../../../test/phone/standIns/zego';
import { takeSeat, ZEGO_SETTINGS } from '../../../../test/support/calls';
import { MINUTE, SECOND } from '../../../rules/time';
import { bookingRoutes } from '../../../types/bookings';
import { callRoutes } from '../../../types/calls';

const [ADD, DELETE] = [0, 1];
const [RECONNECTING, RECONNECTED] = [3, 4];
let origin, family, therapist, booking, session;

beforeEach(async () => {
  origin = await school.reset({ settings: { zego: ZEGO_SETTINGS } });
  family = await school.family();
  therapist = await school.therapist();
  booking = await school.booking(family, therapist);
  session = { params: { id: booking.id } };
  await school.setTime(booking.startAt);
});

const until = (check) => waitFor(() => expect(check()).toBeTruthy());
const seePeer = () => screen.findByLabelText("Maya Therapist's video");
const streamChange = (type, { streamId, userId }) =>
  emit(
    'roomStreamUpdate',
    booking.roomId,
    type,
    [{ streamID: streamId, user: { userID: userId, userName: userId }, extraInfo: '' }],
    '',
  );

async function join() {
  await openApp(family);
  await press(/^Join/);
}

async function therapistArrives() {
  await until(() => zego.login);
  const access = await school.call(therapist, callRoutes.join, session);
  const socket = await takeSeat(origin, access.token);
  streamChange(ADD, access);
  await seePeer();
  return { ...access, socket };
}

async function expectReleased() {
  await waitFor(() =>
    expect(zego).toMatchObject({ profile: null, login: null, camera: false, microphone: false }),
  );
  await until(() => awake.size === 0);
}

test('6. Camera denied: the parent joins audio-only and sees a message with a settings link', async () => {
  answers.camera = 'blocked';
  await openApp(family);
  expect(prompts).not.toContain('camera');
  await press(/^Join/);
  await see(/not allowed to use the camera\./);
  const peer = await therapistArrives();
  expect(zego.published).toMatchObject([{ camera: false, microphone: true }]);
  expect(zego.playing).toEqual([peer.streamId]);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  answers.camera = 'granted';
  await press('Start camera');
  await until(() => zego.camera);
  await press('Flip camera');
  await until(() => !zego.frontCamera);
});

test('a denied microphone is explained, and the user may join anyway', async () => {
  answers.microphone = 'denied';
  await join();
  await see('Maya Therapist will not hear you');
  expect(zego.login).toBeNull();
  await press('Join anyway');
  await therapistArrives();
  expect(zego.published).toMatchObject([{ camera: true, microphone: false }]);
});

test('ZEGOCLOUD gets no name or secret, a token is renewed, and a cancellation ends the call', async () => {
  await join();
  await therapistArrives();
  expect(awake.size).toBe(1);
  expect(zego).toMatchObject({ profile: { appSign: '' }, config: { logConfig: { logSize: 0 } } });
  expect(JSON.stringify(zego)).not.toMatch(new RegExp(`Dana|Ari\\b|${family.user.id}`));
  const { token } = zego.login;
  emit('roomTokenWillExpire', booking.roomId, 30);
  await until(() => zego.login.token !== token);

  await school.call(therapist, bookingRoutes.cancelBooking, session);
  emit('roomTokenWillExpire', booking.roomId, 30);
  await see('This session was cancelled');
  await expectReleased();
});

test('mute and camera-off outlast a drop, and Join again after five minutes', async () => {
  await join();
  await therapistArrives();
  await press('Mute');
  await press('Stop camera');
  await until(() => !zego.camera && !zego.microphone);
  emit('roomStateChanged', booking.roomId, RECONNECTING, 0, '');
  await see('Reconnecting…');
  await passTime(30 * SECOND);
  emit('roomStateChanged', booking.roomId, RECONNECTED, 0, '');
  await seePeer();
  expect(zego).toMatchObject({ camera: false, microphone: false });

  network.fail('offline');
  network.cutSockets();
  emit('roomStateChanged', booking.roomId, RECONNECTING, 0, '');
  await see('Reconnecting…');
  await passTime(5 * MINUTE);
  await see('The connection was lost');
  await expectReleased();
  network.mend();
  await press('Join again');
  await until(() => zego.published.length === 2);
  expect(zego.published[1]).toMatchObject({ camera: false, microphone: false });
});

test('a peer who returns at the last moment with a new stream has one tile, and the call goes on', async () => {
  await join();
  const before = await therapistArrives();
  before.socket.terminate();
  await see('Reconnecting…');
  // The phone's clock also runs by itself, so a slow machine needs the margin.
  await passTime(4 * MINUTE + 30 * SECOND);
  const after = await therapistArrives();
  streamChange(DELETE, before);
  await passTime(MINUTE);
  await seePeer();
  await waitFor(() => expect(zego.playing).toEqual([after.streamId]));
});

test('hanging up asks first, and before the call connects it publishes nothing', async () => {
  answers.microphone = 'denied';
  await join();
  await see('Join anyway');
  await press('Hang up');
  await press('Stay');
  expect(zego.camera).toBe(true);
  await press('Hang up');
  await press('Leave the call');
  await expectReleased();
  expect(zego.published).toEqual([]);
  await screen.findByRole('button', { name: /^Join/ });
});

test('a login that ZEGOCLOUD refuses is explained, and publishes nothing', async () => {
  zego.loginError = 1002033;
  await join();
  await see('The video service did not connect');
  await expectReleased();
  expect(zego.published).toEqual([]);
});
