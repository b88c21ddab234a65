import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { availabilityRoutes } from '../../src/types/availability';
import { childRoutes } from '../../src/types/children';
import { fileRoutes } from '../../src/types/files';
import { noteRoutes } from '../../src/types/notes';
import { therapistRoutes } from '../../src/types/therapists';
import { ticketRoutes } from '../../src/types/tickets';
import { choose, fill, network, openApp, openTab, press, school, screen, see } from '../phone';
import { airplaneMode, storedText, untilSaved, untilSent, untilStored } from '../phone/offline';
import { expectTyped, gone, heldSession } from '../phone/steps';
import { pdf } from '../support/sampleFiles';

import { at } from '../support/sessions';
const noteOf = (who, booking) => school.call(who, noteRoutes.note, at(booking));

async function keep(side: string) {
  await choose(side);
  await press('Continue');
}

/** The therapist's app is open on a session whose note says "First." */
async function writtenNote() {
  const held = await heldSession();
  await school.note(held.therapist, held.booking, { summary: 'First.' });
  await openApp(held.therapist);
  await untilStored('First.');
  await press(/Ari, with Dana Parent/);
  return held;
}

test('a short note queued offline does not erase the full one, and both are shown', async () => {
  const { family, therapist, booking } = await heldSession();
  await openApp(therapist);
  await untilSaved();
  airplaneMode(true);
  await press('Write note');
  await fill({ 'Session summary': 'Short.' });
  await press('Save note');
  await untilStored('queued');
  await school.note(therapist, booking, {
    summary: 'The full note.',
    scores: [{ goalId: family.child.goals[0].id, score: 6 }],
  });

  airplaneMode(false);
  await press(/It was changed on another device/);
  expect((await noteOf(family, booking)).summary).toBe('The full note.');
  await press('Save note');
  await see('The full note.');
  await see('Short.');
  await keep('Keep both');
  await see(/Note saved/);
  expect(await noteOf(family, booking)).toMatchObject({
    summary: 'The full note.\n\nShort.',
    scores: [{ score: 6 }],
  });
});

test('an old draft warns of a correction made elsewhere, and keeps its own change', async () => {
  const { therapist, booking } = await writtenNote();
  await press('Edit note');
  await fill({ 'Home activities': 'x' });
  await press('Back');
  await school.note(therapist, booking, { summary: 'Corrected.' });

  await press('Edit note');
  await see('Changed elsewhere since you began: Session summary.');
  await press('Bring in the changes');
  await screen.findByDisplayValue('Corrected.');
  expectTyped({ 'Home activities': 'x' });
});

test('a second correction made offline starts from the first', async () => {
  const { family, booking } = await writtenNote();
  for (const [from, fields] of [
    ['First.', { 'Session summary': 'Second.' }],
    ['Second.', { 'Home activities': 'Read.' }],
  ]) {
    airplaneMode(true);
    await press('Edit note');
    await screen.findByDisplayValue(from);
    await fill(fields);
    await press('Save note');
    await untilStored('queued');
    airplaneMode(false);
    await untilSent();
  }
  expect(await noteOf(family, booking)).toMatchObject({
    summary: 'Second.',
    homeActivities: 'Read.',
  });
});

