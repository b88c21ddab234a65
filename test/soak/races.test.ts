import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { afterAll, expect, onTestFailed, test } from 'vitest';
import { limits } from '../../server/access/attempts';
import { bookings } from '../../server/tables/bookings';
import { notifications } from '../../server/tables/notifications';
import { iso } from '../../server/platform/clock';
import { openDatabase } from '../../server/platform/database/openDatabase';
import { DAY, HOUR, MINUTE } from '../../src/rules/time';
import { accountRoutes } from '../../src/types/accounts';
import { bookingRoutes } from '../../src/types/bookings';
import { childRoutes } from '../../src/types/children';
import { therapistRoutes } from '../../src/types/therapists';
import { launchSchool } from '../process/launchSchool';
import { scratchFolder } from '../process/scratch';
import { newDatabase } from '../servers/newDatabase';
import { everyDay } from '../support/builders';
import { MONDAY_MORNING, schoolOn } from '../support/school';
import { rounds } from './rounds';

const databaseUrl = await newDatabase();
const { db, close } = await openDatabase({ databaseUrl });
const school = schoolOn(db, { mail: true });
afterAll(() => school.close().then(close));

const withToken = async (person) => ({ ...person, token: await school.tokenOf(person) });
const several = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const families = await several(200, () => school.family().then(school.confirmed).then(withToken));
const newTherapist = () =>
  school
    .therapist({ blocks: everyDay(0, 24) })
    .then(school.confirmed)
    .then(withToken);

/** Each test takes hours of its own, since a child can be in only one session at a time. */
const hour = (day, n) => iso(MONDAY_MORNING + day * DAY + n * HOUR);

const tally = (replies) =>
  replies.reduce((sum, { status }) => ({ ...sum, [status]: (sum[status] ?? 0) + 1 }), {});

const liveSessionsOf = async (...therapists) =>
  (await db.select().from(bookings)).filter(
    ({ therapistId, status }) =>
      status !== 'cancelled' && therapists.some(({ user }) => user.id === therapistId),
  );

/** Three processes, which take requests in turn. */
async function cluster(now = MONDAY_MORNING, env = {}) {
  const servers = await several(3, () => launchSchool({ DATABASE_URL: databaseUrl, ...env }, now));
  onTestFailed(async () => {
    for (const server of servers) console.error((await server.ended).output);
  });
  let turn = 0;
  const send = (who, route, input) => servers[turn++ % 3].send(who?.token, route, input);
  return {
    send,
    runJobs: () => Promise.all(servers.map((server) => server.runJobs())),
    book(family, therapist, startAt) {
      const who = { childId: family.child.id, therapistId: therapist.user.id };
      const body = { ...who, id: randomUUID(), therapyType: 'speech', startAt };
      return send(family, bookingRoutes.book, { body });
    },
    move: (who, { id }, startAt) =>
      send(who, bookingRoutes.reschedule, { params: { id }, body: { startAt } }),
    cancel: (who, { id }) => send(who, bookingRoutes.cancelBooking, { params: { id } }),
  };
}

test('of 200 parents who want one slot through three processes, exactly one gets it', async () => {
  const [{ book }, therapist] = await Promise.all([cluster(), newTherapist()]);
  const winners = [];
  for (const round of rounds(2, 30)) {
    const replies = await Promise.all(families.map((one) => book(one, therapist, hour(2, round))));
    expect(tally(replies)).toEqual({ 201: 1, 409: 199 });
    winners.push(replies.find(({ status }) => status === 201).body.id);
  }
  expect((await liveSessionsOf(therapist)).map(({ id }) => id).sort()).toEqual(winners.sort());
});

