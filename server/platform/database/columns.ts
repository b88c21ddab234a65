import { sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import { customType, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { iso } from '../clock';

/** A moment in time, read and written as the API's ISO 8601 text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (printed) => new Date(printed).toISOString(),
});

/** The id of the row that this one is part of, and is deleted with. */
export const belongsTo = (owner: () => AnyPgColumn) =>
  uuid().notNull().references(owner, { onDelete: 'cascade' });

/** The clock's reading, or in a prepared query the placeholder for it. */
export type Now = number | Placeholder;

/** The instant that comes `earlier` milliseconds before `now`, as a query's parameter. */
export const instantAt = (now: Now, earlier = 0): SQLWrapper =>
  sql.param(now, { mapToDriverValue: (time: Now) => iso(Number(time) - earlier) });
