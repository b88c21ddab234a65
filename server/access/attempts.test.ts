import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../src/rules/time';
import { accountRoutes as routes } from '../../src/types/accounts';
import { PASSWORD } from '../../test/support/school';
import { useSchool } from '../../test/support/useSchool';
import { countAttempt, limits } from './attempts';

const school = await useSchool();

async function post(route, remoteAddress, payload, headers = {}) {
  const url = `/api${route.path}`;
  return (await school.app.inject({ method: 'POST', url, remoteAddress, payload, headers }))
    .statusCode;
}

async function useUp(limit, address, times = limits[limit].max) {
  for (let count = 0; count < times; count++)
    await countAttempt(school.db, limit, address, school.clock.now());
}

test('only ten of thirty simultaneous guesses are judged, and the block lifts', async () => {
  const { email } = (await school.parent()).user;
  const guesses = await Promise.all(
    Array.from({ length: 30 }, (_, n) =>
      post(routes.login, `192.0.2.${n}`, { email, password: `guess ${n}` }),
    ),
  );
  expect(guesses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);

  const body = { email, password: PASSWORD };
  expect(await post(routes.login, '192.0.2.99', body)).toBe(429);
  school.clock.advance(15 * MINUTE);
  expect(await post(routes.login, '192.0.2.99', body)).toBe(200);
});

test('sign-ins that succeed do not count', async () => {
  const body = { email: (await school.parent()).user.email, password: PASSWORD };
  await useUp('signInByAddress', '192.0.2.50', limits.signInByAddress.max - 1);
  for (let count = 0; count < 12; count++)
    expect(await post(routes.login, '192.0.2.50', body)).toBe(200);
});

test('an address that keeps failing is stopped, whatever it claims to forward', async () => {
  const body = { email: (await school.parent()).user.email, password: PASSWORD };
  await useUp('signInByAddress', '192.0.2.51');
  expect(await post(routes.login, '192.0.2.51', body, { 'x-forwarded-for': '192.0.2.52' })).toBe(
    429,
  );
  expect(await post(routes.login, '192.0.2.52', body)).toBe(200);
});

test("sign-ups from one address are limited, with room for a school's open day", async () => {
  const signUp = (name) =>
    post(routes.register, '192.0.2.53', {
      email: `${name}@example.com`,
      password: PASSWORD,
      displayName: name,
      role: 'parent',
    });
  await useUp('signUpByAddress', '192.0.2.53', 200);
  expect(await signUp('kim')).toBe(201);
  await useUp('signUpByAddress', '192.0.2.53', limits.signUpByAddress.max - 201);
  expect(await signUp('lee')).toBe(429);
  school.clock.advance(HOUR);
  expect(await signUp('lee')).toBe(201);
});

test('guessing at links is limited', async () => {
  const guess = { token: 'guess', password: PASSWORD, email: 'a@example.com', displayName: 'A' };
  await useUp('linkByAddress', '192.0.2.54', limits.linkByAddress.max - 1);
  expect(await post(routes.resetPassword, '192.0.2.54', guess)).toBe(422);
  expect(await post(routes.resetPassword, '192.0.2.54', guess)).toBe(429);
  expect(await post(routes.setup, '192.0.2.54', guess)).toBe(429);
});

test('a device that refreshes without end is slowed, and stays signed in', async () => {
  let { refreshToken } = await school.parent();
  const refresh = () => school.send(null, routes.refresh, { body: { refreshToken } });
  for (let count = 0; count < limits.refreshBySignIn.max; count++) {
    ({ refreshToken } = (await refresh()).body);
  }
  expect((await refresh()).status).toBe(429);
  school.clock.advance(15 * MINUTE);
  expect((await refresh()).status).toBe(200);
});

describe("a stranger's guesses", () => {
  /** Signs in from `address`, and gives the cookie that marks the device. */
  async function deviceOf({ email }, address) {
    const payload = { email, password: PASSWORD };
    const reply = await school.app.inject({
      method: 'POST',
      url: '/api/auth/login',
      remoteAddress: address,
      payload,
    });
    return { cookie: `device=${reply.cookies[0].value}` };
  }

  async function guess({ email }, address, times = 10) {
    for (let n = 0; n < times; n++)
      await post(routes.login, address, { email, password: `guess ${n}` });
  }

  const signIn = ({ email }, address, device?) =>
    post(routes.login, address, { email, password: PASSWORD }, device);

  test("bar neither the owner's address nor their device, wherever it is", async () => {
    const { user } = await school.parent();
    const device = await deviceOf(user, '198.51.100.1');
    await guess(user, '198.51.100.2');
    expect(await signIn(user, '198.51.100.2')).toBe(429);
    expect(await signIn(user, '198.51.100.1')).toBe(200);

    await guess(user, '198.51.100.1');
    expect(await signIn(user, '198.51.100.1')).toBe(429);
    expect(await signIn(user, '198.51.100.1', device)).toBe(200);
    expect(await signIn(user, '198.51.100.3', device)).toBe(200);
  });

  test('at others behind the same router do not bar a known device', async () => {
    const [{ user }, other] = [await school.parent(), await school.parent()];
    const device = await deviceOf(user, '198.51.100.4');
    await useUp('signInByAddress', '198.51.100.5');
    expect(await signIn(other.user, '198.51.100.5', device)).toBe(429);
    expect(await signIn(user, '198.51.100.5', device)).toBe(200);
  });

  test('that were refused do not count against their address', async () => {
    const [{ user }, other] = [await school.parent(), await school.parent()];
    await useUp('signInByAddress', '198.51.100.6', limits.signInByAddress.max - 11);
    await guess(user, '198.51.100.6', 20);
    expect(await signIn(other.user, '198.51.100.6')).toBe(200);
  });
});

test('giving the right password to change it is not counted as a guess', async () => {
  const parent = await school.parent();
  const body = { currentPassword: PASSWORD, password: PASSWORD };
  for (let n = 0; n < 12; n++) {
    expect((await school.send(parent.accessToken, routes.changePassword, { body })).status).toBe(
      204,
    );
  }
});
