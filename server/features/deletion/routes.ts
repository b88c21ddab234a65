import { deletionRoutes } from '../../../src/types/deletion';
import type { Feature } from '../../platform/Feature';
import { eraseUser } from './eraseUser';
import { listRequests, requestDeletion, withdrawDeletion } from './requests';

export const deletionFeature: Feature = (context) => {
  const { db, clock, serve } = context;

  serve(deletionRoutes.requestDeletion, ({ caller }) =>
    db.transaction((tx) => requestDeletion(tx, caller.id, clock())),
  );

  serve(deletionRoutes.withdrawDeletion, ({ caller }) =>
    db.transaction((tx) => withdrawDeletion(tx, caller.id)),
  );

  serve(deletionRoutes.deletions, ({ query }) => listRequests(db, query));

  serve(deletionRoutes.completeDeletion, async ({ params }) => {
    await db.transaction((tx) => eraseUser(tx, params.userId));
  });
};
