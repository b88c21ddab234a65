import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../../src/rules/time';
import { accountRoutes as routes } from '../../../src/types/accounts';
import { PASSWORD } from '../../../test/support/school';
import { useSchool } from '../../../test/support/useSchool';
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
  expect((await school.send(null, routes.login, { body })).body.message).toContain('15 minutes');
  school.clock.advance(15 * MINUTE);
  expect((await school.send(null, routes.login, { body })).status).toBe(200);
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
