import axios from 'axios';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startFaultyProxy } from '../../../test/support/faultyProxy';
import { startSchool } from '../../../test/support/school';
import { DAY, MINUTE } from '../../rules/time';
import { accountRoutes } from '../../types/accounts';
import { childRoutes } from '../../types/children';
import { createClient } from './client';
import { createTransport } from './transport';

const { me, refresh, logout } = accountRoutes;
const createHttp = vi.spyOn(axios, 'create');
const patiently = { timeout: 30_000 };
let school;
let origin;

beforeAll(async () => {
  school = await startSchool();
  origin = await school.listen();
});
afterAll(() => school.close());

/** A device on which a new family is signed in. */
async function signedInDevice() {
  const network = await startFaultyProxy(origin);
  onTestFinished(network.close);
  const credentials = {
    kept: null,
    load: async () => credentials.kept,
    save: async (signed) => void (credentials.kept = signed),
    clear: async () => void (credentials.kept = null),
    unended: [],
    loadUnended: async () => credentials.unended,
    saveUnended: async (ids) => void (credentials.unended = ids),
  };
  const onExpired = vi.fn();
  const transport = createTransport(network.url, () => {});
  const client = createClient(transport, credentials, onExpired);
  const family = await school.family();
  await client.begin(family);
  return { network, credentials, onExpired, client, family };
}

const expireAccessTokens = () => school.clock.advance(16 * MINUTE);

async function expectSignedIn({ client, credentials, onExpired }, person) {
  expect(await client.send({ route: me })).toEqual({ data: person.user });
  expect(credentials.kept.user).toEqual(person.user);
  expect(onExpired).not.toHaveBeenCalled();
}

test('three requests that meet an expired token share one refresh', async () => {
  const device = await signedInDevice();
  expireAccessTokens();

  const results = await Promise.all([1, 2, 3].map(() => device.client.send({ route: me })));

  expect(results).toEqual(Array(3).fill({ data: device.family.user }));
  expect(device.network.count(refresh)).toBe(1);
  expect(device.credentials.kept.refreshToken).not.toBe(device.family.refreshToken);
  await expectSignedIn(device, device.family);
});

test('a 401 that arrives after the refresh uses the new token', async () => {
  const { client, network, family } = await signedInDevice();
  expireAccessTokens();
  const slow = network.hold(me);
  const late = client.send({ route: me });
  await slow.answered;

  await client.send({ route: me });
  slow.release();

  expect(await late).toEqual({ data: family.user });
  expect(network.count(refresh)).toBe(1);
});

test('a refresh that times out does not sign out', async () => {
  const device = await signedInDevice();
  expireAccessTokens();
  device.network.fail('silence', { route: refresh });
  // Only the unanswered requests have their wait cut short.
  const { interceptors, defaults } = createHttp.mock.results.at(-1).value;
  expect(defaults.timeout).toBeGreaterThan(0);
  interceptors.request.use((config) => Object.assign(config, { timeout: 50 }), null, {
    runWhen: ({ url }) => url === refresh.path,
  });

  const { error } = await device.client.send({ route: me });

  interceptors.request.clear();
  expect(error.code).toBe('offline');
  device.network.mend();
  await expectSignedIn(device, device.family);
});

test.each([
  ['gets a 503', 'unavailable', 'unavailable'],
  ['cannot connect', 'offline', 'offline'],
  ['loses every reply for a while', 'lostReply', 'offline'],
])('a refresh that %s does not sign out', async (_, fault, code) => {
  const device = await signedInDevice();
  expireAccessTokens();
  device.network.fail(fault, { route: refresh });

  expect((await device.client.send({ route: me })).error.code).toBe(code);

  device.network.mend();
  await expectSignedIn(device, device.family);
});

test('a refresh whose reply is lost is repeated while the old token still works', async () => {
  const device = await signedInDevice();
  expireAccessTokens();
  device.network.fail('lostReply', { route: refresh, times: 1 });

  expect(await device.client.send({ route: me })).toEqual({ data: device.family.user });

  school.clock.advance(DAY);
  await expectSignedIn(device, device.family);
});

test('a sign-in that the server has ended is forgotten, once', async () => {
  const { client, credentials, onExpired, family } = await signedInDevice();
  await school.call(null, logout, { body: { refreshToken: family.refreshToken } });

  const results = await Promise.all([1, 2].map(() => client.send({ route: me })));

  expect(results.map(({ error }) => error.code)).toEqual(['unauthenticated', 'unauthenticated']);
  expect(credentials.kept).toBeNull();
  expect(onExpired).toHaveBeenCalledOnce();
});

/** The first user signs out and another signs in, while the reply to `route` is on its way. */
async function changeHandsDuring(device, route, request) {
  const slow = device.network.hold(route);
  const late = device.client.send(request);
  await slow.answered;
  await device.client.end();
  const next = await school.parent();
  await device.client.begin(next);
  slow.release();
  return { result: await late, next };
}

const refusal = { error: expect.objectContaining({ code: 'unauthenticated' }) };

test("one user's late reply never reaches the next", async () => {
  const device = await signedInDevice();
  const route = childRoutes.children;

  const { result, next } = await changeHandsDuring(device, route, { route });

  expect(result).toEqual(refusal);
  await expectSignedIn(device, next);
});

test.each([
  ['401', childRoutes.addChild],
  ['refresh', refresh],
])("one user's late %s does not send their request as the next", async (_, slowRoute) => {
  const device = await signedInDevice();
  expireAccessTokens();
  const request = { route: childRoutes.addChild, body: { name: 'Bo', dateOfBirth: '2020-03-01' } };

  const { result, next } = await changeHandsDuring(device, slowRoute, request);

  expect(result).toEqual(refusal);
  expect(device.network.count(childRoutes.addChild)).toBe(1);
  expect((await school.call(next, childRoutes.children)).items).toEqual([]);
  await expectSignedIn(device, next);
});

test('signing out ends the sign-in on the server', async () => {
  const { client, family } = await signedInDevice();

  await client.end();

  const status = async () => (await school.send(family.accessToken, me)).status;
  await expect.poll(status, patiently).toBe(401);
});

test.each(['offline', 'silence'])('signing out needs no network (%s)', async (fault) => {
  const { client, credentials, network } = await signedInDevice();
  network.fail(fault);

  await client.end();

  expect(credentials.kept).toBeNull();
  expect(await client.send({ route: me })).toEqual(refusal);
  expect(network.count(me)).toBe(0);
  expect(await client.restore()).toBeNull();
});

test('a sign-out made offline reaches the server later, and no token is kept for it', async () => {
  const { client, credentials, network, family } = await signedInDevice();
  network.fail('offline');
  await client.end();
  await expect.poll(() => network.count(logout), patiently).toBe(1);
  expect(JSON.stringify(credentials)).not.toContain(family.refreshToken);

  network.mend();
  await client.sendSignOuts();
  expect((await school.send(family.accessToken, me)).status).toBe(401);
  expect(credentials.unended).toEqual([]);
});
