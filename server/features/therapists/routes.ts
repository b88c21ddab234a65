import { and, eq } from 'drizzle-orm';
import { sameQualifications } from '../../../src/rules/badge';
import { therapistRoutes } from '../../../src/types/therapists';
import type { Feature } from '../../platform/Feature';
import { found } from '../../platform/Refusal';
import { findTherapists, listForReview } from './directory';
import { isBookable, lockTherapist, privateProfileOf, selectPublicProfiles } from './profiles';
import { reviewTherapist } from './reviewTherapist';
import { therapistProfiles } from './schema';

const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const therapistsFeature: Feature = ({ db, clock, serve }) => {
  serve(therapistRoutes.myProfile, ({ caller }) => privateProfileOf(db, caller.id));

  serve(therapistRoutes.saveProfile, ({ caller, body }) =>
    db.transaction(async (tx) => {
      const saved = await lockTherapist(tx, caller.id);
      await tx
        .update(therapistProfiles)
        .set({
          ...body,
          therapyTypes: distinct(body.therapyTypes),
          supportAreas: distinct(body.supportAreas),
          languages: distinct(body.languages),
          qualifications: distinct(body.qualifications),
          verified: saved.verified && sameQualifications(saved.qualifications, body.qualifications),
          ...(saved.status === 'rejected' && { status: 'pending', statusReason: null }),
        })
        .where(eq(therapistProfiles.userId, caller.id));
      return privateProfileOf(tx, caller.id);
    }),
  );

  serve(therapistRoutes.findTherapists, ({ query }) => findTherapists(db, query));

  serve(therapistRoutes.therapist, async ({ params }) => {
    const wanted = and(eq(therapistProfiles.userId, params.id), isBookable);
    return found(await selectPublicProfiles(db).where(wanted), 'therapist');
  });

  serve(therapistRoutes.allTherapists, ({ query }) => listForReview(db, query));

  serve(therapistRoutes.therapistForReview, ({ params }) => privateProfileOf(db, params.id));

  serve(therapistRoutes.reviewTherapist, ({ caller, params, body }) =>
    db.transaction((tx) => reviewTherapist(tx, caller, params.id, body, clock())),
  );
};