test("a parent's saved copy follows a correction, whose earlier version can be read", async () => {
  const { family, therapist, booking } = await heldSession();
  await school.note(therapist, booking, { summary: 'Withdrawn words.' });
  await openApp(family);
  await untilStored('Withdrawn words.');
  await school.note(therapist, booking, { summary: 'Right words.' });
  airplaneMode(true);
  await see(/You're offline/);
  airplaneMode(false);
  await untilStored('Right words.');
  expect(await storedText()).not.toContain('Withdrawn');

  await press(/^Notifications/);
  await press(/Session note corrected/);
  await press('Earlier versions');
  await see('Withdrawn words.');
});

test('hours saved through Time off are there when Friday is added on Schedule', async () => {
  const therapist = await school.therapist({ blocks: [] });
  await openApp(therapist);
  await openTab('Schedule');
  await press(/Time off/);
  await press('Set weekly hours');
  await gone('No weekly hours yet');
  await press('Add hours on Monday');
  await press('Save hours');
  await see('Your hours are saved.');
  await press('Back');
  await press('Back');

  await screen.findByLabelText('Monday from');
  await press('Add hours on Friday');
  await fill({ 'Friday until': '9:30 am' });
  await press('Save hours');
  await see(/No 60-minute session fits in Friday 9:00 am to 9:30 am/);
  const { items } = await school.call(therapist, availabilityRoutes.myAvailability);
  expect(items.map(({ weekday }) => weekday)).toEqual([1, 5]);
});

test("a goal that the therapist adds survives the parent's rewording of another", async () => {
  const { family, therapist, booking } = await heldSession();
  await openApp(family);
  await openTab('Children');
  await press(/Age 6/);
  await fill({ 'Goal 2': 'Take turns in a game' });
  await school.note(therapist, booking, { newGoals: [{ id: randomUUID(), title: 'Whistle' }] });
  await press('Save');
  await see('Profile saved.');
  const { goals } = await school.call(family, childRoutes.child, at(family.child));
  expect(goals.filter(({ active }) => active).map(({ title }) => title)).toEqual([
    'Say the r sound',
    'Take turns in a game',
    'Whistle',
  ]);
});

test('an open share dialog does not share again what was unshared elsewhere', async () => {
  const { family, therapist } = await heldSession();
  const other = await school.therapist({ displayName: 'Noor Other' });
  await school.booking(family, other);
  const params = { id: family.child.id, fileId: randomUUID() };
  const file = await school.call(family, fileRoutes.uploadFile, {
    params,
    query: { name: 'a.pdf' },
    body: pdf(),
  });
  const share = (sharedWith) =>
    school.call(family, fileRoutes.shareFile, { ...at(file), body: { sharedWith } });
  await share([therapist.user.id]);
  await openApp(family);
  await openTab('Children');
  await press(/^Files for /);
  await press(/^Change sharing/);
  await press('Noor Other', 'checkbox');

  await share([]);
  await press('Save');
  await see('Shared with Noor Other');
  expect((await school.call(family, fileRoutes.file, at(file))).sharedWith).toEqual([
    other.user.id,
  ]);
});

test("Approve on a page left open does not lift a colleague's suspension", async () => {
  const applicant = await school.applicant();
  await openApp(await school.admin());
  await press(/1 to review/);
  await press(/Maya Therapist/);
  await screen.findByRole('button', { name: 'Approve' });
  await school.review(applicant, 'suspended', 'A complaint');
  await press('Approve');
  await see(/Nothing was saved/);
  await see('A complaint');
  expect((await school.call(applicant, therapistRoutes.myProfile)).status).toBe('suspended');
});

test('Close ticket shows a message that has just come, and leaves the ticket open', async () => {
  const parent = await school.parent();
  const ticket = await school.call(parent, ticketRoutes.createTicket, {
    body: { id: randomUUID(), subject: 'No sound', body: 'Help.' },
  });
  await openApp(await school.admin());
  await press(/1 open ticket/);
  await press(/No sound/);
  await see('Help.');
  await school.call(parent, ticketRoutes.replyToTicket, {
    ...at(ticket),
    body: { id: randomUUID(), body: 'One more thing.' },
  });
  await press('Close ticket');
  await see(/Not closed/);
  await see('One more thing.');
});

test('a resend after a lost reply does not undo a correction made meanwhile', async () => {
  const { family, therapist, booking } = await heldSession();
  await openApp(therapist);
  await press('Write note');
  await fill({ 'Session summary': 'First.', 'Home activities': 'Withdrawn.' });
  const reply = network.hold(noteRoutes.saveNote);
  await press('Save note');
  await reply.answered;
  await untilStored('queued');
  await school.note(therapist, booking, { summary: 'First.' });

  await openApp();
  await untilSent();
  expect(await noteOf(family, booking)).toMatchObject({ homeActivities: '', revision: 2 });
});

test('saving an open profile does not undo a rejection unread', async () => {
  const applicant = await school.applicant();
  await openApp(applicant);
  await press(/Your profile/);
  await fill({ 'About you': 'More about me.' });
  await school.review(applicant, 'rejected', 'No registration');
  await press('Save profile');
  await see(/Not saved yet.*No registration/);
  expect((await school.call(applicant, therapistRoutes.myProfile)).status).toBe('rejected');
});
