import { and, eq, ne, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { displayName } from '../../../src/types/accounts';
import { id, type Page } from '../../../src/types/fields';
import type { ParsedInput } from '../../../src/types/route';
import type { SearchQuery } from '../../../src/types/search';
import type {
  PrivateProfile,
  TherapistProfile,
  therapistRoutes,
} from '../../../src/types/therapists';
import type { Db } from '../../platform/database/Db';
import { DEFAULT_LIMIT, LOWEST_ID, readCursor, toPage } from '../../platform/database/paging';
import { prepareSelect, type Given } from '../../platform/database/prepare';
import { matchesSearch } from '../../platform/database/search';
import { users } from '../../tables/accounts';
import { therapistProfiles } from '../../tables/therapists';
import { nameAndAddress } from '../accounts/users';
import { isBookable, selectPrivateProfiles, selectPublicProfiles } from './profiles';

export const byName = sql`lower(${users.displayName}), ${users.id}`;
export const nameKey = z.tuple([displayName, id]);

const reviewKey = z.tuple([z.boolean(), displayName, id]);

interface Wanted {
  /** Null for any. */
  therapyType: string | null;
  supportArea: string | null;
  afterName: string;
  afterId: string;
  limit: number;
}

// Unlike `or`, `case` is not taken to match few rows, so the planner reads the names in order.
const offers = (list: Column, wanted: Placeholder): SQL =>
  sql`case when ${wanted}::text is null then true else ${wanted} = any(${list}) end`;

const bookableTherapists = prepareSelect((db, wanted: Given<Wanted>) =>
  selectPublicProfiles(db)
    .where(
      and(
        isBookable,
        offers(therapistProfiles.therapyTypes, wanted.therapyType),
        offers(therapistProfiles.supportAreas, wanted.supportArea),
        sql`(${byName}) > (lower(${wanted.afterName}), ${wanted.afterId})`,
      ),
    )
    .orderBy(byName)
    .limit(wanted.limit),
);

export async function findTherapists(
  db: Db,
  query: ParsedInput<typeof therapistRoutes.findTherapists>['query'],
): Promise<Page<TherapistProfile>> {
  const { therapyType, supportArea, cursor, limit = DEFAULT_LIMIT } = query;
  const [afterName, afterId] = readCursor(cursor, nameKey) ?? ['', LOWEST_ID];
  const rows = await bookableTherapists(db, {
    therapyType: therapyType || null,
    supportArea: supportArea || null,
    afterName,
    afterId,
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => [row.displayName, row.userId]);
}

/** Those who wait come first. Each part is read apart, so that neither sorts the whole school. */
export async function listForReview(
  db: Db,
  { search, cursor, limit = DEFAULT_LIMIT }: SearchQuery,
): Promise<Page<PrivateProfile>> {
  const [fromReviewed = false, name, userId] = readCursor(cursor, reviewKey) ?? [];
  const matches = await matchesSearch(db, search, nameAndAddress(users.id));
  const rows: PrivateProfile[] = [];
  for (const reviewed of fromReviewed ? [true] : [false, true]) {
    if (rows.length > limit) break;
    const part = await selectPrivateProfiles(db)
      .where(
        and(
          (reviewed ? ne : eq)(therapistProfiles.status, 'pending').inlineParams(),
          userId && reviewed === fromReviewed
            ? sql`(${byName}) > (lower(${name}), ${userId})`
            : undefined,
          matches,
        ),
      )
      .orderBy(byName)
      .limit(limit + 1 - rows.length);
    rows.push(...part);
  }
  return toPage(rows, limit, (row) => [row.status !== 'pending', row.displayName, row.userId]);
}
