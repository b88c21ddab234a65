import moment from 'moment-timezone';
import { DAY } from '../../../src/rules/time';
import type { Signed } from '../../../src/types/accounts';
import { bookingRoutes } from '../../../src/types/bookings';
import { timeOffRoutes } from '../../../src/types/timeOff';
import { everyDay } from '../../support/builders';
import type { Family, School } from '../../support/school';

const ZONE = 'America/New_York';
const NAMES =
  'Ada Ben Cleo Dev Eli Fay Gus Hana Ivo Jin Kai Lola Max Nia Omar Pia Quinn Rosa Sami Tess Uma Vik Wren Xavi Yara Zed Ines Theo';

/** A child who comes every week, at an hour of the therapist's clock. */
export interface Regular {
  family: Family;
  weekday: number;
  hour: number;
}

/**
 * A therapist in New York with six sessions on every weekday. The given regulars take their own
 * hours, and other families fill the rest.
 */
export async function startCaseload(school: School, given: Regular[]) {
  const blocks = everyDay(8, 16, ZONE).filter(({ weekday }) => weekday >= 1 && weekday <= 5);
  const therapist: Signed = await school.therapist({ displayName: 'Maya Okafor', blocks });
  const free = blocks
    .flatMap(({ weekday }) => [8, 9, 10, 11, 12, 13].map((hour) => ({ weekday, hour })))
    .filter((time) => !given.some((it) => it.weekday === time.weekday && it.hour === time.hour));
  const others = await Promise.all(
    NAMES.split(' ').map(async (name, index) => ({
      ...free[index]!,
      family: await school.family({ displayName: `${name}'s parent`, child: { name } }),
    })),
  );
  const regulars = [...given, ...others];

  const list = async (view: 'current' | 'note_due') =>
    (await school.call(therapist, bookingRoutes.bookings, { query: { view, limit: 100 } })).items;

  async function writeNotes(except?: Regular) {
    for (const session of await list('note_due')) {
      const { child } = regulars.find(({ family }) => family.child.id === session.childId)!.family;
      if (child === except?.family.child) continue;
      const score = Math.min(10, Math.floor(moment.utc(session.startAt).week() / 2));
      await school.note(therapist, session, { scores: [{ goalId: child.goals[0]!.id, score }] });
    }
  }

  async function bookNextWeek(except?: Regular) {
    const now = school.clock.now();
    const away = (await school.call(therapist, timeOffRoutes.myTimeOff)).items;
    const known = new Set((await list('current')).map(({ startAt }) => Date.parse(startAt)));
    for (const { family, weekday, hour } of regulars.filter((regular) => regular !== except)) {
      const start = moment.tz(now, ZONE).day(weekday).startOf('day').hour(hour);
      if (+start < now) start.add(1, 'week');
      const date = start.format('YYYY-MM-DD');
      const closed = away.some(({ firstDay, lastDay }) => date >= firstDay && date <= lastDay);
      if (closed || known.has(+start) || +start < now + DAY / 2) continue;
      await school.booking(family, therapist, { startAt: start.toISOString() });
    }
  }

  /** Lives on to a time in New York, with everyone but `byHand` written up and booked again. */
  async function liveUntil(time: string, byHand?: Regular): Promise<void> {
    const end = +moment.tz(time, ZONE);
    do {
      school.clock.set(Math.min(school.clock.now() + 5 * DAY, end));
      const except = school.clock.now() === end ? byHand : undefined;
      await writeNotes(except);
      await bookNextWeek(except);
    } while (school.clock.now() < end);
  }

  return { therapist, liveUntil };
}
