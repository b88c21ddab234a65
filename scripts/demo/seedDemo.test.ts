import { expect, onTestFinished, test } from 'vitest';
import { canJoin } from '../../src/rules/sessions';
import { accountRoutes } from '../../src/types/accounts';
import { bookingRoutes } from '../../src/types/bookings';
import { fileRoutes } from '../../src/types/files';
import { noteRoutes } from '../../src/types/notes';
import { notificationRoutes } from '../../src/types/notifications';
import { therapistRoutes } from '../../src/types/therapists';
import { ticketRoutes } from '../../src/types/tickets';
import { startSchool } from '../../test/support/school';
import { seedDemo } from './seedDemo';

test.each([
  ['at the hour of a weekly session', '2027-03-16T16:02:00-04:00', 'America/New_York'],
  ['just before midnight on a Saturday', '2027-10-30T23:51:30Z', 'Asia/Kolkata'],
])('started %s, the demo has a term of progress and a session to join', async (_, now, zone) => {
  const school = await startSchool({ now });
  onTestFinished(school.close);
  const { emails, password, joinable } = await seedDemo(school, zone);
  const signIn = (email) => school.call(null, accountRoutes.login, { body: { email, password } });

  expect(school.clock.now()).toBe(Date.parse(now));
  expect(canJoin(joinable, Date.parse(now))).toEqual({ allowed: true });
  expect((await signIn(emails.therapist)).user.id).toBe(joinable.therapistId);

  const parent = await signIn(emails.parent);
  const params = { id: joinable.childId };
  const { goals, notes, scores } = await school.call(parent, noteRoutes.progress, { params });
  expect(notes).toHaveLength(9);
  for (const goal of goals) {
    const line = scores.filter(({ goalId }) => goalId === goal.id);
    expect(line.at(-1).score).toBeGreaterThan(line[0].score);
  }
  const sessions = await school.call(parent, bookingRoutes.bookings);
  expect(sessions.items.filter(({ status }) => status === 'booked').length).toBeGreaterThan(2);

  const unread = await school.call(parent, notificationRoutes.unread);
  expect(unread.count).toBeGreaterThan(0);
  expect(unread.count).toBeLessThan(9);
  const therapist = await signIn(emails.therapist);
  expect((await school.call(therapist, fileRoutes.files, { params })).items).toHaveLength(1);
  const tickets = await school.call(await signIn(emails.admin), ticketRoutes.ticketQueue);
  expect(tickets.items.map(({ status }) => status)).toEqual(['open', 'answered']);

  const staff = await school.call(await signIn(emails.admin), therapistRoutes.allTherapists);
  expect(staff.items).toHaveLength(5);
  expect(staff.items.filter(({ verified }) => verified)).toHaveLength(2);
  expect(staff.items[0]).toMatchObject({ email: emails.applicant, status: 'pending' });
});
