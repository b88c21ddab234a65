import { expect, test } from 'vitest';
import { DAY } from '../../../src/rules/time';
import { accountRoutes as routes } from '../../../src/types/accounts';
import { tokenIn } from '../../../test/support/builders';
import { PASSWORD } from '../../../test/support/school';
import { useSchool } from '../../../test/support/useSchool';
import { createPasswordLink, createSetupLink } from './links';

const school = await useSchool();

const setupLink = () => createSetupLink(school.db, school.clock.now());
const passwordLink = (email) => createPasswordLink(school.db, email, school.clock.now());
const setUp = (link, email) =>
  school.send(null, routes.setup, {
    body: { token: tokenIn(link), email, password: PASSWORD, displayName: 'Sam' },
  });
const reset = (link) =>
  school.send(null, routes.resetPassword, {
    body: { token: tokenIn(link), password: 'a new password' },
  });

test('set-up links make one admin, and a refused try does not spend them', async () => {
  const links = [await setupLink(), await setupLink()];
  const { email } = (await school.parent()).user;
  expect(links[0]).toMatch(/^\/setup\?token=[\w-]{43}$/);
  expect((await setUp(links[0], email)).status).toBe(409);
  expect((await setUp(await passwordLink(email), 'sam@example.com')).status).toBe(422);
  expect((await reset(links[0])).status).toBe(422);

  const replies = await Promise.all(links.map((link, n) => setUp(link, `sam${n}@example.com`)));
  expect(replies.map(({ body }) => body.user?.role ?? body.code).sort()).toEqual([
    'admin',
    'not_allowed',
  ]);
  expect(await setupLink()).toBeNull();
});

test('a password link works once, ends every sign-in and lifts a block', async () => {
  const before = await school.parent();
  const { email } = before.user;
  const logIn = async (password) =>
    (await school.send(null, routes.login, { body: { email, password } })).status;
  for (let count = 0; count < 10; count++) await logIn('forgotten');
  const [older, link] = [await passwordLink(email), await passwordLink(` ${email.toUpperCase()}`)];

  expect((await reset(link)).body.user).toEqual(before.user);
  expect((await school.send(before.accessToken, routes.me)).status).toBe(401);
  expect([await logIn(PASSWORD), await logIn('a new password')]).toEqual([401, 200]);
  expect([(await reset(link)).status, (await reset(older)).status]).toEqual([422, 422]);
});

test('a link lasts a day, and an unknown address gets none', async () => {
  const link = await passwordLink((await school.parent()).user.email);
  school.clock.advance(DAY);
  expect((await reset(link)).body.message).toContain('expired');
  expect(await passwordLink('nobody@example.com')).toBeNull();
});
