import { and, inArray } from 'drizzle-orm';
import { DAY, MINUTE } from '../../../src/rules/time';
import type { Booking } from '../../../src/types/bookings';
import type { NotificationKind } from '../../../src/types/notifications';
import type { Tx } from '../../platform/database/Db';
import { notifications } from '../../tables/notifications';
import { notify, type Notice } from './notify';

// Each event is told to those of the session's two people who did not cause it: `by` is a user's id.

type Session = Pick<Booking, 'id' | 'parentId' | 'therapistId' | 'startAt'>;

const reminders = [
  { kind: 'reminder_24h', before: DAY },
  { kind: 'reminder_15m', before: 15 * MINUTE },
] as const;

const isReminder = inArray(
  notifications.kind,
  reminders.map(({ kind }) => kind),
);

const notices = (
  session: Session,
  kind: NotificationKind,
  at: number,
  by?: string | null,
): Notice[] =>
  [session.parentId, session.therapistId]
    .filter((userId): userId is string => userId !== null && userId !== by)
    .map((userId) => ({ userId, kind, at, bookingId: session.id, sessionAt: session.startAt }));

const comingReminders = (session: Session, now: number): Notice[] =>
  reminders
    .flatMap(({ kind, before }) => notices(session, kind, Date.parse(session.startAt) - before))
    .filter(({ at }) => at > now);

/** Those already in the inbox go too, since they name a time that no longer holds. */
async function removeReminders(tx: Tx, sessions: Session[]): Promise<void> {
  const ids = sessions.map(({ id }) => id);
  await tx.delete(notifications).where(and(inArray(notifications.bookingId, ids), isReminder));
}

export function sessionBooked(tx: Tx, session: Session, by: string, now: number): Promise<void> {
  const news = notices(session, 'session_booked', now, by);
  return notify(tx, [...news, ...comingReminders(session, now)]);
}

/** `session` has its new start. */
export async function sessionMoved(
  tx: Tx,
  session: Session,
  movedFrom: string,
  by: string,
  now: number,
): Promise<void> {
  await removeReminders(tx, [session]);
  const news = notices(session, 'session_moved', now, by).map((notice) => ({
    ...notice,
    movedFrom,
  }));
  await notify(tx, [...news, ...comingReminders(session, now)]);
}

export async function sessionsCancelled(
  tx: Tx,
  sessions: Session[],
  by: string,
  now: number,
): Promise<void> {
  if (sessions.length === 0) return;
  await removeReminders(tx, sessions);
  const news = sessions.flatMap((session) => notices(session, 'session_cancelled', now, by));
  await notify(tx, news);
}

export const noteSaved = (
  tx: Tx,
  session: Session,
  kind: 'note_posted' | 'note_corrected',
  now: number,
): Promise<void> => notify(tx, notices(session, kind, now, session.therapistId));
