import type { Settings } from '../platform/settings';
import { createMailer } from './mail/createMailer';
import type { Mailer } from './mail/Mailer';

/** The outside services that the operator has set up. */
export interface Providers {
  mailer?: Mailer;
}

export function createProviders(settings: Partial<Settings>): Providers {
  return {
    mailer: settings.mail && createMailer(settings.mail),
  };
}
