import { msg } from '../locales/messages';
import type { LinkSharing } from '../types/linkSharing';

export const linkSharing: LinkSharing = {
  action: msg('Copy link'),
  done: msg('The link is copied.'),
  pass: async (url) => navigator.clipboard.writeText(url),
};
