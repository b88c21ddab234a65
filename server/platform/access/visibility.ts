import {
  and,
  eq,
  inArray,
  isNull,
  ne,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { THERAPIST_ACCESS_AFTER } from '../../../src/rules/sessions';
import { endsAfter } from '../../features/bookings/conditions';
import { bookings } from '../../features/bookings/schema';
import { children } from '../../features/children/schema';
import type { Now } from '../columns';
import type { Caller } from './Caller';

// Who sees what, as conditions for a query's `where`. An audience that is not named sees nothing.

/** A caller, or in a prepared query any caller of one audience. */
export interface Viewer {
  id: string | Placeholder;
  audience: Caller['audience'];
}

const nothing = sql`false`;

/** Leaves out a deleted child who waits to be erased. */
export const notDeleted = (childId: Column): SQL =>
  sql`not exists (
    select from ${children} as deleted
    where deleted.id = ${childId} and deleted.deletion_requested_at is not null
  )`;

export function inCareOf(therapistId: Viewer['id'] | Column, childId: Column, now: Now): SQL {
  const care = alias(bookings, 'care');
  const clients = new QueryBuilder({ casing: 'snake_case' })
    .select({ childId: care.childId })
    .from(care)
    .where(
      and(
        eq(care.therapistId, therapistId),
        ne(care.status, 'cancelled'),
        endsAfter(care, now, THERAPIST_ACCESS_AFTER),
        notDeleted(care.childId),
      ),
    );
  return inArray(childId, clients);
}

/** On `bookings`. */
export function visibleBooking(viewer: Viewer): SQL {
  if (viewer.audience === 'parent') {
    return sql`(${eq(bookings.parentId, viewer.id)} and ${notDeleted(bookings.childId)})`;
  }
  if (viewer.audience === 'therapist') return eq(bookings.therapistId, viewer.id);
  return nothing;
}

/** On `children`: the profile, goals and progress. */
export function visibleChild(viewer: Viewer, now: Now): SQL {
  if (viewer.audience === 'parent') {
    return sql`(${eq(children.parentId, viewer.id)} and ${isNull(children.deletionRequestedAt)})`;
  }
  if (viewer.audience === 'therapist') return inCareOf(viewer.id, children.id, now);
  return nothing;
}

/** On the note's row of `bookings`. Therapists keep the notes that they wrote. */
export function visibleNote(viewer: Viewer, now: Now): SQL {
  if (viewer.audience !== 'therapist') return visibleBooking(viewer);
  return sql`(${visibleBooking(viewer)} or ${inCareOf(viewer.id, bookings.childId, now)})`;
}
