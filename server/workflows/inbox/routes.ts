import { notificationRoutes as routes } from '../../../src/types/notifications';
import { defineFeature } from '../../features/Feature';
import { countUnread, listInbox, markRead, markSeen } from './entries';

/** Shows notifications with the sessions that they are about, as far as the caller may see those. */
export const inboxWorkflow = defineFeature({}, ({ db, clock, serve }) => {
  serve(routes.notifications, ({ caller, query }) => listInbox(db, caller, query, clock()));

  serve(routes.unread, async ({ caller }) => ({ count: await countUnread(db, caller, clock()) }));

  serve(routes.markRead, ({ caller, params, body }) =>
    markRead(db, caller, params.id, body.andEarlier, clock()),
  );

  serve(routes.markSeen, ({ caller, body }) => markSeen(db, caller, body.ids, clock()));
});
