import { expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { MINUTE } from '../../src/rules/time';
import { accountRoutes } from '../../src/types/accounts';
import { notificationRoutes as routes } from '../../src/types/notifications';
import { schoolRoutes } from '../../src/types/school';
import { fill, network, openApp, passTime, press, school, screen, see, waitFor } from '../phone';
import { emit, firebase } from '../phone/standIns/firebase';
import { answers, openSettings, prompts } from '../phone/standIns/permissions';
import { bookedSession } from '../phone/steps';

const START = '2027-03-03T10:00:00Z';
const DAY_BEFORE = '2027-03-02T10:00:00Z';
const TOKEN = 'phone:token-1';

/** A family with a session, at a school with push, on a build with Firebase. */
async function withPush() {
  await school.reset({ push: true, mail: true });
  firebase.configured = true;
  const session = await bookedSession(START, DAY_BEFORE);
  await openApp(session.family);
  return session;
}

/** Waits until the server has answered the phone's registration, which `cause` leads to. */
async function registering(cause: () => unknown) {
  const reply = network.hold(routes.registerDevice);
  await cause();
  await reply.answered;
  reply.release();
}

async function turnOnReminders() {
  await press(/^Notifications/);
  await registering(() => press('Turn on reminders'));
  await press('Back');
}

test('with no Firebase files, a reminder shows under the bell and opens its session', async () => {
  await school.reset({ push: true });
  const { family } = await bookedSession(START, DAY_BEFORE);
  await openApp(family);

  await press('Notifications, 1 unread');
  await see('New');
  await see('Speech therapy for Ari with Maya Therapist');
  expect(screen.queryByText('Turn on reminders')).toBeNull();
  await press(/Session reminder/);
  await screen.findByRole('heading', { name: 'Session' });
  await press('Back');
  await press('Back');

  await screen.findByRole('button', { name: 'Notifications' });
  expect(prompts).toEqual([]);
});

test('nothing is offered where the school has no push', async () => {
  firebase.configured = true;
  const reply = network.hold(schoolRoutes.school);
  await openApp(await school.family());
  await reply.answered;
  reply.release();

  await press('Settings');
  await see(/always show under the bell on Home\.$/);
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect([prompts, firebase.issued]).toEqual([[], 0]);
});

test('with permission refused, the app says where reminders are and links to settings', async () => {
  answers.notifications = 'blocked';
  await withPush();
  await press('Notifications, 1 unread');
  expect(prompts).toEqual([]);

  await press('Turn on reminders');
  await see(/Reminders still show in the app/);
  await see('Session reminder');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(firebase.issued).toBe(0);
});

test('a push updates the bell, and its tap opens the note, also from a cold start', async () => {
  const { therapist, booking } = await withPush();
  await turnOnReminders();
  firebase.token = 'phone:renewed';
  await registering(() => emit('token', firebase.token));
  await school.setTime(START);
  await school.note(therapist, booking, { summary: 'Rolled the r twice.' });
  const [message] = await school.phones.to('phone:renewed');

  act(() => emit('message', message));
  await screen.findByRole('button', { name: 'Notifications, 2 unread' });
  act(() => emit('tap', message));
  await see('Rolled the r twice.');

  firebase.launchedBy = message!;
  await openApp();
  await see('Rolled the r twice.');
  await press('Back');
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
});

test('a preference is saved, and goes back with the reason when it cannot be', async () => {
  const { family } = await withPush();
  await press('Settings');
  await see('Emails start once you have confirmed your address.');
  await press('Email', 'checkbox');
  await waitFor(async () =>
    expect(await school.call(family, routes.preferences)).toMatchObject({ email: false }),
  );

  network.fail('offline', { route: routes.savePreferences });
  await press('Phone alerts', 'checkbox');
  await see(/No answer came from the school/);
  expect(screen.getByRole('checkbox', { name: 'Phone alerts' })).toBeChecked();
  await screen.findByRole('checkbox', { name: 'Email', checked: false });
});

async function signOutInAirplaneMode() {
  await turnOnReminders();
  network.fail('offline');
  firebase.online = false;
  await press('Settings');
  await press('Sign out');
  await screen.findByLabelText('Password');
  await waitFor(() =>
    expect([network.count(accountRoutes.logout), firebase.refused]).toEqual([1, 1]),
  );
  network.mend();
}

test('after an offline sign-out, the phone ends its token once it is online', async () => {
  await withPush();
  await signOutInAirplaneMode();
  expect(firebase.token).toBe(TOKEN);

  firebase.online = true;
  await waitFor(async () => {
    await passTime(MINUTE);
    expect(firebase.token).toBeUndefined();
  });
});

test('on a shared phone, the next user takes the token, and gets nothing of the last', async () => {
  const { therapist, booking } = await withPush();
  await signOutInAirplaneMode();
  const next = { email: 'next@example.com', password: 'a long password' };
  const body = { ...next, displayName: 'Noor', role: 'parent' } as const;
  await school.call(null, accountRoutes.register, { body });
  await fill({ Email: next.email, Password: next.password });
  await registering(() => press('Sign in'));

  await school.setTime(START);
  await school.note(therapist, booking);
  expect(firebase.token).toBe(TOKEN);
  expect(await school.phones.to(TOKEN)).toEqual([]);
});
