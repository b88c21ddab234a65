import { childRoutes } from '../../../src/types/children';
import type { Feature } from '../../platform/Feature';
import { sweepNow } from '../objects/sweepObjects';
import { addChild, deleteChild, editChild } from './changes';
import { childFor, childrenFor } from './records';

export const childrenFeature: Feature = (context) => {
  const { db, clock, serve } = context;

  serve(childRoutes.addChild, ({ caller, body }) =>
    db.transaction((tx) => addChild(tx, caller, body, clock())),
  );

  serve(childRoutes.children, async ({ caller }) => ({
    items: await childrenFor(db, caller, clock()),
  }));

  serve(childRoutes.child, ({ caller, params }) => childFor(db, caller, params.id, clock()));

  serve(childRoutes.editChild, ({ caller, params, body }) =>
    db.transaction((tx) => editChild(tx, caller, params.id, body, clock())),
  );

  serve(childRoutes.deleteChild, async ({ caller, params }) => {
    const objectIds = await db.transaction((tx) => deleteChild(tx, caller, params.id, clock()));
    await sweepNow(context, objectIds);
  });
};
