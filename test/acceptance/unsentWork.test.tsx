import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import manifest from '../../package.json';
import { DAY } from '../../src/rules/time';
import { accountRoutes } from '../../src/types/accounts';
import { childRoutes } from '../../src/types/children';
import { deletionRoutes } from '../../src/types/deletion';
import { photoRoutes } from '../../src/types/files';
import { noteRoutes } from '../../src/types/notes';
import { ticketRoutes } from '../../src/types/tickets';
import { fill, network, openApp, openTab, press, school, screen, see, waitFor } from '../phone';
import { airplaneMode, storedText, untilSaved, untilSent, untilStored } from '../phone/offline';
import { emptyDisk } from '../phone/standIns/blobUtil';
import { pickers } from '../phone/standIns/pickers';
import { bookedSession, heldSession, score } from '../phone/steps';

const SUMMARY = 'Rolled three clear r sounds.';

async function queueNote(therapist) {
  await openApp(therapist);
  await untilSaved();
  airplaneMode(true);
  await press('Write note');
  await fill({ 'Session summary': SUMMARY });
  await score('Take turns', 5);
  await press('Save note');
  await see(/^Note kept on this device/);
}

test('a queued note stays queued when it is reopened and typed in, and its session shows it', async () => {
  const { family, therapist, booking } = await heldSession();
  await queueNote(therapist);
  await see('Note: waiting to send');
  await press('Edit note');
  await fill({ 'Session summary': `${SUMMARY}.` });
  await press('Back');
  await see(/without your later changes/);

  airplaneMode(false);
  await see('Draft, not sent yet');
  expect((await school.call(family, noteRoutes.note, { params: { id: booking.id } })).summary).toBe(
    SUMMARY,
  );
  await press(/Draft, not sent yet/);
  await press('Save note');
  await see(/^Note saved/);
  expect((await school.call(family, noteRoutes.note, { params: { id: booking.id } })).summary).toBe(
    `${SUMMARY}.`,
  );
});

test('an app that is too old says so, and keeps a note until it is updated', async () => {
  const { family, therapist, booking } = await heldSession();
  const readNote = () => school.call(family, noteRoutes.note, { params: { id: booking.id } });
  await queueNote(therapist);
  await untilStored(SUMMARY);

  const version = jest.replaceProperty(manifest, 'version', '0.1.0');
  try {
    await openApp();
    airplaneMode(false);
    await see(/^It is time to update this app/);
    await see('Note: waiting to send');
    await expect(readNote()).rejects.toThrow();
  } finally {
    version.restore();
  }

  await openApp();
  await untilSent();
  expect((await readNote()).summary).toBe(SUMMARY);
  expect(screen.queryByText(/^It is time to update/)).toBeNull();
});

test('a refused score names its goal', async () => {
  const { family, therapist } = await heldSession();
  await queueNote(therapist);
  await school.call(family, childRoutes.editChild, {
    params: { id: family.child.id },
    body: { goals: [family.child.goals[0]] },
  });
  airplaneMode(false);
  await press(/Not sent\. “Take turns”: This goal is no longer/);
  await score('Take turns', 'Not worked on');
  await press('Save note');
  await see(/^Note saved/);
});

test('on a connection that hangs, older notes stay due and the editor opens and closes at once', async () => {
  const { therapist } = await heldSession();
  await school.advance(3 * DAY);
  await openApp(therapist);
  await untilSaved();
  network.fail('silence');
  await openApp();
  await see('Earlier notes to write');
  await press('Write note');
  await fill({ 'Session summary': SUMMARY });
  await press('Save note');
  await see(/^Note kept on this device/);
  // A request gives up only after 20 seconds, and the banner would then be up.
  expect(screen.queryByText(/cannot reach the school/)).toBeNull();
});

test('with the server down, the banner does not blame the phone, and changes are disabled', async () => {
  const { family } = await bookedSession('2027-03-04T10:00:00Z');
  await openApp(family);
  await untilSaved();
  network.fail('unavailable');
  await press(/Maya Therapist/);
  await see(/We cannot reach the school just now/);
  expect(screen.queryByText(/You're offline/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  await press(/profile and goals/);
  expect(await screen.findByRole('button', { name: 'Delete this profile' })).toBeDisabled();
});

test('a photo that could not load comes back with the connection', async () => {
  const family = await school.family();
  await school.call(family, photoRoutes.saveChildPhoto, {
    params: { id: family.child.id },
    body: readFileSync('assets/icon.png'),
  });
  await openApp(family);
  await untilSaved();
  airplaneMode(true);
  await openTab('Children');
  await waitFor(() => expect(network.count(photoRoutes.childPhoto)).toBeGreaterThan(0));
  airplaneMode(false);
  expect(await screen.findByTestId('photo', { includeHiddenElements: true })).toBeTruthy();
  emptyDisk();
});

test('a new child whose photo is refused is said to be saved, also on leaving', async () => {
  await openApp(await school.parent());
  await press('Add your child');
  await fill({ "Child's name": 'Ari', Day: '1', Month: '2', Year: '2020' });
  pickers.choices = [
    { name: 'a.png', mime: 'image/png', bytes: readFileSync('assets/icon.png').subarray(0, 200) },
  ];
  await press('Add a photo');
  await press(/^Choose a photo/);
  await see('The photo changes when you save.');
  await press('Save');
  await see(/^The profile is saved, but not the photo/);
  await press('Back');
  await see(/All that is already saved stays/);
  emptyDisk();
});

test('a new password whose reply is lost is reported as saved', async () => {
  await openApp(await school.parent());
  await press('Settings');
  await press('Change password');
  await fill({ 'Current password': 'correct horse battery', 'New password': 'plum tree ladder' });
  network.fail('lostReply', { route: accountRoutes.changePassword, times: 1 });
  await press('Save password');
  await see(/Your password is changed/);
});

test.each(['therapist', 'admin'])(
  "a deletion wipes the %s's unsent words about the family",
  async (role) => {
    const { family, therapist } = await heldSession();
    const admin = await school.admin();
    await school.call(family, ticketRoutes.createTicket, {
      body: { id: randomUUID(), subject: 'About Ari', body: 'Help.' },
    });
    if (role === 'therapist') {
      await openApp(therapist);
      await press('Write note');
      await fill({ 'Session summary': 'Private words.' });
    } else {
      await openApp(admin);
      await press(/1 open ticket/);
      await press(/About Ari/);
      await fill({ 'Your reply': 'Private words.' });
    }
    await untilStored('Private words.');

    await school.call(family, deletionRoutes.requestDeletion);
    await school.call(admin, deletionRoutes.completeDeletion, {
      params: { userId: family.user.id },
    });
    await openApp();
    await waitFor(async () => expect(await storedText()).not.toMatch(/Private words|Ari|Dana/));
    if (role === 'admin') await press(/No open tickets/);
    await see(/We removed 1 unsent draft/);
  },
);

test('deleting a child who has had a session can be undone until staff complete it', async () => {
  const { family } = await heldSession();
  await openApp(family);
  await openTab('Children');
  for (const undo of [true, false]) {
    await press(/Age 6/);
    await press('Delete this profile');
    await press('Delete profile');
    await see(/The school will erase Ari's record by Thursday 1 April/);
    if (undo) await press('Undo deletion of Ari');
  }

  await openApp(await school.admin());
  await press(/1 request/);
  await press('Complete deletion for Ari');
  await press('Delete for good');
  await see('Ari’s data is deleted.');
  expect((await school.call(family, deletionRoutes.myChildDeletions)).items).toEqual([]);
});
