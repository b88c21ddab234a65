import { expect, test } from '@jest/globals';
import { DAY } from '../../src/rules/time';
import { childRoutes } from '../../src/types/children';
import { choose, fill, network, openApp, openTab, press, school, screen, see } from '../phone';
import { storage } from '../phone/standIns/asyncStorage';
import { keychain } from '../phone/standIns/keychain';
import { links } from '../phone/standIns/linking';
import { expectErrorBeside, expectTyped } from '../phone/steps';

const Password = 'a long password';

async function createAccount(role, fields) {
  await press('Create account');
  await choose(role);
  await fill(fields);
  await press('Create account');
}

async function signOut() {
  await press('Settings');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

test('8. Pending therapist hidden', async () => {
  const family = await school.family();
  await openApp();
  await createAccount('Therapist', { 'Your name': 'Noor', Email: 'noor@example.com', Password });
  await see('Waiting for approval');
  await press('Your profile');
  await press('Play', 'checkbox');
  await press('Save profile');
  await press('Your weekly hours');
  await press('Add hours on Wednesday');
  await press('Save hours');
  await see('Your hours are saved.');

  await openApp(family);
  await press('Find a therapist');
  await see('No therapists yet');

  await openApp(await school.admin());
  await press('Therapists');
  await press('Noor');
  await press('Approve');
  await see('Approved');

  await openApp(family);
  await press('Find a therapist');
  expect(await screen.findByRole('button', { name: 'Noor' })).toHaveTextContent(/Play/);
});

test('a sign-in lasts when the app is closed, but not when it is reinstalled', async () => {
  await openApp(await school.parent());
  await openApp();
  await see('Hello, Dana Parent');

  await storage.clear();
  expect(keychain.has('sign-in')).toBe(true);
  await openApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an address is one account whatever its case and spaces', async () => {
  await openApp();
  await createAccount(/Parent/, { 'Your name': 'Dana', Email: 'Dana@Example.com', Password });
  await signOut();

  const again = { 'Your name': 'Dana again', Email: 'dana@example.com ', Password };
  await createAccount(/Parent/, again);
  await expectErrorBeside('Email', /already/);
  expectTyped(again);

  await press('Back');
  await fill({ Email: again.Email, Password });
  await press('Sign in');
  await see('Hello, Dana');
});

test('a sign-in that has run out leads to Welcome, which says so', async () => {
  const parent = await school.parent();
  await school.advance(61 * DAY);

  await openApp(parent);

  await see('You were signed out. Please sign in again.');
  expect(keychain.has('sign-in')).toBe(false);
});

test("on a shared phone, the next parent sees nothing of the last one's child", async () => {
  await openApp(await school.family());
  await see('No sessions yet');
  const slow = network.hold(childRoutes.children);
  await openTab('Children');
  await slow.answered;
  await signOut();
  expect(keychain.has('sign-in')).toBe(false);

  await createAccount(/Parent/, { 'Your name': 'Lee', Email: 'lee@example.com', Password });
  await see('Hello, Lee');
  slow.release();
  await openTab('Children');

  await see('Tell us about your child');
  expect(screen.queryByText('Ari', { includeHiddenElements: true })).toBeNull();
});

test('a link that launches the app continues after the account is created', async () => {
  const therapist = await school.therapist();
  links.initial = `onlinekidstherapy://therapists/${therapist.user.id}`;
  await openApp();

  await createAccount(/Parent/, { 'Your name': 'Lee', Email: 'lee@example.com', Password });

  await see('Choose a time');
  await press('Back');
  await see('Hello, Lee');
});
