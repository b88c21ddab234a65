import { expect, test } from '@jest/globals';
import { DAY } from '../../src/rules/time';
import { bookingRoutes } from '../../src/types/bookings';
import { childRoutes } from '../../src/types/children';
import { noteRoutes } from '../../src/types/notes';
import { notificationRoutes } from '../../src/types/notifications';
import { fill, network, openApp, openTab, press, school, screen, see, waitFor } from '../phone';
import { airplaneMode, storedText, untilSent, untilStored } from '../phone/offline';
import { failReads, storage } from '../phone/standIns/asyncStorage';
import { expectTyped, heldSession, openTherapist } from '../phone/steps';

const PASSWORD = 'correct horse battery';

const SUMMARY = 'Rolled three clear r sounds.';

const notesOf = async (family) =>
  (await school.call(family, noteRoutes.progress, { params: { id: family.child.id } })).notes;

async function signIn({ user }) {
  await fill({ Email: user.email, Password: PASSWORD });
  await press('Sign in');
}

async function typeNote(therapist) {
  await openApp(therapist);
  await press('Write note');
  await fill({ 'Session summary': SUMMARY });
  await untilStored(SUMMARY);
}

test('10. Offline reading', async () => {
  const { family, therapist, booking } = await heldSession();
  await school.note(therapist, booking, { summary: SUMMARY });
  await school.booking(family, therapist, { startAt: '2027-03-03T09:00:00Z' });
  await openApp(family);
  await untilStored(SUMMARY);
  await openTherapist(therapist);

  airplaneMode(true);
  await see(/You're offline/);
  await see('You need a connection to book');
  expect(screen.getByRole('button', { name: /Confirm/ })).toBeDisabled();

  await openApp();
  await see('Tomorrow, 9:00 am');
  await see(/You're offline/);
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  await openTab('Children');
  await see('Ari');
  await openTab('Progress');
  await see(SUMMARY);

  await school.note(therapist, booking, { summary: 'Edited meanwhile.' });
  airplaneMode(false);
  await see('Edited meanwhile.');
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test('what is saved is encrypted, and follows a change whose screens were never opened', async () => {
  const { therapist } = await heldSession();
  await typeNote(therapist);
  await press('Save note');

  await waitFor(async () => expect(await storedText()).toMatch(/sessionAt.*2027-03-02/));
  const raw = (await storage.multiGet(await storage.getAllKeys())).map(([, value]) => value);
  const decoded = raw.map((value) => `${value} ${Buffer.from(value, 'base64')}`).join();
  expect(decoded).not.toMatch(/Rolled three|childName/);
});

test('a draft survives the app being killed, an expired sign-in and a lost reply, and is saved once', async () => {
  const { family, therapist } = await heldSession();
  await typeNote(therapist);

  airplaneMode(true);
  await openApp();
  await press(/Draft, not sent yet/);
  await screen.findByLabelText('Session summary');
  expectTyped({ 'Session summary': SUMMARY });
  await press('Add a goal');
  await fill({ 'New goal': 'Whistle' });
  await press('Save note');
  await see(/Waiting to send/);

  await school.advance(61 * DAY);
  airplaneMode(false);
  await see(/You were signed out/);
  expect(await storedText()).not.toContain('dateOfBirth');

  network.fail('lostReply', { route: noteRoutes.saveNote, times: 1 });
  await signIn(therapist);
  await waitFor(async () => expect(await notesOf(family)).toHaveLength(1));
  await untilSent();

  expect(await notesOf(family)).toMatchObject([{ summary: SUMMARY, editedAt: null }]);
  const { goals } = await school.call(family, childRoutes.child, {
    params: { id: family.child.id },
  });
  expect(goals.filter((goal) => goal.title === 'Whistle')).toHaveLength(1);
  const { items } = await school.call(family, notificationRoutes.notifications);
  expect(items.filter(({ kind }) => kind === 'note_posted')).toHaveLength(1);
});

test('drafts that could not be read are not written over', async () => {
  const { therapist } = await heldSession();
  await typeNote(therapist);

  const mend = failReads(/drafts/);
  await openApp();
  await press('Write note');
  mend();
  await fill({ 'Session summary': 'Typed while the old draft was unread.' });
  await see(/could not store the draft/);

  await openApp();
  await press(/Draft, not sent yet/);
  await screen.findByLabelText('Session summary');
  expectTyped({ 'Session summary': SUMMARY });
});

test('a draft that the server refuses keeps its text and shows the reason', async () => {
  const { therapist, booking } = await heldSession();
  await typeNote(therapist);
  airplaneMode(true);
  await press('Save note');
  await see(/Waiting to send/);

  const params = { id: booking.id };
  await school.call(therapist, bookingRoutes.setOutcome, {
    params,
    body: { outcome: 'technical_failure' },
  });
  await school.call(therapist, bookingRoutes.cancelBooking, { params });
  airplaneMode(false);
  await press(/Not sent\. This session was cancelled/);
  await see(SUMMARY);
  await press('Discard draft');
  await press('Discard');
  await waitFor(async () => expect(await storedText()).not.toContain(SUMMARY));
});

test("on a shared phone nothing of A's is left for B, and A's draft is never sent", async () => {
  const { family, therapist } = await heldSession();
  const other = await school.therapist({ displayName: 'Noor Other' });
  await typeNote(therapist);
  await untilStored('dateOfBirth');
  network.fail('offline', { route: noteRoutes.saveNote });
  const slow = network.hold(childRoutes.children);
  await press('Save note');
  await see(/Waiting to send/);
  await slow.answered;

  await press('Settings');
  await press('Sign out');
  await see('You have 1 unsent draft');
  await press('Sign out anyway');
  await screen.findByLabelText('Email');
  network.mend();
  await signIn(other);
  slow.release();
  await untilStored('clients');

  expect(await storedText()).not.toMatch(/Ari|Rolled|Maya/);
  expect((await storage.getAllKeys()).join()).not.toContain(therapist.user.id);
  expect(screen.queryByText(/Ari/)).toBeNull();
  expect(await notesOf(family)).toEqual([]);
});
