import { sql, type Column, type SQL } from 'drizzle-orm';

/** Changes with the photo, so that no app shows an old one. Null where there is none. */
export const photoUrl = (
  collection: 'children' | 'therapists',
  id: Column,
  photoId: Column,
): SQL<string | null> =>
  sql`${`/api/${collection}/`} || ${id}::text || '/photo?v=' || ${photoId}::text`;
