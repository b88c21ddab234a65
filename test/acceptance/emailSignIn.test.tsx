import { beforeEach, expect, test } from '@jest/globals';
import { DAY, MINUTE } from '../../src/rules/time';
import { credentials } from '../../src/services/credentials';
import { accountRoutes } from '../../src/types/accounts';
import { fill, openApp, press, school, screen, see, waitFor } from '../phone';
import { expectErrorBeside, expectTyped } from '../phone/steps';

const CODE = 'Six-digit code';
const BANNER = /Confirm your email address/;
const Email = 'dana@example.com';
const Password = 'correct horse battery';
const newPassword = 'a new long password';

beforeEach(() => school.reset({ mail: true }));

const logIn = (password) =>
  school.send(null, accountRoutes.login, { body: { email: Email, password } });

async function enterMailedCode() {
  await screen.findByLabelText(CODE);
  await fill({ [CODE]: await school.mailbox.codeFor(Email) });
}

async function askForCode(entrance) {
  await school.confirmed(await school.parent({ email: Email }));
  await openApp();
  await screen.findByRole('button', { name: 'Sign in with an email code' });
  await fill({ Email });
  await press(entrance);
  await press('Email me a code');
  await screen.findByLabelText(CODE);
}

test('a confirmed address is changed from Settings, with a code sent to the new one', async () => {
  await school.reset({ mail: true });
  await openApp(await school.confirmed(await school.parent()));
  await press('Settings');
  await press('Change email address');
  await fill({ Email: 'moved@example.com', Password: 'correct horse battery' });
  await press('Save and send a code');
  await see(/^Enter the code that we sent to moved@example.com/);
  await fill({ 'Six-digit code': await school.mailbox.codeFor('moved@example.com') });
  await see('You now sign in with moved@example.com.');
});

test('a wrong code is explained, and the first mail’s code signs in after asking again', async () => {
  await askForCode('Sign in with an email code');
  const code = await school.mailbox.codeFor(Email);
  await fill({ [CODE]: code === '000000' ? '000001' : '000000' });
  await expectErrorBeside(CODE, /That code is wrong/);
  expectTyped({ [CODE]: '' });

  await press('Send a new code');
  await see('If the address is confirmed, a new code is on its way.');
  expect(await school.mailbox.to(Email)).toHaveLength(2);
  await fill({ [CODE]: `${code.slice(0, 3)} ${code.slice(3)}` });
  await see('Hello, Dana Parent');
});

test('a forgotten password is replaced, with a second code if the first runs out', async () => {
  await askForCode('Forgot password');
  await enterMailedCode();
  await fill({ 'New password': newPassword });
  await school.advance(10 * MINUTE);
  await press('Save password');
  await see(/That code has run out/);

  await press('Email me a code');
  await enterMailedCode();
  await fill({ 'New password': newPassword });
  await press('Save password');
  await see('Hello, Dana Parent');
  expect((await logIn(newPassword)).status).toBe(200);
});

test('a mistyped address is corrected and confirmed, and Home stops asking', async () => {
  await openApp(await school.parent({ email: 'dnaa@example.com' }));
  await press(BANNER);
  await see('A code is on its way to dnaa@example.com.');
  await press('Change the address');
  await fill({ Email, Password });
  await press('Save and send a code');
  await enterMailedCode();
  await see(`${Email} is confirmed.`);
  await press('Done');
  await see('No sessions yet');
  await waitFor(() => expect(screen.queryAllByText(BANNER).length).toBe(0));
  expect((await credentials.load()).user.email).toBe(Email);
});

test('a sign-in that 0.1.0 stored still works, and is asked to confirm', async () => {
  const parent = await school.parent({ email: Email });
  delete parent.user.emailConfirmedAt;
  await school.advance(DAY);
  await openApp(parent);
  await press(BANNER);
  await press('Email me a code');
  await enterMailedCode();
  await see(`${Email} is confirmed.`);
});

test('a wrong current password is explained and signs nobody out', async () => {
  await openApp(await school.parent({ email: Email }));
  await press('Settings');
  await press('Change password');
  await fill({ 'Current password': 'a guess', 'New password': newPassword });
  await press('Save password');
  await expectErrorBeside('Current password', 'That is not your current password.');
  await fill({ 'Current password': Password });
  await press('Save password');
  await see(/Your password is changed/);
  expect((await logIn(newPassword)).status).toBe(200);
});

test('with no mail set up, codes are hidden and the school is the way back in', async () => {
  await school.reset();
  await openApp();
  await press('Forgot password');
  await see('Ask the school for a link to set a new password.');
  expect(screen.queryByText(/email code/)).toBeNull();
});
