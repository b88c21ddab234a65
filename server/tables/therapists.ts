import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type {
  ProfileInput,
  SupportArea,
  TherapistStatus,
  TherapyType,
} from '../../src/types/therapists';
import { revisionColumn } from '../platform/database/revisions';
import { users } from './accounts';
import { blobs } from './blobs';

export const therapistProfiles = pgTable(
  'therapist_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    bio: text().notNull().default(''),
    qualifications: text().array().notNull().default([]),
    therapyTypes: text().array().$type<TherapyType[]>().notNull().default([]),
    supportAreas: text().array().$type<SupportArea[]>().notNull().default([]),
    languages: text().array().notNull().default([]),
    sessionMinutes: integer().$type<ProfileInput['sessionMinutes']>().notNull().default(45),
    verified: boolean().notNull().default(false),
    status: text().$type<TherapistStatus>().notNull().default('pending'),
    statusReason: text(),
    photoId: uuid().references(() => blobs.id),
    /** The zone that all of the weekly hours share; null while there are none. */
    timezone: text(),
    revision: revisionColumn(),
    hoursRevision: revisionColumn(),
  },
  (table) => [index().on(table.status), index().on(table.photoId).where(isNotNull(table.photoId))],
);
