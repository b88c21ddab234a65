import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Chart, NoteVersion, Progress, SessionNote } from '../../../src/types/notes';
import type { Caller } from '../../access/Caller';
import { prepareForViewer } from '../../access/prepareForViewer';
import { visibleNote } from '../../access/visibility';
import { iso } from '../../platform/clock';
import type { Db, Tx } from '../../platform/database/Db';
import {
  HIGHEST_ID,
  readCursor,
  timeKey,
  toPage,
  type PageQuery,
} from '../../platform/database/paging';
import { prepareSelect, type Given } from '../../platform/database/prepare';
import { found } from '../../platform/Refusal';
import { users } from '../../tables/accounts';
import { bookings } from '../../tables/bookings';
import { goals } from '../../tables/children';
import { goalScores, noteVersions, sessionNotes } from '../../tables/notes';
import { therapistNameOr } from '../bookings/records';
import { childFor } from '../children/records';

const scores = sql<{ id: string; goalId: string; goalTitle: string; score: number }[]>`(
  select coalesce(json_agg(json_build_object(
    'id', ${goalScores.id}, 'goalId', ${goals.id},
    'goalTitle', ${goalScores.goalTitle}, 'score', ${goalScores.score}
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

const noteOfSession = prepareForViewer(
  (db, viewer, { bookingId, now }: Given<{ bookingId: string; now: number }>) =>
    selectNotes(db).where(and(eq(bookings.id, bookingId), visibleNote(viewer, now))),
);

interface NotesPage {
  childId: string;
  beforeTime: string;
  beforeId: string;
  /** Null for all of them. */
  limit: number | null;
}

const notesOfChild = prepareSelect(
  (db, { childId, beforeTime, beforeId, limit }: Given<NotesPage>) =>
    selectNotes(db)
      .where(
        and(
          eq(bookings.childId, childId),
          sql`(${bookings.startAt}, ${bookings.id}) < (${beforeTime}, ${beforeId})`,
        ),
      )
      .orderBy(desc(bookings.startAt), desc(bookings.id))
      .limit(limit),
);

const scoresOfChild = prepareSelect((db, { childId }: Given<{ childId: string }>) =>
  db
    .select({
      goalId: goalScores.goalId,
      // As JSON, since a row for each of a thousand scores costs far more.
      points: sql<[milliseconds: number, score: number][]>`json_agg(
        json_build_array(date_part('epoch', ${bookings.startAt}) * 1000, ${goalScores.score})
        order by ${bookings.startAt}
      )`,
    })
    .from(bookings)
    .innerJoin(sessionNotes, eq(sessionNotes.bookingId, bookings.id))
    .innerJoin(goalScores, eq(goalScores.noteId, sessionNotes.id))
    .where(eq(bookings.childId, childId))
    .groupBy(goalScores.goalId)
    .orderBy(goalScores.goalId),
);

async function chartsOf(db: Db, childId: string): Promise<Chart[]> {
  return (await scoresOfChild(db, { childId })).map(({ goalId, points }) => ({
    goalId,
    points: points.map(([time, score]) => ({ at: iso(time), score })),
  }));
}

export async function findNote(
  db: Db | Tx,
  caller: Caller,
  bookingId: string,
  now: number,
): Promise<SessionNote | undefined> {
  return (await noteOfSession(db, caller, { bookingId, now }))[0];
}

export async function noteFor(
  db: Db | Tx,
  caller: Caller,
  bookingId: string,
  now: number,
): Promise<SessionNote> {
  return found(await noteOfSession(db, caller, { bookingId, now }), 'note');
}

export async function historyOf(
  db: Db,
  caller: Caller,
  bookingId: string,
  now: number,
): Promise<NoteVersion[]> {
  const { id } = await noteFor(db, caller, bookingId, now);
  return db
    .select()
    .from(noteVersions)
    .where(eq(noteVersions.noteId, id))
    .orderBy(desc(noteVersions.revision));
}

export async function progressFor(
  db: Db,
  caller: Caller,
  childId: string,
  { cursor, limit }: PageQuery,
  now: number,
): Promise<Progress> {
  const child = await childFor(db, caller, childId, now);
  const [beforeTime, beforeId] = readCursor(cursor, timeKey) ?? ['infinity', HIGHEST_ID];
  const rows = await notesOfChild(db, {
    childId,
    beforeTime,
    beforeId,
    limit: limit ? limit + 1 : null,
  });
  const { items: notes, nextCursor } = toPage(rows, limit ?? rows.length, (note) => [
    note.sessionAt,
    note.bookingId,
  ]);

  const points = notes.toReversed().flatMap((note) =>
    note.scores.map(({ id, goalId, score }) => ({
      id,
      goalId,
      score,
      noteId: note.id,
      recordedAt: note.sessionAt,
    })),
  );
  const charts = cursor ? undefined : await chartsOf(db, childId);
  return {
    goals: child.goals,
    notesRevision: child.notesRevision,
    charts,
    scores: points,
    notes,
    nextCursor,
  };
}
