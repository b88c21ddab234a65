import { act, fireEvent, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { credentials } from '../../src/services/credentials';
import type { Signed } from '../../src/types/accounts';
import { skipDeviceTime } from './deviceClock';
import { launch, quit } from './launch';
import { school } from './remoteSchool';

export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export { network } from './lifecycle';
export { school };

type Name = string | RegExp;

// Jest compiles a file when it is first asked for, which would stall the test that opens it.
for (const group of ['family', 'therapist', 'staff', 'session']) {
  require(`../../src/Screens/navigation/${group}Screens`);
}

/** Launches the whole app afresh: signed in as `person`, or else with whatever the phone holds. */
export async function openApp(person?: Signed) {
  quit();
  if (person) {
    const { accessToken, refreshToken, signInId, user } = person;
    await credentials.save({ accessToken, refreshToken, signInId, user });
  }
  launch(<App />);
  await screen.findAllByRole('heading');
}

/**
 * Waits for a control to be shown and ready, and taps it. `userEvent` is not used: its
 * asynchronous `act` overlaps with real replies.
 */
export async function press(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export const openTab = (name: Name) => press(name, 'tab');
export const choose = (name: Name) => press(name, 'radio');

/** Replaces the text of each field, by its label. */
export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Waits for text to be shown, and fails if it never is. */
export const see = async (text: Name) => (await screen.findAllByText(text))[0];

/** Lets time pass on the server and on the phone. */
export async function passTime(milliseconds: number) {
  await school.advance(milliseconds);
  act(() => skipDeviceTime(milliseconds));
}
