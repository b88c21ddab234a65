import type { NotificationKind } from '../../../src/types/notifications';
import { iso } from '../../platform/clock';
import type { Tx } from '../../platform/database/openDatabase';
import { kinds } from './kinds';
import { notifications } from './schema';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  /** When it is due. */
  at: number;
  bookingId?: string;
  sessionAt?: string;
  ticketId?: string;
}

// A statement holds at most 65,535 parameters.
const ROWS_A_STATEMENT = 1000;

/** Call it in the transaction that causes them, so that both are stored or neither is. */
export async function notify(tx: Tx, notices: Notice[]): Promise<void> {
  const rows = notices.map(({ at, ...notice }) => ({
    ...notice,
    at: iso(at),
    pushDueAt: iso(at),
    emailDueAt: iso(at),
    expiresAt: iso(at + kinds[notice.kind].usefulFor),
  }));
  for (let from = 0; from < rows.length; from += ROWS_A_STATEMENT) {
    const some = rows.slice(from, from + ROWS_A_STATEMENT);
    await tx.insert(notifications).values(some).onConflictDoNothing();
  }
}
