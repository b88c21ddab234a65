import type { ServerSettings } from '../platform/settings';
import { createMailer } from './mail/createMailer';
import type { Mailer } from './mail/Mailer';
import { createFirebasePusher } from './push/createFirebasePusher';
import type { Pusher } from './push/Pusher';
import type { ProviderSettings } from './settings';
import { createStorage } from './storage/createStorage';
import type { Storage } from './storage/Storage';

/** The outside services that the operator has set up. */
export interface Providers {
  mailer?: Mailer;
  storage: Storage;
  pusher?: Pusher;
}

export function createProviders(settings: Partial<ServerSettings & ProviderSettings>): Providers {
  return {
    storage: createStorage(settings),
    mailer: settings.mail && createMailer(settings.mail),
    pusher: settings.firebase && createFirebasePusher(settings.firebase),
  };
}
