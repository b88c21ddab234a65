import { and, arrayContains, eq, not, type SQL } from 'drizzle-orm';
import type { Page } from '../../../src/types/fields';
import type { ParsedInput } from '../../../src/types/route';
import type { SearchQuery } from '../../../src/types/search';
import {
  therapistRoutes,
  type PrivateProfile,
  type TherapistProfile,
} from '../../../src/types/therapists';
import type { Db } from '../../platform/database/Db';
import { readPage } from '../../platform/database/paging';
import { matchesSearch } from '../../platform/database/search';
import { users } from '../../tables/accounts';
import { therapistProfiles } from '../../tables/therapists';
import { nameAndAddress } from '../accounts/users';
import { isBookable, selectPrivateProfiles, selectPublicProfiles } from './profiles';

const byName = { displayName: users.displayName, userId: users.id };

export function findTherapists(
  db: Db,
  {
    therapyType,
    supportArea,
    ...query
  }: ParsedInput<typeof therapistRoutes.findTherapists>['query'],
): Promise<Page<TherapistProfile>> {
  return readPage(query, {
    from: selectPublicProfiles(db),
    where: and(
      isBookable,
      therapyType ? arrayContains(therapistProfiles.therapyTypes, [therapyType]) : undefined,
      supportArea ? arrayContains(therapistProfiles.supportAreas, [supportArea]) : undefined,
    ),
    by: byName,
  });
}

/** Those who wait come first. */
export function listForReview(db: Db, query: SearchQuery): Promise<Page<PrivateProfile>> {
  const those = (status: SQL) => ({
    from: selectPrivateProfiles(db),
    where: and(status, matchesSearch(query.search, nameAndAddress)),
    by: byName,
  });
  const isWaiting = eq(therapistProfiles.status, 'pending');
  return readPage(query, those(isWaiting), those(not(isWaiting)));
}
