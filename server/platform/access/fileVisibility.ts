import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { files, fileShares } from '../../features/files/schema';
import { therapistProfiles } from '../../features/therapists/schema';
import { inCareOf, notDeleted, type Viewer } from './visibility';

/** On `files`. A therapist needs both the child in their care and the file shared with them. */
export function visibleFile(viewer: Viewer, now: number): SQL {
  if (viewer.audience === 'parent') {
    return sql`(${eq(files.ownerId, viewer.id)} and ${notDeleted(files.childId)})`;
  }
  if (viewer.audience !== 'therapist') return sql`false`;
  const shared = new QueryBuilder({ casing: 'snake_case' })
    .select({ id: fileShares.fileId })
    .from(fileShares)
    .where(eq(fileShares.therapistId, viewer.id));
  return sql`${and(inArray(files.id, shared), inCareOf(viewer.id, files.childId, now))}`;
}

/** On `therapistProfiles`: whoever may read the profile. */
export function visibleTherapistPhoto(viewer: Viewer): SQL {
  if (viewer.audience === 'admin') return sql`true`;
  if (viewer.audience === 'parent') return eq(therapistProfiles.status, 'approved');
  return eq(therapistProfiles.userId, viewer.id);
}
