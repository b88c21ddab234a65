import { describe, expect, test } from 'vitest';
import { accountRoutes } from '../../../src/types/accounts';
import { staffRoutes } from '../../../src/types/staff';
import { tokenIn } from '../../../test/support/builders';
import { PASSWORD } from '../../../test/support/school';
import { at } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool({ mail: true });
const { call, send, mailbox } = school;
const NEW_PASSWORD = 'plum tree ladder';
const change = (who, password) =>
  send(who.accessToken, accountRoutes.changePassword, {
    body: { currentPassword: PASSWORD, password },
  });
const linkFor = async ({ user }) =>
  tokenIn((await call(await school.admin(), staffRoutes.makePasswordLink, at(user))).path);
const check = (token) => send(null, accountRoutes.checkLink, { body: { token } });

describe('a new password', () => {
  test('ends a link that staff made, which until then says whose account it opens', async () => {
    const parent = await school.parent();
    const token = await linkFor(parent);
    const { id, email, displayName } = parent.user;
    expect((await check(token)).body).toEqual({ account: { id, email, displayName } });

    await change(parent, NEW_PASSWORD);
    expect((await check(token)).status).toBe(422);
    expect(
      (await send(null, accountRoutes.resetPassword, { body: { token, password: PASSWORD } }))
        .status,
    ).toBe(422);
  });

  test('can be sent again after a lost reply', async () => {
    const parent = await school.parent();
    expect([
      (await change(parent, NEW_PASSWORD)).status,
      (await change(parent, NEW_PASSWORD)).status,
      (await change(parent, 'another one entirely')).status,
    ]).toEqual([204, 204, 422]);
  });

  test.each(['password', '12345678', 'Password1', '١٢٣٤٥٦٧٨', '88888888'])(
    'is not %s, by any route',
    async (password) => {
      const parent = await school.parent();
      const token = await linkFor(parent);
      const account = {
        email: 'new@example.com',
        displayName: 'Lee',
        role: 'parent',
        password,
        token,
      };
      for (const reply of [
        await change(parent, password),
        ...(await Promise.all(
          [accountRoutes.register, accountRoutes.setup, accountRoutes.resetPassword].map((route) =>
            send(null, route, { body: account }),
          ),
        )),
      ]) {
        expect(reply.body.fields).toEqual({
          password: expect.stringContaining('too easy to guess'),
        });
      }
      expect((await check(token)).status).toBe(200);
    },
  );
});

describe('a confirmed address', () => {
  const move = (who, email, password = PASSWORD) =>
    send(who, accountRoutes.changeEmail, { body: { email, password } });
  const confirm = async (who, address) =>
    send(who, accountRoutes.confirmEmail, { body: { code: await mailbox.codeFor(address) } });

  test('changes with the password and a code sent to the new one, and the old one is told', async () => {
    const parent = await school.confirmed(await school.parent());
    const { email } = parent.user;
    expect((await move(parent, 'moved@example.com', 'wrong')).status).toBe(422);
    expect((await move(parent, 'moved@example.com')).body).toMatchObject({
      email,
      pendingEmail: 'moved@example.com',
    });

    const { body } = await confirm(parent, 'moved@example.com');
    expect(body).toMatchObject({
      email: 'moved@example.com',
      pendingEmail: null,
      emailConfirmedAt: expect.any(String),
    });
    expect((await mailbox.to(email)).map(({ subject }) => subject)).toEqual([
      'Your email address was changed',
    ]);
    expect(
      (await send(null, accountRoutes.login, { body: { email, password: PASSWORD } })).status,
    ).toBe(401);
  });

  test('stays if the new one is taken, before the code or meanwhile', async () => {
    const [parent, other] = [await school.confirmed(await school.parent()), await school.parent()];
    expect((await move(parent, other.user.email)).status).toBe(409);

    await move(parent, 'wanted@example.com');
    const code = await mailbox.codeFor('wanted@example.com');
    await school.parent({ email: 'wanted@example.com' });
    expect((await send(parent, accountRoutes.confirmEmail, { body: { code } })).status).toBe(409);
    expect((await move(parent, parent.user.email)).body).toMatchObject({
      email: parent.user.email,
      pendingEmail: null,
    });
  });
});

test("a pasted address loses its direction mark, and a code takes any script's digits", async () => {
  const { user } = await school.confirmed(await school.parent());
  const email = `\u200e${user.email}\u202c`;
  await call(null, accountRoutes.requestCode, { body: { email } });
  const code = (await mailbox.codeFor(user.email)).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  expect((await call(null, accountRoutes.verifyCode, { body: { email, code } })).user.id).toBe(
    user.id,
  );
});

test("a stranger's wrong codes do not close code sign-in at home", async () => {
  const { email } = (await school.confirmed(await school.parent())).user;
  for (let count = 0; count < 21; count++) {
    await school.app.inject({
      method: 'POST',
      url: '/api/auth/code/verify',
      remoteAddress: '192.0.2.1',
      payload: { email, code: '000000' },
    });
  }
  await call(null, accountRoutes.requestCode, { body: { email } });
  expect(
    (
      await send(null, accountRoutes.verifyCode, {
        body: { email, code: await mailbox.codeFor(email) },
      })
    ).status,
  ).toBe(200);
});
