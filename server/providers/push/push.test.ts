import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../../src/rules/time';
import {
  fcmError,
  serviceAccount,
  startFirebaseServer,
} from '../../../test/support/firebaseServer';
import { readSettings } from '../../settings';

const firebase = await startFirebaseServer();
afterAll(() => firebase.close());

const NOW = Date.parse('2027-03-01T08:00:00Z');
const data = { id: randomUUID(), kind: 'reminder_15m', bookingId: randomUUID() };
const push = (token) => ({
  token,
  title: 'Soon',
  body: 'Join',
  data,
  expiresAt: NOW + 15 * MINUTE,
});

function answered(answer, pusher = firebase.pusher()) {
  const token = randomUUID();
  firebase.answers.set(token, answer);
  return pusher.send(push(token), NOW);
}

describe('the Firebase sender', () => {
  test('signs in once, and sends text, ids and an expiry for each platform', async () => {
    const pusher = firebase.pusher();
    const before = firebase.signIns;
    const results = await Promise.all(['a', 'b'].map((token) => pusher.send(push(token), NOW)));
    await pusher.send(push('c'), NOW);

    expect(results).toEqual([{ outcome: 'sent' }, { outcome: 'sent' }]);
    expect(firebase.signIns).toBe(before + 1);
    expect(firebase.accepted.at(-1)).toEqual({
      token: 'c',
      notification: { title: 'Soon', body: 'Join' },
      data,
      android: { priority: 'HIGH', ttl: '900s', notification: { tag: data.id } },
      apns: {
        headers: { 'apns-expiration': String(NOW / SECOND + 900), 'apns-collapse-id': data.id },
        payload: { aps: { sound: 'default' } },
      },
    });
  });

  const invalid = (field) =>
    fcmError(400, 'INVALID_ARGUMENT', '', { fieldViolations: [{ field }] });
  const notAToken = 'The registration token is not a valid FCM registration token';

  test.each([
    ['UNREGISTERED', fcmError(404, 'UNREGISTERED')],
    ['INVALID_ARGUMENT for the token field', invalid('message.token')],
    ['INVALID_ARGUMENT that names the token', fcmError(400, 'INVALID_ARGUMENT', notAToken)],
  ])('gives up a token on %s', async (_, answer) => {
    expect(await answered(answer)).toEqual({ outcome: 'dead' });
  });

  test.each([
    ['INVALID_ARGUMENT', invalid('message.android.ttl'), 0],
    ['QUOTA_EXCEEDED', fcmError(429, 'QUOTA_EXCEEDED'), MINUTE],
    ['UNAVAILABLE', fcmError(503, 'UNAVAILABLE'), 0],
    ['INTERNAL', fcmError(500, 'INTERNAL'), 0],
    ['SENDER_ID_MISMATCH', fcmError(403, 'SENDER_ID_MISMATCH'), 0],
    ['THIRD_PARTY_AUTH_ERROR', fcmError(401, 'THIRD_PARTY_AUTH_ERROR'), 0],
    ['HTTP 404', { status: 404, body: { error: { message: 'No such project' } } }, 0],
    ['HTTP 502', { status: 502 }, 0],
    ['no answer', 'hang up', undefined],
  ])('keeps the token and fails on %s', async (reason, answer, wait) => {
    expect(await answered(answer)).toEqual({ outcome: 'failed', reason, wait });
  });

  test.each([
    ['120', 2 * MINUTE],
    ['Mon, 01 Mar 2027 08:05:00 GMT', 5 * MINUTE],
    ['later', 0],
  ])('reads Retry-After: %s', async (header, wait) => {
    const answer = { ...fcmError(503, 'UNAVAILABLE'), headers: { 'retry-after': header } };
    expect(await answered(answer)).toMatchObject({ wait });
  });

  test('signs in afresh once its access is refused', async () => {
    const pusher = firebase.pusher();
    await answered({ status: 401 }, pusher);
    const before = firebase.signIns;
    expect(await pusher.send(push('d'), NOW)).toEqual({ outcome: 'sent' });
    expect(firebase.signIns).toBe(before + 1);
  });

  test('says so when the service account is refused', async () => {
    const pusher = firebase.pusher({ ...serviceAccount, client_email: 'removed@example.com' });
    expect(await pusher.send(push('e'), NOW)).toEqual({
      outcome: 'failed',
      reason: 'the service account could not sign in',
    });
  });
});

describe('FIREBASE_SERVICE_ACCOUNT', () => {
  const folder = mkdtempSync(join(tmpdir(), 'push-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function read(content?: string) {
    const path = join(folder, randomUUID());
    if (content) writeFileSync(path, content);
    return readSettings({ FIREBASE_SERVICE_ACCOUNT: path }).firebase;
  }

  test('is read from its file', () => {
    expect(read(JSON.stringify({ type: 'service_account', ...serviceAccount }))).toEqual(
      serviceAccount,
    );
  });

  test.each([
    ['no file', undefined],
    ['text that is not JSON', 'key'],
    ['the app’s google-services.json', '{"project_info":{}}'],
    ['a damaged key', JSON.stringify({ ...serviceAccount, private_key: 'damaged' })],
  ])('stops start-up with %s', (_, content) => {
    expect(() => read(content)).toThrow(/^FIREBASE_SERVICE_ACCOUNT must be the path/);
  });
});
