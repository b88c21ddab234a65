import type * as z from 'zod';
import { mailSettings } from './mail/settings';
import { pushSettings } from './push/settings';
import { storageSettings } from './storage/settings';
import { videoSettings } from './video/settings';

export const providerSettings = storageSettings
  .and(videoSettings)
  .and(mailSettings)
  .and(pushSettings);

export type ProviderSettings = z.output<typeof providerSettings>;
