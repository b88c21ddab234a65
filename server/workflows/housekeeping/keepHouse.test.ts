import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '../../../src/rules/time';
import { accountRoutes } from '../../../src/types/accounts';
import { PASSWORD, startSchool } from '../../../test/support/school';
import { kindsOf } from '../../../test/support/sessions';
import { notifications } from '../../tables/notifications';
import { DOUBT_LASTS } from './trustedTime';

const YEAR = 365 * DAY;

async function newSchool() {
  const school = await startSchool({ mail: true });
  onTestFinished(school.close);
  return school;
}

test.each([true, false])(
  'a spell with the clock a year ahead loses nothing (run before: %s)',
  async (hasRun) => {
    const school = await newSchool();
    const [family, therapist] = [
      await school.confirmed(await school.family()),
      await school.therapist(),
    ];
    const session = await school.booking(family, therapist, { startAt: '2027-03-04T10:00:00Z' });
    if (hasRun) await school.runJobs();
    const signIn = (password) =>
      school.send(null, accountRoutes.login, { body: { email: family.user.email, password } });

    school.clock.advance(YEAR);
    await school.runJobs();
    const { accessToken } = (await signIn(PASSWORD)).body;
    for (let count = 0; count < 10; count++) await signIn('wrong');
    school.clock.advance(DAY);
    await school.runJobs();
    for (let count = 0; count < 10; count++) await signIn('wrong');

    school.clock.set(Date.parse(session.startAt) - DAY);
    expect((await signIn(PASSWORD)).status).toBe(200);
    expect((await school.send(null, accountRoutes.refresh, { body: family })).status).toBe(200);
    expect((await school.mailbox.to(family.user.email)).at(-1).subject).toMatch(
      /session coming up/,
    );
    expect(await kindsOf(school, therapist)).toEqual(['reminder_24h', 'session_booked']);
    expect((await school.send(accessToken, accountRoutes.me)).status).toBe(401);
  },
);

test('spent reminders are pruned, and other notifications after half a year', async () => {
  const school = await newSchool();
  await school.booking(await school.family(), await school.therapist(), {
    startAt: '2027-03-04T10:00:00Z',
  });
  async function leftAfter(time) {
    for (const step of [time, DOUBT_LASTS]) {
      school.clock.advance(step);
      await school.runJobs();
    }
    return (await school.db.select().from(notifications)).map(({ kind, pushDueAt }) => [
      kind,
      pushDueAt,
    ]);
  }
  expect(await leftAfter(30 * DAY)).toEqual([['session_booked', null]]);
  expect(await leftAfter(150 * DAY)).toEqual([]);
});
