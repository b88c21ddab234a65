import { and, eq } from 'drizzle-orm';
import { REASON_HINT, therapistRoutes } from '../../../src/types/therapists';
import type { Feature } from '../../platform/Feature';
import { found, invalidField } from '../../platform/Refusal';
import { cancelComing } from '../bookings/cancel';
import { bookings } from '../bookings/schema';
import { listForReview, prepareSearch } from './directory';
import { isApproved, lockTherapist, privateProfileOf, selectPublicProfiles } from './profiles';
import { therapistProfiles } from './schema';

const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const therapistsFeature: Feature = ({ db, clock, serve }) => {
  const search = prepareSearch(db);

  serve(therapistRoutes.myProfile, ({ caller }) => privateProfileOf(db, caller.id));

  serve(therapistRoutes.saveProfile, ({ caller, body }) =>
    db.transaction(async (tx) => {
      const { status } = await lockTherapist(tx, caller.id);
      await tx
        .update(therapistProfiles)
        .set({
          ...body,
          therapyTypes: distinct(body.therapyTypes),
          supportAreas: distinct(body.supportAreas),
          languages: distinct(body.languages),
          qualifications: distinct(body.qualifications),
          ...(status === 'rejected' && { status: 'pending', statusReason: null }),
        })
        .where(eq(therapistProfiles.userId, caller.id));
      return privateProfileOf(tx, caller.id);
    }),
  );

  serve(therapistRoutes.findTherapists, ({ query }) => search(query));

  serve(therapistRoutes.therapist, async ({ params }) => {
    const wanted = and(eq(therapistProfiles.userId, params.id), isApproved);
    return found(await selectPublicProfiles(db).where(wanted), 'therapist');
  });

  serve(therapistRoutes.allTherapists, ({ query }) => listForReview(db, query));

  serve(therapistRoutes.reviewTherapist, ({ caller, params, body: { status, reason } }) =>
    db.transaction(async (tx) => {
      await lockTherapist(tx, params.id);
      if (status === 'rejected') {
        if (!reason) throw invalidField('reason', REASON_HINT);
        await cancelComing(tx, eq(bookings.therapistId, params.id), caller.id, clock());
      }
      await tx
        .update(therapistProfiles)
        .set({ status, statusReason: status === 'rejected' ? reason : null })
        .where(eq(therapistProfiles.userId, params.id));
      return privateProfileOf(tx, params.id);
    }),
  );
};
