import { sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';
import { iso } from '../clock';

/** How every connection prints a moment, such as `2027-03-01 08:00:00.25+00`. */
const PRINTED = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\+00$/;

/** A list holds hundreds of moments, and rearranging the text is far quicker than parsing it. */
function toIso(value: string): string {
  const [, day, time, fraction = ''] = PRINTED.exec(value) ?? [];
  return day ? `${day}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(value).toISOString();
}

/** A moment in time, read and written as the API's ISO 8601 text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIso,
});

/** The clock's reading, or in a prepared query the placeholder for it. */
export type Now = number | Placeholder;

/** The instant that comes `earlier` milliseconds before `now`, as a query's parameter. */
export const instantAt = (now: Now, earlier = 0): SQLWrapper =>
  sql.param(now, { mapToDriverValue: (time: Now) => iso(Number(time) - earlier) });
