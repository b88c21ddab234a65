import { sql } from 'drizzle-orm';
import type { NotificationKind } from '../../../src/types/notifications';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/Db';
import { prepareChange, type Given } from '../../platform/database/prepare';
import { notifications } from '../../tables/notifications';
import { kinds } from './kinds';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  /** When it is due. */
  at: number;
  bookingId?: string;
  sessionAt?: string;
  movedFrom?: string;
  ticketId?: string;
  therapistId?: string;
}

// As JSON, any number of rows make one statement with one plan.
const insertAll = prepareChange(
  (_db, { rows }: Given<{ rows: string }>) => sql`
    insert into ${notifications}
      (user_id, kind, booking_id, ticket_id, therapist_id, session_at, moved_from,
        at, push_due_at, email_due_at, expires_at)
    select "userId", kind, "bookingId", "ticketId", "therapistId", "sessionAt", "movedFrom",
      at, at, at, "expiresAt"
    from json_to_recordset(${rows}) as notice (
      "userId" uuid, kind text, "bookingId" uuid, "ticketId" uuid, "therapistId" uuid,
      "sessionAt" timestamptz, "movedFrom" timestamptz, at timestamptz, "expiresAt" timestamptz
    )
    on conflict do nothing`,
);

/** Call it in the transaction that causes them, so that both are stored or neither is. */
export async function notify(tx: Tx, notices: Notice[]): Promise<void> {
  const rows = notices.map(({ at, ...notice }) => ({
    ...notice,
    at: iso(at),
    expiresAt: iso(at + kinds[notice.kind].usefulFor),
  }));
  if (rows.length > 0) await insertAll(tx, { rows: JSON.stringify(rows) });
}
