import { customType } from 'drizzle-orm/pg-core';

/** A moment in time, read and written as the API's ISO 8601 text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
