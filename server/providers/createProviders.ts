import type { Settings } from '../platform/settings';
import { createMailer } from './mail/createMailer';
import type { Mailer } from './mail/Mailer';
import { createFirebasePusher } from './push/createFirebasePusher';
import type { Pusher } from './push/Pusher';

/** The outside services that the operator has set up. */
export interface Providers {
  mailer?: Mailer;
  pusher?: Pusher;
}

export function createProviders(settings: Partial<Settings>): Providers {
  return {
    mailer: settings.mail && createMailer(settings.mail),
    pusher: settings.firebase && createFirebasePusher(settings.firebase),
  };
}
