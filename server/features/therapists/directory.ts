import { and, sql } from 'drizzle-orm';
import * as z from 'zod';
import { displayName } from '../../../src/types/accounts';
import { id, type Page } from '../../../src/types/fields';
import type { ParsedInput } from '../../../src/types/route';
import type { SearchQuery } from '../../../src/types/search';
import type {
  PrivateProfile,
  therapistRoutes,
  TherapistProfile,
} from '../../../src/types/therapists';
import type { Db } from '../../platform/database/openDatabase';
import { DEFAULT_LIMIT, LOWEST_ID, readCursor, toPage } from '../../platform/paging';
import { matchesSearch } from '../../platform/search';
import { users } from '../accounts/schema';
import { isBookable, selectPrivateProfiles, selectPublicProfiles } from './profiles';
import { therapistProfiles } from './schema';

const { placeholder } = sql;

export const byName = sql`lower(${users.displayName}), ${users.id}`;
export const nameKey = z.tuple([displayName, id]);

const isReviewed = sql`${therapistProfiles.status} <> 'pending'`;
const reviewKey = z.tuple([z.boolean(), displayName, id]);

type Search = (
  query: ParsedInput<typeof therapistRoutes.findTherapists>['query'],
) => Promise<Page<TherapistProfile>>;

export function prepareSearch(db: Db): Search {
  const search = selectPublicProfiles(db)
    .where(
      and(
        isBookable,
        sql`${therapistProfiles.therapyTypes} @> ${placeholder('therapyTypes')}`,
        sql`${therapistProfiles.supportAreas} @> ${placeholder('supportAreas')}`,
        sql`(${byName}) > (lower(${placeholder('afterName')}), ${placeholder('afterId')})`,
      ),
    )
    .orderBy(byName)
    .limit(placeholder('limit'))
    .prepare('therapist_search');

  return async ({ therapyType, supportArea, cursor, limit = DEFAULT_LIMIT }) => {
    const [afterName, afterId] = readCursor(cursor, nameKey) ?? ['', LOWEST_ID];
    const rows = await search.execute({
      therapyTypes: therapyType ? [therapyType] : [],
      supportAreas: supportArea ? [supportArea] : [],
      afterName,
      afterId,
      limit: limit + 1,
    });
    return toPage(rows, limit, (row) => [row.displayName, row.userId]);
  };
}

export async function listForReview(
  db: Db,
  { search, cursor, limit = DEFAULT_LIMIT }: SearchQuery,
): Promise<Page<PrivateProfile>> {
  const [reviewed, name, userId] = readCursor(cursor, reviewKey) ?? [false, '', LOWEST_ID];
  const rows = await selectPrivateProfiles(db)
    .where(
      and(
        sql`(${isReviewed}, ${byName}) > (${reviewed}, lower(${name}), ${userId})`,
        matchesSearch(search, [users.displayName, users.email]),
      ),
    )
    .orderBy(isReviewed, byName)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.status !== 'pending', row.displayName, row.userId]);
}
