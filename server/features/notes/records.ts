import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Progress, SessionNote } from '../../../src/types/notes';
import { visibleNote, type Caller } from '../../platform/access';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { readCursor, timeKey, toPage, type PageQuery } from '../../platform/paging';
import { found } from '../../platform/Refusal';
import { users } from '../accounts/schema';
import { therapistNameOr } from '../bookings/records';
import { bookings } from '../bookings/schema';
import { childFor } from '../children/records';
import { goals } from '../children/schema';
import { goalScores, sessionNotes } from './schema';

const scores = sql<{ id: string; goalId: string; goalTitle: string; score: number }[]>`(
  select coalesce(json_agg(json_build_object(
    'id', ${goalScores.id}, 'goalId', ${goals.id},
    'goalTitle', ${goals.title}, 'score', ${goalScores.score}
  ) order by ${goals.position}), '[]')
  from ${goalScores} join ${goals} on ${goals.id} = ${goalScores.goalId}
  where ${goalScores.noteId} = ${sessionNotes.id}
)`;

const selectNotes = (db: Db | Tx) =>
  db
    .select({
      ...getTableColumns(sessionNotes),
      sessionAt: bookings.startAt,
      therapyType: bookings.therapyType,
      therapistName: therapistNameOr(users.displayName),
      scores,
    })
    .from(sessionNotes)
    .innerJoin(bookings, eq(bookings.id, sessionNotes.bookingId))
    .leftJoin(users, eq(users.id, bookings.therapistId));

export async function noteFor(
  db: Db | Tx,
  caller: Caller,
  bookingId: string,
  now: number,
): Promise<SessionNote> {
  const wanted = and(eq(bookings.id, bookingId), visibleNote(caller, now));
  return found(await selectNotes(db).where(wanted), 'note');
}

export async function progressFor(
  db: Db,
  caller: Caller,
  childId: string,
  { cursor, limit }: PageQuery,
  now: number,
): Promise<Progress> {
  const child = await childFor(db, caller, childId, now);
  const before = readCursor(cursor, timeKey);
  const query = selectNotes(db)
    .where(
      and(
        eq(bookings.childId, child.id),
        before && sql`(${bookings.startAt}, ${bookings.id}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(bookings.startAt), desc(bookings.id));
  const rows = await (limit ? query.limit(limit + 1) : query);
  const { items: notes, nextCursor } = toPage(rows, limit ?? rows.length, (note) => [
    note.sessionAt,
    note.bookingId,
  ]);

  const points = notes
    .toReversed()
    .flatMap((note) =>
      note.scores.map((score) => ({ ...score, noteId: note.id, recordedAt: note.sessionAt })),
    );
  return { goals: child.goals, scores: points, notes, nextCursor };
}
