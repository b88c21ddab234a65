/** PostgreSQL's code for why a query failed, which Drizzle keeps in the error's cause. */
export const sqlState = (error: Error): string | undefined =>
  (error.cause as { code?: string } | undefined)?.code;
