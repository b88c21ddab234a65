import type { Message } from '../locales/messages';

/** The platform's way to pass a link on: the share sheet on a phone, the clipboard in a browser. */
export interface LinkSharing {
  action: Message;
  /** What to say afterwards, where the platform shows nothing itself. */
  done?: Message;
  /** Rejects where it is not allowed, such as on a page without https. */
  pass(url: string): Promise<void>;
}
