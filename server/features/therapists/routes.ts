import { and, eq } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { therapistRoutes } from '../../../src/types/therapists';
import { found } from '../../platform/Refusal';
import { therapistProfiles } from '../../tables/therapists';
import { defineFeature } from '../Feature';
import { findTherapists, listForReview } from './directory';
import { saveProfile } from './ownProfile';
import { isBookable, privateProfileOf, selectPublicProfiles } from './profiles';

export const therapistsFeature = defineFeature({ therapist: therapistRoutes }, (context) => {
  const { db, clock, serve } = context;

  serve(therapistRoutes.myProfile, ({ caller }) => privateProfileOf(db, caller.id));

  serve(therapistRoutes.saveProfile, ({ caller, body }) =>
    db.transaction(async (tx) => {
      await saveProfile(tx, caller.id, body, clock());
      return privateProfileOf(tx, caller.id);
    }),
  );

  serve(therapistRoutes.findTherapists, ({ query }) => findTherapists(db, query));

  serve(therapistRoutes.therapist, async ({ params }) => {
    const wanted = and(eq(therapistProfiles.userId, params.id), isBookable);
    return found(
      await selectPublicProfiles(db).where(wanted),
      msg('We could not find that therapist.'),
    );
  });

  serve(therapistRoutes.allTherapists, ({ query }) => listForReview(db, query));

  serve(therapistRoutes.therapistForReview, ({ params }) => privateProfileOf(db, params.id));
});