test('bookings, moves and cancellations at once give each slot one winner', async () => {
  const { book, move, cancel, runJobs } = await cluster();
  const [movers, bookers] = [families.slice(0, 20), families.slice(20)];
  const [maya, noor] = [await newTherapist(), await newTherapist()];
  for (const round of rounds(2, 30)) {
    const [wanted, alsoWanted] = [hour(6, round), hour(8, round)];
    const held = await several(20, async (n) => {
      const withMaya = await book(movers[n], maya, hour(4, n));
      const withNoor = await book(movers[n], noor, hour(4, n + 1));
      expect(tally([withMaya, withNoor])).toEqual({ 201: 2 });
      return [withMaya.body, withNoor.body];
    });

    const [forSlot, forChild, cancels] = await Promise.all([
      several(200, (n) =>
        // One in ten moves a session there, while its other session is moved or cancelled.
        n % 10 === 0
          ? move(movers[n / 10], held[n / 10][0], wanted)
          : book(bookers[n % bookers.length], maya, wanted),
      ),
      several(20, (n) => move(movers[n], held[n][1], n % 2 ? wanted : alsoWanted)),
      several(10, (n) => cancel(n % 2 ? noor : movers[n], held[n][1])),
      runJobs(),
    ]);
    const all = [...forSlot, ...forChild, ...cancels];
    expect(all.filter(({ status }) => ![200, 201, 409, 422].includes(status))).toEqual([]);
    expect(tally(cancels)).toEqual({ 200: 10 });
    const winners = forSlot.filter(({ status }) => status < 300).map(({ body }) => body.id);
    expect(winners).toHaveLength(1);

    const live = await liveSessionsOf(maya, noor);
    const inSlot = live.filter((one) => one.therapistId === maya.user.id && one.startAt === wanted);
    expect(inSlot.map(({ id }) => id)).toEqual(winners);
    expect(live.filter(({ id }) => cancels.some(({ body }) => body.id === id))).toEqual([]);
    for (const owner of ['therapistId', 'childId']) {
      expect(new Set(live.map((one) => one[owner] + one.startAt)).size).toBe(live.length);
    }
    const therapistOf = ({ therapistId }) => (therapistId === maya.user.id ? maya : noor);
    const cleared = await Promise.all(live.map((one) => cancel(therapistOf(one), one)));
    expect(tally(cleared)).toEqual({ 200: live.length });
  }
});

test('each notification is sent once, and cancelling while reminders go out is safe', async () => {
  const MAIL_DIR = scratchFolder();
  // The processes' clock is at the day-before reminders of the sessions below.
  const startAt = hour(11, 0);
  const now = Date.parse(startAt) - DAY + MINUTE;
  const { runJobs, cancel } = await cluster(now, { MAIL_DIR });
  const therapists = await several(20, newTherapist);
  const bookAll = () => several(20, (n) => school.booking(families[n], therapists[n], { startAt }));
  const later = schoolOn(db, { now });
  const tokens = await Promise.all(therapists.map(later.tokenOf));

  for (const round of rounds(2, 30)) {
    await db.delete(notifications);
    const mailBefore = readdirSync(MAIL_DIR).length;
    const sessions = await bookAll();
    await runJobs();
    const due = (await db.select().from(notifications)).filter(({ at }) => at <= iso(now));
    const useful = due.filter(({ expiresAt }) => expiresAt > iso(now));
    expect(useful.length).toBeGreaterThanOrEqual(40);
    expect(useful.filter((row) => row.emailTries !== 1 || row.pushTries !== 1)).toEqual([]);
    expect(readdirSync(MAIL_DIR)).toHaveLength(mailBefore + useful.length);

    await db.update(notifications).set({ pushDueAt: iso(now), emailDueAt: iso(now) });
    const [replies] = await Promise.all([
      several(20, (n) => cancel({ token: tokens[n] }, sessions[n])),
      runJobs(),
    ]);
    expect(tally(replies), `round ${round}`).toEqual({ 200: 20 });
  }
});

test('a rejection, deleted children and bookings at once leave nothing standing', async () => {
  const { send, book, move, cancel, runJobs } = await cluster();
  const admin = await withToken(await school.admin());
  const therapist = await newTherapist();
  for (const round of rounds(2, 30)) {
    await school.review(therapist, 'approved');
    const pupils = await several(10, async (n) => {
      const family = { ...families[n], child: await school.child(families[n]) };
      const sessions = await several(2, (k) => book(family, therapist, hour(12, 2 * n + k)));
      expect(tally(sessions)).toEqual({ 201: 2 });
      return { family, sessions: sessions.map(({ body }) => body) };
    });
    const requests = pupils.flatMap(({ family, sessions }, n) => {
      const params = { id: family.child.id };
      return [
        () => book(family, therapist, hour(13, n)),
        () => move(family, sessions[0], hour(13, n + 10)),
        () => cancel(family, sessions[1]),
        () => send(family, childRoutes.editChild, { params, body: { name: 'Ariel' } }),
        () => send(family, childRoutes.deleteChild, { params }),
      ];
    });
    const body = { status: 'rejected', reason: 'The licence has lapsed.' };
    const params = { id: therapist.user.id };
    const reject = () => send(admin, therapistRoutes.reviewTherapist, { params, body });
    const [replies] = await Promise.all([
      Promise.all(requests.toSpliced((25 + 7 * round) % 50, 0, reject).map((request) => request())),
      runJobs(),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(tally(replies)[204]).toBe(10);
    expect(await liveSessionsOf(therapist)).toEqual([]);
  }
});

test('wrong passwords are counted across processes', async () => {
  const { send } = await cluster();
  const { max } = limits.signInByAccount;
  for (const round of rounds(1, 5)) {
    const body = { email: families[round].user.email, password: 'not the password' };
    const replies = await several(3 * max, () => send(null, accountRoutes.login, { body }));
    expect(tally(replies)).toEqual({ 401: max, 429: 2 * max });
  }
});
