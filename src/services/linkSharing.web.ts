import type { LinkSharing } from '../types/linkSharing';

export const linkSharing: LinkSharing = {
  action: 'Copy link',
  done: 'The link is copied.',
  pass: async (url) => navigator.clipboard.writeText(url),
};
