import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Child } from '../../../src/types/children';
import type { Caller } from '../../access/Caller';
import { prepareForViewer } from '../../access/prepareForViewer';
import { visibleChild, type Viewer } from '../../access/visibility';
import type { Db, Tx } from '../../platform/database/Db';
import type { Given } from '../../platform/database/prepare';
import { found } from '../../platform/Refusal';
import { children, goals } from '../../tables/children';
import { goalScores } from '../../tables/notes';
import { photoUrl } from '../blobs/photoUrl';

type OneChild = Given<{ id: string; now: number }>;

/** On `goals`. */
export const isScored = sql<boolean>`exists (
  select from ${goalScores} where ${goalScores.goalId} = ${goals.id}
)`;

const itsGoals = sql`(
  select coalesce(json_agg(json_build_object(
    'id', ${goals.id}, 'childId', ${goals.childId}, 'title', ${goals.title}, 'active', ${goals.active},
    'scored', ${isScored}, 'revision', ${goals.revision}
  ) order by ${goals.position}), '[]')
  from ${goals} where ${goals.childId} = ${children.id}
)`;

const selectChildren = (db: Db) =>
  db
    .select({
      ...getTableColumns(children),
      photoUrl: photoUrl('children', children.id, children.photoId),
      // Nested, or Drizzle would leave the table names out of a query on one table.
      goals: sql<Child['goals']>`${itsGoals}`,
    })
    .from(children);

const theChild = (viewer: Viewer, { id, now }: OneChild) =>
  and(eq(children.id, id), visibleChild(viewer, now));

const readAll = prepareForViewer((db, viewer, { now }: Given<{ now: number }>) =>
  selectChildren(db)
    .where(visibleChild(viewer, now))
    .orderBy(sql`lower(${children.name})`, children.id),
);
const readOne = prepareForViewer((db, viewer, given: OneChild) =>
  selectChildren(db).where(theChild(viewer, given)),
);
const lockOne = prepareForViewer((db, viewer, given: OneChild) =>
  db.select().from(children).where(theChild(viewer, given)).for('no key update'),
);

/** The children whom the caller may see, by name. */
export const childrenFor = (db: Db, caller: Caller, now: number): Promise<Child[]> =>
  readAll(db, caller, { now });

export async function childFor(
  db: Db | Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<Child> {
  return found(await readOne(db, caller, { id, now }), 'child');
}

/** Makes changes to this child's goals, notes and bookings take turns. */
export async function lockChild(
  tx: Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<typeof children.$inferSelect> {
  return found(await lockOne(tx, caller, { id, now }), 'child');
}
