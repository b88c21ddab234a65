import { deletionRoutes } from '../../../src/types/deletion';
import type { Feature } from '../../platform/Feature';
import { Refusal } from '../../platform/Refusal';
import { reportFault } from '../../platform/reportFault';
import { sweepObjects } from '../objects/sweepObjects';
import { eraseUser } from './eraseUser';
import { listRequests, requestDeletion, withdrawDeletion } from './requests';

const FILES_REMAIN =
  'The account is deleted, but some files could not be removed yet. The server will keep trying.';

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
    const objectIds = await db.transaction((tx) => eraseUser(tx, params.userId));
    // The rows are gone, so the background sweep finishes this after a failure or a crash.
    await sweepObjects(context, objectIds).catch((error: unknown) => {
      reportFault('removing stored files', error);
      throw new Refusal('unavailable', FILES_REMAIN);
    });
  });
};
