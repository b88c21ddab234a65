import * as z from 'zod';

const HINT =
  'must be an address such as postgres://user:password@host:5432/database, with any special characters in the password percent-encoded.';

// The path must be one plain name: an unencoded `/`, `?` or `#` would put a password's tail there.
const isAddress = (value: string): boolean =>
  /^postgres(ql)?:\/\/[^/?#]*\/[^/?#@]+(\?[^#]*)?$/.test(value) && URL.canParse(value);

export const databaseSettings = z
  .object({ DATABASE_URL: z.string().refine(isAddress, HINT).optional() })
  .transform(({ DATABASE_URL }): { databaseUrl?: string } =>
    DATABASE_URL ? { databaseUrl: DATABASE_URL } : {},
  );

/** Where the database is, with no user or password: fit to print. */
export function describeDatabase(databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  return `PostgreSQL at ${host}${pathname}`;
}
