import type { Signed } from '../../src/types/accounts';
import { notificationRoutes } from '../../src/types/notifications';
import type { School } from './school';

export const at = ({ id }: { id: string }) => ({ params: { id } });

/** A family and a therapist whose session on Tuesday, from 10:00 to 11:00, is starting. */
export async function startingSession(school: School) {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const session = await school.booking(family, therapist, { startAt: '2027-03-02T10:00:00.000Z' });
  school.clock.set(session.startAt);
  return { family, therapist, session };
}

export const kindsOf = async (school: School, person: Signed) =>
  (await school.call(person, notificationRoutes.notifications)).items.map(({ kind }) => kind);
