import { canJoin } from '../../../src/rules/sessions';
import type { ServerEnding } from '../../../src/types/signalling';
import type { Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/Db';
import { recordAttendance } from './attendance';
import type { Admission } from './attendSocket';
import { admittedDevice, selectParticipant, type Claim, type Participant } from './participants';
import { findToken } from './passes';

async function judge(db: Db, claim: Claim, now: number): Promise<Participant | ServerEnding> {
  const [session] = await selectParticipant(db, claim, now);
  if (!session) return 'refused';
  if (canJoin(session, now).allowed) return session;
  return session.status === 'cancelled' ? 'cancelled' : 'over';
}

/** Decides whether a token opens its call now, and gives the means to ask again later. */
export async function admit(
  db: Db,
  clock: Clock,
  token: string,
): Promise<Admission | ServerEnding> {
  const claim = await findToken(db, token, clock());
  if (!claim) return 'refused';
  const verdict = await judge(db, claim, clock());
  if (typeof verdict === 'string') return verdict;
  return {
    bookingId: claim.bookingId,
    device: admittedDevice(verdict, token),
    attendance: recordAttendance(db, clock, { bookingId: claim.bookingId, userId: verdict.userId }),
    async recheck() {
      const latest = await judge(db, claim, clock());
      return typeof latest === 'string' ? latest : null;
    },
  };
}
