import { eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { canJoin, joinWindow } from '../../../src/rules/sessions';
import { HOUR, SECOND } from '../../../src/rules/time';
import type { CallPlace } from '../../../src/types/calls';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/Db';
import { nextRevision } from '../../platform/database/revisions';
import { enforce, found } from '../../platform/Refusal';
import type { AdmittedDevice } from '../../providers/video/grants';
import { bookings } from '../../tables/bookings';
import { recordJoin } from './attendance';
import { admittedDevice, selectParticipant, type Claim } from './participants';
import { issuePass } from './passes';

const TICKET_LIFE = 60 * SECOND;

/** A token outlives the join window only so that a latecomer can be told that the session ended. */
const TOKEN_GRACE = HOUR;

async function lockJoinable(tx: Tx, claim: Claim, now: number) {
  const rows = await selectParticipant(tx, claim, now).for('no key update', { of: bookings });
  const session = found(rows, msg('We could not find that session.'));
  enforce(canJoin(session, now));
  return session;
}

/** A ticket is not yet a join: the browser that it is meant for may never open. */
export async function issueTicket(tx: Tx, claim: Claim, now: number): Promise<string> {
  await lockJoinable(tx, claim, now);
  return issuePass(tx, { ...claim, kind: 'ticket', expiresAt: iso(now + TICKET_LIFE) });
}

export async function joinCall(
  tx: Tx,
  claim: Claim,
  now: number,
): Promise<{ place: CallPlace; device: AdmittedDevice }> {
  const { bookingId } = claim;
  const session = await lockJoinable(tx, claim, now);
  const isParent = session.userId === session.parentId;
  // Whoever was recorded as absent has come after all.
  const absence = isParent ? 'child_absent' : 'therapist_absent';
  const cameLate = session.outcome === absence && now < Date.parse(session.endAt);
  if (cameLate || session.status === 'booked' || session.status === 'no_show') {
    const outcome = cameLate ? null : session.outcome;
    await tx
      .update(bookings)
      .set({ status: 'in_call', outcome, revision: nextRevision(bookings.revision) })
      .where(eq(bookings.id, bookingId));
  }
  await recordJoin(tx, { bookingId, userId: session.userId }, now);

  const expiresAt = iso(joinWindow(session).closesAt + TOKEN_GRACE);
  const token = await issuePass(tx, { ...claim, kind: 'token', expiresAt });
  const place: CallPlace = {
    bookingId,
    roomId: session.roomId,
    token,
    role: isParent ? 'parent' : 'therapist',
    peerName: isParent ? session.therapistName : session.parentName,
    childName: session.childName,
  };
  return { place, device: admittedDevice(session, token) };
}
