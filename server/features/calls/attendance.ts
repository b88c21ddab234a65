import { and, eq, sql } from 'drizzle-orm';
import { SECOND } from '../../../src/rules/time';
import { HEARTBEAT_MS, type ServerMessage } from '../../../src/types/signalling';
import { iso, type Clock } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/Db';
import { reportFault } from '../../platform/reportFault';
import { attendances } from '../../tables/calls';
import { recountMinutes } from '../bookings/outcome';

/** Outlasts the wait for a device's next heartbeat. */
const PRESENCE = 3 * HEARTBEAT_MS;

interface Attendee {
  bookingId: string;
  userId: string;
}

export async function recordJoin(tx: Tx, attendee: Attendee, now: number): Promise<void> {
  const presentUntil = iso(now + PRESENCE);
  await tx
    .insert(attendances)
    .values({ ...attendee, joinedAt: iso(now), presentUntil })
    .onConflictDoUpdate({
      target: [attendances.bookingId, attendances.userId],
      set: { presentUntil },
    });
}

/** Records one device's stay in a call: that it is there, and for how long the other side is too. */
export interface AttendanceRecorder {
  /** Hears all that the device is told, heartbeats included. */
  follow(message: ServerMessage): void;
  end(): void;
}

export function recordAttendance(
  db: Db,
  clock: Clock,
  { bookingId, userId }: Attendee,
): AttendanceRecorder {
  let togetherSince: number | undefined;
  let ended = false;
  let writing: Promise<unknown> = Promise.resolve();

  function record(together: boolean): void {
    const now = clock();
    const seconds = Math.max(0, Math.round((now - (togetherSince ?? now)) / SECOND));
    togetherSince = together ? now : undefined;
    const change = {
      presentUntil: ended ? null : iso(now + PRESENCE),
      secondsTogether: sql`${attendances.secondsTogether} + ${seconds}`,
    };
    const theirs = and(eq(attendances.bookingId, bookingId), eq(attendances.userId, userId));
    writing = writing
      .then(() => db.update(attendances).set(change).where(theirs))
      .then(() => (together ? undefined : recountMinutes(db, bookingId)))
      .catch((error: unknown) => reportFault('recording who is in a call', error));
  }

  return {
    follow({ type }) {
      if (ended) return;
      if (type === 'heartbeat') record(togetherSince !== undefined);
      if (type === 'paired') togetherSince ??= clock();
      if ((type === 'alone' || type === 'peerLeft') && togetherSince !== undefined) record(false);
    },
    end() {
      if (ended) return;
      ended = true;
      record(false);
    },
  };
}
