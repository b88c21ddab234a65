import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { notificationRoutes } from '../../src/types/notifications';
import { ticketRoutes as routes } from '../../src/types/tickets';
import { fill, network, openApp, press, school, screen, see, waitFor } from '../phone';
import { airplaneMode, untilSent, untilStored } from '../phone/offline';
import { bookedSession, bookingsOf, expectErrorBeside, expectTyped } from '../phone/steps';

const ask = (person, subject = 'No sound') =>
  school.call(person, routes.createTicket, {
    body: { id: randomUUID(), subject, body: 'We hear nothing.' },
  });

/** The texts of each of a person's tickets. */
async function conversationsOf(person) {
  const { items } = await school.call(person, routes.myTickets);
  const tickets = await Promise.all(
    items.map(({ id }) => school.call(person, routes.getTicket, { params: { id } })),
  );
  return tickets.map(({ messages }) => messages.map(({ body }) => body));
}

async function startTicket(person) {
  await openApp(person);
  await press('Get help');
  await see(/not for emergencies/);
  await press('Write to the school');
  await screen.findByLabelText('Subject');
}

async function reply(text) {
  await fill({ 'Your reply': text });
  await press('Send reply');
}

test('a parent asks, staff answer from the queue, and the parent is told, replies and closes', async () => {
  const parent = await school.parent();
  await ask(await school.applicant(), 'When am I approved?');
  await startTicket(parent);
  await fill({ Message: 'We hear nothing.' });
  await press('Send');
  await expectErrorBeside('Subject', /Say in a few words/);
  await fill({ Subject: 'No sound' });
  await press('Send');
  await see('Open');

  await openApp(await school.admin());
  await press(/2 open tickets/);
  await see('When am I approved?');
  await fill({ 'Search by subject, name or email': 'dana' });
  await waitFor(() => expect(screen.queryAllByText('When am I approved?').length).toBe(0));
  await press(/No sound/);
  await reply('Is the tablet muted?');
  await see('Answered');

  await openApp(parent);
  await press('Notifications, 1 unread');
  await press(/Sent: /);
  await see('Is the tablet muted?');
  await see('Sam Admin, school staff');
  await reply('It was. Thank you.');
  await see('Open');
  expectTyped({ 'Your reply': '' });
  await press('Close ticket');
  await see('Closed');
});

test('a Cancel that is too late leads to a ticket, from which staff cancel the session', async () => {
  const { family } = await bookedSession('2027-03-02T09:00:00Z', '2027-03-01T13:00:00Z');
  await openApp(family);
  await press('Tomorrow, 9:00 am');
  await press('Ask the school to cancel');
  await see('About this session');
  expectTyped({ Subject: 'Cancel our session on Tuesday 2 March' });
  await press('Send');
  await see('Open');

  await openApp(await school.admin());
  await press(/1 open ticket/);
  await press(/Cancel our session/);
  await see('Ari with Maya Therapist');
  await press(/^Cancel for the family/);
  await press('Cancel session');
  await see('Cancelled');
  expect(screen.queryByText('Cancel for the family')).toBeNull();
  expect(await bookingsOf(family)).toMatchObject([{ status: 'cancelled' }]);
});

test('a ticket written offline outlives the app, and is sent once although a reply is lost', async () => {
  const [admin, parent] = [await school.admin(), await school.parent()];
  await startTicket(parent);
  airplaneMode(true);
  await fill({ Message: 'We hear nothing.', Subject: 'No sound' });
  await untilStored('No sound');

  await openApp();
  await press('Get help');
  await see('Draft, not sent yet');
  await press('No sound');
  await screen.findByLabelText('Subject');
  expectTyped({ Subject: 'No sound', Message: 'We hear nothing.' });
  await press('Send');
  await see(/Waiting to send/);
  await untilStored('queued');

  // Whether the try made offline has reached the proxy yet varies, so requests are not counted.
  airplaneMode(false);
  network.fail('lostReply', { route: routes.createTicket, times: 1 });
  await untilSent();

  expect(await conversationsOf(parent)).toEqual([['We hear nothing.']]);
  expect((await school.call(admin, notificationRoutes.notifications)).items).toHaveLength(1);
});

test('a reply that is edited after its answer was lost arrives once, as edited', async () => {
  const applicant = await school.applicant();
  await ask(applicant);
  await openApp(applicant);
  await press('Get help');
  await press(/No sound/);

  network.fail('lostReply', { route: routes.replyToTicket });
  await reply('On Monday.');
  await waitFor(async () => expect((await conversationsOf(applicant))[0]).toHaveLength(2));
  await press('Edit reply');
  await fill({ 'Your reply': 'On Tuesday, I mean.' });
  network.mend();
  await press('Send reply');

  await waitFor(async () =>
    expect(await conversationsOf(applicant)).toEqual([['We hear nothing.', 'On Tuesday, I mean.']]),
  );
  await waitFor(() => expectTyped({ 'Your reply': '' }));
  await see('On Tuesday, I mean.');
});
