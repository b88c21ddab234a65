import { SECOND } from '../../../src/rules/time';
import { notificationRoutes as routes } from '../../../src/types/notifications';
import { defineFeature } from '../Feature';
import { dispatch } from './dispatch';
import { emailSender } from './emailSender';
import { preferencesOf, savePreferences } from './preferences';
import { pushSender } from './pushSender';
import { registerDevice } from './registerDevice';

const SEND_EVERY = 5 * SECOND;

export const notificationsFeature = defineFeature({ notification: routes }, (context) => {
  const { db, clock, settings, providers, serve, every, api } = context;
  const { pusher, mailer } = providers;

  serve(routes.preferences, ({ caller }) => preferencesOf(db, caller.id));

  serve(routes.savePreferences, async ({ caller, body }) => {
    await savePreferences(db, caller.id, body);
    return preferencesOf(db, caller.id);
  });

  serve(routes.registerDevice, ({ caller, body }) =>
    db.transaction((tx) => registerDevice(tx, caller.signInId, body, clock())),
  );

  const closing = new AbortController();
  api.addHook('preClose', async () => closing.abort());
  // A job each, so that a slow mail server does not hold up a push.
  for (const sender of [pushSender(db, pusher), emailSender(db, mailer, settings.publicUrl)]) {
    every(SEND_EVERY, `sending by ${sender.channel}`, () =>
      dispatch(db, clock, sender, closing.signal),
    );
  }
});
