import * as z from 'zod';
import type { ServerSettings } from '../platform/settings';
import { createMailer } from './mail/createMailer';
import type { Mailer } from './mail/Mailer';
import { mailSettings } from './mail/settings';
import { createFirebasePusher } from './push/createFirebasePusher';
import type { Pusher } from './push/Pusher';
import { pushSettings } from './push/settings';
import { createStorage } from './storage/createStorage';
import { storageSettings } from './storage/settings';
import type { Storage } from './storage/Storage';
import { videoSettings } from './video/settings';

export const providerSettings = storageSettings
  .and(videoSettings)
  .and(mailSettings)
  .and(pushSettings);

export type ProviderSettings = ServerSettings & z.output<typeof providerSettings>;

/** The outside services that the operator has set up. */
export interface Providers {
  mailer?: Mailer;
  storage: Storage;
  pusher?: Pusher;
}

export function createProviders(settings: Partial<ProviderSettings>): Providers {
  return {
    storage: createStorage(settings),
    mailer: settings.mail && createMailer(settings.mail),
    pusher: settings.firebase && createFirebasePusher(settings.firebase),
  };
}
