import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { Share } from 'react-native';
import { DAY } from '../../src/rules/time';
import { deletionRoutes } from '../../src/types/deletion';
import { therapistRoutes } from '../../src/types/therapists';
import { ticketRoutes } from '../../src/types/tickets';
import { fill, fireEvent, openApp, press, school, screen, see, waitFor } from '../phone';
import { links } from '../phone/standIns/linking';
import { bookedSession, bookingsOf, expectErrorBeside } from '../phone/steps';

const row = (name) => screen.findByRole('button', { name });
const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function openReview() {
  await openApp(await school.admin());
  await press('Therapists');
  await press('Maya Therapist');
}

test('9. Verified badge', async () => {
  const family = await school.family();
  await school.therapist();
  await school.therapist({ displayName: 'Noor' });

  await openReview();
  await see('MSc Speech and Language Therapy');
  await press('Give the badge');
  await press('Remove the badge');
  await press('Give the badge');
  await row('Remove the badge');

  await openApp(family);
  await press('Find a therapist');
  expect(await row('Maya Therapist')).toHaveTextContent(/Verified/);
  expect(await row('Noor')).not.toHaveTextContent(/Verified/);
  await press('Maya Therapist');
  await see('Choose a time');
  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

test('the profile form warns that new qualifications remove the badge, and they do', async () => {
  const therapist = await school.therapist();
  const verify = { params: { id: therapist.user.id }, body: { verified: true } };
  await school.call(await school.admin(), therapistRoutes.reviewTherapist, verify);
  links.initial = 'onlinekidstherapy://profile';
  await openApp(therapist);

  await see(/Changing your qualifications removes your verified badge/);
  fireEvent.changeText(screen.getByDisplayValue(/MSc/), 'PhD');
  await press('Save profile');

  await gone('Save profile');
  expect((await school.call(therapist, therapistRoutes.myProfile)).verified).toBe(false);
});

test('a suspended therapist reads why, and is back once reinstated', async () => {
  const therapist = await school.therapist();
  await openReview();
  await press('Suspend');
  await press('Suspend therapist');
  await expectErrorBeside('Reason', /Give a reason/);
  await fill({ Reason: 'Registration has lapsed.' });
  await press('Suspend therapist');
  await see('Suspended');

  await openApp(therapist);
  await see('Your account is suspended');
  await see('The school says: Registration has lapsed.');

  await openReview();
  await press('Reinstate');
  await see('Approved');
  expect((await school.call(therapist, therapistRoutes.myProfile)).status).toBe('approved');
});

test('home shows what is waiting, and a notification opens its ticket', async () => {
  const parent = await school.parent();
  await school.admin();
  await school.applicant();
  const body = { id: randomUUID(), subject: 'No sound', body: 'We could not hear.' };
  await school.call(parent, ticketRoutes.createTicket, { body });
  await school.call(parent, deletionRoutes.requestDeletion);
  await school.advance(18 * DAY);

  await openApp(await school.admin());
  expect(await row('Therapists')).toHaveTextContent(/1 to review/);
  expect(await row('Support')).toHaveTextContent(/1 open ticket/);
  expect(await row('Data deletion')).toHaveTextContent(/1 request.*12 days left/);

  await press(/Notifications/);
  await press('A ticket needs a reply');
  await see('We could not hear.');
});

test('staff find a session and cancel it for a family, an hour before', async () => {
  const { family, therapist } = await bookedSession('2027-03-02T10:00:00Z');
  await school.booking(await school.family({ child: { name: 'Bo' } }), therapist);
  await school.setTime('2027-03-02T09:00:00Z');
  await openApp(await school.admin());
  await press('Upcoming sessions');
  await see('Bo with Maya Therapist');

  await fill({ 'Search by child, parent or therapist': 'ari' });
  await gone('Bo with Maya Therapist');
  await press(/Cancel for the family/);
  await press('Cancel session');

  await see(/Cancelled: .*Ari with Maya Therapist/);
  await see('Nothing matches');
  expect(await bookingsOf(family)).toMatchObject([{ status: 'cancelled' }]);
});

test('staff share a password link and free an address, and the user is told of both', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const parent = await school.parent();
  await openApp(await school.admin());
  await press('Accounts');
  await press('Dana Parent');

  await press('Make a password link');
  await press('Make the link');
  await press('Share link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^http.*\/reset\?token=./) });
  await press('Done');
  await press('Free this address');
  await press('Free the address');
  await see(/The earlier address is free/);

  await openApp(parent);
  await press(/Notifications/);
  await see('The school made a password link for you');
  await press('Your email address was removed');
  await row('Change the address');
});

test('an invited colleague becomes an admin, and can remove the first', async () => {
  await openApp(await school.admin());
  await press('Admins');
  await press('Invite an admin');
  const { value } = (await screen.findByLabelText('Link')).props;

  links.initial = `onlinekidstherapy://setup${new URL(value).search}`;
  await openApp();
  await fill({ 'Your name': 'Jo', Email: 'jo@example.com', Password: 'a long password' });
  await press('Create admin account');
  await press('Admins');
  await press('Remove Sam Admin');
  await press('Remove admin');

  await gone('Sam Admin');
  await see('Jo (you)');
});
