import { expect, jest, test } from '@jest/globals';
import { AccessibilityInfo } from 'react-native';
import { choose, openApp, openTab, press, school, screen, see, waitFor, within } from '../phone';
import { bookedSession, openTherapist } from '../phone/steps';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const announced = (message) => waitFor(() => expect(announce).toHaveBeenCalledWith(message));

function expectEveryControlNamed() {
  const controls = screen.getAllByRole(/^(button|tab|radio|checkbox)$/);
  for (const control of controls) expect(control).toHaveAccessibleName(/\S/);
}

test('a form says what is wrong, and its fields and switches are named', async () => {
  await openApp();
  expect(screen.getByRole('heading', { name: 'Online Kids Therapy' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show what you typed');
  expect(screen.getByRole('button', { name: 'Hide what you typed' })).toBeOnTheScreen();

  await press('Sign in');

  const [first] = await screen.findAllByRole('alert');
  await announced(within(first).getByText(/./).props.children);
  expectEveryControlNamed();
});

test('Home has a heading and a selected tab, and a disabled button gives its reason', async () => {
  const { family } = await bookedSession('2027-03-02T09:00:00.000Z', '2027-03-02T08:00:00.000Z');
  await openApp(family);

  const join = await screen.findByRole('button', { name: /^Join/ });
  expect(join).toBeDisabled();
  expect(join.props.accessibilityHint).toMatch(/You can join from 8:50 am/);
  expect(screen.getByRole('heading', { name: /^Hello, Dana/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Upcoming');
  expectEveryControlNamed();

  await openTab('Children');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Children');
});

test('booking reads out the chosen day and time, and announces a refusal', async () => {
  const therapist = await school.therapist();
  await openApp(await school.family());
  await openTherapist(therapist);

  await choose('9:00 am');
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Tue 2 Mar');
  expect(screen.getByRole('radio', { name: '9:00 am' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '10:00 am' })).not.toBeChecked();
  expectEveryControlNamed();

  await school.booking(await school.family(), therapist);
  await press(/^Confirm/);
  await announced(expect.stringMatching(/just taken/));
});

test('a dialog has a heading, and answers that name what they do', async () => {
  const { family } = await bookedSession('2027-03-05T09:00:00.000Z');
  await openApp(family);
  await press('Fri 5 Mar, 9:00 am');
  await press('Cancel session');

  expect(await screen.findByRole('heading', { name: 'Cancel this session?' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep it' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Yes, cancel it' })).toBeEnabled();
});

test('a chart is one picture whose label holds its scores', async () => {
  const start = '2027-03-02T09:00:00.000Z';
  const { family, therapist, booking } = await bookedSession(start, start);
  await school.note(therapist, booking, {
    scores: [{ goalId: family.child.goals[0].id, score: 4 }],
  });
  await openApp(family);
  await openTab('Progress');

  await see('Worked well today.');
  expect(screen.getByRole('img', { name: 'Say the r sound. 2 Mar: 4 of 10' })).toBeOnTheScreen();
});
