import { and, eq, gt, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { joinWindow } from '../../../src/rules/sessions';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/Db';
import type { AdmittedDevice } from '../../providers/video/grants';
import { signIns, users } from '../../tables/accounts';
import { bookings } from '../../tables/bookings';
import { children } from '../../tables/children';
import { therapistProfiles } from '../../tables/therapists';

/** A sign-in's claim to a place in one booking's call. */
export interface Claim {
  bookingId: string;
  signInId: string;
}

const parents = alias(users, 'parents');
const therapists = alias(users, 'therapists');

const isParent = eq(bookings.parentId, signIns.userId);

/** The booking, if the sign-in still stands, is one of its two people's, and its therapist is approved. */
export function selectParticipant(db: Db | Tx, { bookingId, signInId }: Claim, now: number) {
  return db
    .select({
      userId: signIns.userId,
      parentId: bookings.parentId,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      status: bookings.status,
      outcome: bookings.outcome,
      roomId: bookings.roomId,
      parentName: parents.displayName,
      therapistName: therapists.displayName,
      childName: children.name,
    })
    .from(bookings)
    .innerJoin(signIns, and(eq(signIns.id, signInId), gt(signIns.expiresAt, iso(now))))
    .innerJoin(parents, eq(parents.id, bookings.parentId))
    .innerJoin(therapists, eq(therapists.id, bookings.therapistId))
    .innerJoin(therapistProfiles, eq(therapistProfiles.userId, bookings.therapistId))
    .leftJoin(children, eq(children.id, bookings.childId))
    .where(
      and(
        eq(bookings.id, bookingId),
        or(isParent, eq(bookings.therapistId, signIns.userId)),
        // The parent of a cancelled session is let through only to be told that it was cancelled.
        or(
          eq(therapistProfiles.status, 'approved'),
          and(isParent, eq(bookings.status, 'cancelled')),
        ),
      ),
    );
}

export type Participant = Awaited<ReturnType<typeof selectParticipant>>[number];

export const admittedDevice = (session: Participant, token: string): AdmittedDevice => ({
  userId: session.userId,
  roomId: session.roomId,
  token,
  closesAt: joinWindow(session).closesAt,
});
