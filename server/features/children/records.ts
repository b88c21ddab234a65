import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Child } from '../../../src/types/children';
import { visibleChild, type Caller } from '../../platform/access';
import type { Db, Tx } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { photoUrl } from '../photos/photoUrl';
import { children, goals } from './schema';

/** The children whom the caller may see, by name; with `id`, that one alone. */
export async function childrenFor(
  db: Db | Tx,
  caller: Caller,
  now: number,
  id?: string,
): Promise<Child[]> {
  const rows = await db
    .select({
      ...getTableColumns(children),
      photoUrl: photoUrl('children', children.id, children.photoId),
    })
    .from(children)
    .where(and(visibleChild(caller, now), id ? eq(children.id, id) : undefined))
    .orderBy(sql`lower(${children.name})`, children.id);
  const ids = rows.map((child) => child.id);
  const theirGoals = await db
    .select()
    .from(goals)
    .where(inArray(goals.childId, ids))
    .orderBy(goals.position);
  return rows.map((child) => ({
    ...child,
    goals: theirGoals.filter((goal) => goal.childId === child.id),
  }));
}

export async function childFor(
  db: Db | Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<Child> {
  return found(await childrenFor(db, caller, now, id), 'child');
}

/** Makes changes to this child's goals, notes and bookings take turns. */
export async function lockChild(
  tx: Tx,
  caller: Caller,
  id: string,
  now: number,
): Promise<typeof children.$inferSelect> {
  const rows = await tx
    .select()
    .from(children)
    .where(and(eq(children.id, id), visibleChild(caller, now)))
    .for('no key update');
  return found(rows, 'child');
}
