import { expect } from '@jest/globals';
import type { Signed } from '../../src/types/accounts';
import { bookingRoutes } from '../../src/types/bookings';
import { fireEvent, press, school, screen, see, waitFor, within } from '.';

/** From a parent's Home to the therapist's open times. */
export async function openTherapist({ user }: Signed) {
  await press('Find a therapist');
  await press(user.displayName);
  await screen.findAllByRole('radio');
}

/** A family with a session at `startAt`. The server's clock is then moved to `now`, if given. */
export async function bookedSession(startAt: string, now?: string) {
  const family = await school.family();
  const therapist = await school.therapist();
  const booking = await school.booking(family, therapist, { startAt });
  if (now) await school.setTime(now);
  return { family, therapist, booking };
}

/** A session on Tuesday from 9:00 that both sides joined, an hour after its end. */
export async function heldSession() {
  const held = await bookedSession('2027-03-02T09:00:00Z', '2027-03-02T09:00:00Z');
  await school.join(held.booking, held.family, held.therapist);
  await school.setTime('2027-03-02T11:00:00Z');
  return held;
}

export async function score(goal: string, points: number | string) {
  const choices = within(await screen.findByLabelText(`Score for ${goal}`));
  fireEvent.press(choices.getByRole('radio', { name: String(points) }));
}

export const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const bookingsOf = async (person: Signed) =>
  (await school.call(person, bookingRoutes.bookings)).items;

/** The smallest part of the screen that holds both the message and any input holds this one. */
export async function expectErrorBeside(label: string, message: string | RegExp) {
  let around = await see(message);
  while (!around.findAll((node) => node.type === 'TextInput').length) around = around.parent;
  expect(within(around).getByLabelText(label)).toBeOnTheScreen();
  expect(within(around).getAllByRole('alert')).toHaveLength(1);
}

export function expectTyped(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
}
