import type { Booking, BookingStatus } from '../types/bookings';
import type { Verdict } from '../types/errors';
import type { Role } from '../types/route';
import { DAY, HOUR, MINUTE } from './time';
import { allowed, refused } from './verdict';

const JOIN_OPENS_BEFORE = 10 * MINUTE;
const JOIN_CLOSES_AFTER = 15 * MINUTE;
const NO_SHOW_AFTER = 15 * MINUTE;
const CHANGE_NOTICE = 24 * HOUR;
export const THERAPIST_ACCESS_AFTER = 90 * DAY;

export type Session = Pick<Booking, 'startAt' | 'endAt' | 'status'>;

const CANCELLED = 'This session was cancelled.';

export function joinWindow(session: Session): { opensAt: number; closesAt: number } {
  return {
    opensAt: Date.parse(session.startAt) - JOIN_OPENS_BEFORE,
    closesAt: Date.parse(session.endAt) + JOIN_CLOSES_AFTER,
  };
}

export function isOver(session: Session, now: number): boolean {
  return now > joinWindow(session).closesAt;
}

/** A first join changes the stored status, so one that is still `booked` means that nobody came. */
export function statusAt({ status, startAt }: Session, now: number): BookingStatus {
  return status === 'booked' && now >= Date.parse(startAt) + NO_SHOW_AFTER ? 'no_show' : status;
}

/** Whether the session needs nothing more from anyone. */
export function isSettled({ status }: Session): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** From the session's end, for as long as its note can be written. */
export function isNoteDue(session: Session, now: number): boolean {
  const sinceEnd = now - Date.parse(session.endAt);
  return !isSettled(session) && sinceEnd >= 0 && sinceEnd < THERAPIST_ACCESS_AFTER;
}

export function canJoin(session: Session, now: number): Verdict {
  if (session.status === 'cancelled') return refused(CANCELLED);
  if (now < joinWindow(session).opensAt) {
    return refused('You can join from 10 minutes before the start.');
  }
  return isOver(session, now) ? refused('This session has ended.') : allowed;
}

export function isShortNotice(startAt: string, now: number): boolean {
  return Date.parse(startAt) - now < CHANGE_NOTICE;
}

export function canCancel(session: Session, role: Role, now: number): Verdict {
  if (session.status === 'cancelled') return refused(CANCELLED);
  if (session.status === 'completed') return refused('This session has already taken place.');
  if (role === 'parent' && isShortNotice(session.startAt, now)) {
    return refused(
      'Sessions can be cancelled up to 24 hours before they start. If you cannot come, please tell the school.',
    );
  }
  return allowed;
}

export function canReschedule(session: Session, now: number): Verdict {
  if (session.status === 'cancelled') return refused(CANCELLED);
  if (session.status !== 'booked' || isShortNotice(session.startAt, now)) {
    return refused('Sessions can be moved up to 24 hours before they start.');
  }
  return allowed;
}

export function canWriteNote(session: Session, now: number): Verdict {
  if (session.status === 'cancelled') return refused(CANCELLED);
  if (session.status === 'booked' && now < Date.parse(session.startAt)) {
    return refused('You can write the note once the session has started.');
  }
  return allowed;
}
