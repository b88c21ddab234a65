import { DAY, SECOND } from '../../../src/rules/time';
import { notificationRoutes as routes } from '../../../src/types/notifications';
import type { Feature } from '../../platform/Feature';
import { dispatch } from './dispatch';
import { emailSender } from './emailSender';
import { countUnread, listInbox, markRead, markSeen } from './inbox';
import { preferencesOf, savePreferences } from './preferences';
import { pushSender } from './pushSender';
import { registerDevice } from './registerDevice';
import { addMissingReminders } from './sessionEvents';

const SEND_EVERY = 5 * SECOND;

export const notificationsFeature: Feature = (context) => {
  const { db, clock, settings, providers, serve, every, api } = context;
  const { pusher, mailer } = providers;

  serve(routes.notifications, ({ caller, query }) => listInbox(db, caller, query, clock()));

  serve(routes.unread, async ({ caller }) => ({ count: await countUnread(db, caller, clock()) }));

  serve(routes.markRead, ({ caller, params, body }) =>
    markRead(db, caller, params.id, body.andEarlier, clock()),
  );

  serve(routes.markSeen, ({ caller, body }) => markSeen(db, caller, body.ids, clock()));

  serve(routes.preferences, ({ caller }) => preferencesOf(db, caller.id));

  serve(routes.savePreferences, async ({ caller, body }) => {
    await savePreferences(db, caller.id, body);
    return preferencesOf(db, caller.id);
  });

  serve(routes.registerDevice, ({ caller, body }) =>
    db.transaction((tx) => registerDevice(tx, caller.signInId, body, clock())),
  );

  every(DAY, 'adding missing reminders', () =>
    db.transaction((tx) => addMissingReminders(tx, clock())),
  );

  const closing = new AbortController();
  api.addHook('preClose', async () => closing.abort());
  // A job each, so that a slow mail server does not hold up a push.
  for (const sender of [pushSender(db, pusher), emailSender(db, mailer, settings.publicUrl)]) {
    every(SEND_EVERY, `sending by ${sender.channel}`, () =>
      dispatch(db, clock, sender, closing.signal),
    );
  }
};
