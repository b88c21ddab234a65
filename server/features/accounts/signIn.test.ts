import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/rules/time';
import { accountRoutes as routes } from '../../../src/types/accounts';
import { PASSWORD } from '../../../test/support/school';
import { useSchool } from '../../../test/support/useSchool';
import { DOUBT_LASTS } from '../../workflows/housekeeping/trustedTime';
import { attempts, signIns, tokenPairs, users } from '../../tables/accounts';

const school = await useSchool();

const logIn = (email, password = PASSWORD) =>
  school.send(null, routes.login, { body: { email, password } });
const refresh = ({ refreshToken }) => school.send(null, routes.refresh, { body: { refreshToken } });
const me = async ({ accessToken }) => (await school.send(accessToken, routes.me)).status;
const register = (details) =>
  school.send(null, routes.register, {
    body: {
      email: 'lee@example.com',
      password: PASSWORD,
      displayName: 'Lee',
      role: 'parent',
      ...details,
    },
  });

describe('accounts', () => {
  test('an address is one account whatever its case and spaces', async () => {
    const { body } = await register({ email: 'Dana@Example.com' });
    expect((await logIn('dana@example.com ')).body.user).toEqual(body.user);
    expect(await register({ email: ' DANA@example.com' })).toMatchObject({
      status: 409,
      body: { code: 'email_taken', fields: { email: expect.any(String) } },
    });
  });

  test('each wrong field is named, and nobody can register as an admin', async () => {
    const { status, body } = await register({
      email: 'lee',
      password: 'short',
      displayName: 'a\0',
      role: 'admin',
    });
    expect(status).toBe(422);
    expect(Object.keys(body.fields).sort()).toEqual(['displayName', 'email', 'password', 'role']);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { user } = await school.parent();
    const wrong = await logIn(user.email, 'not the password');
    expect(wrong.status).toBe(401);
    expect(await logIn('nobody@example.com')).toEqual(wrong);
  });

  test('a password matches however the keyboard composes its accents', async () => {
    await register({ email: 'zoe@example.com', password: 'caf\u00e9 au lait' });
    expect((await logIn('zoe@example.com', 'cafe\u0301 au lait')).status).toBe(200);
  });

  test('the database holds no password or token', async () => {
    const { accessToken, refreshToken } = await school.parent();
    const stored = JSON.stringify([
      await school.db.select().from(users),
      await school.db.select().from(tokenPairs),
    ]);
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, accessToken, refreshToken])
      expect(stored).not.toContain(secret);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and neither token stands in for the other', async () => {
    const signed = await school.parent();
    expect(await me({ accessToken: signed.refreshToken })).toBe(401);
    expect((await refresh({ refreshToken: signed.accessToken })).status).toBe(401);
    school.clock.advance(15 * MINUTE - 1);
    expect(await me(signed)).toBe(200);
    school.clock.advance(1);
    expect(await me(signed)).toBe(401);
    expect(await me((await refresh(signed)).body)).toBe(200);
  });

  test('a refresh whose reply is lost can be retried for a minute from its first use', async () => {
    const signed = await school.parent();
    const first = await refresh(signed);
    school.clock.advance(59 * SECOND);
    const second = await refresh(signed);
    school.clock.advance(SECOND);
    expect((await refresh(signed)).status).toBe(401);
    for (const { body } of [first, second]) {
      expect(await me(body)).toBe(200);
      expect((await refresh(body)).status).toBe(200);
    }
  });

  test('a sign-in lasts while it is used, and ends after 60 idle days', async () => {
    let signed = await school.parent();
    for (let round = 0; round < 2; round++) {
      school.clock.advance(59 * DAY);
      signed = (await refresh(signed)).body;
      expect(await me(signed)).toBe(200);
    }
    school.clock.advance(60 * DAY);
    expect((await refresh(signed)).status).toBe(401);
  });

  test("signing out ends all of that device's tokens at once, and no other's", async () => {
    const phone = await school.parent();
    const laptop = (await logIn(phone.user.email)).body;
    const renewed = (await refresh(phone)).body;
    await school.call(null, routes.logout, { body: { refreshToken: phone.refreshToken } });
    expect([await me(phone), await me(renewed), await me(laptop)]).toEqual([401, 401, 200]);
    expect((await refresh(renewed)).status).toBe(401);
  });

  test('expired rows are removed', async () => {
    await school.parent();
    school.clock.advance(1000 * DAY + HOUR);
    await school.runJobs();
    school.clock.advance(DOUBT_LASTS);
    await school.runJobs();
    for (const table of [signIns, tokenPairs, attempts])
      expect(await school.db.$count(table)).toBe(0);
  });
});
