import { Share } from 'react-native';
import { msg } from '../locales/messages';
import type { LinkSharing } from '../types/linkSharing';

export const linkSharing: LinkSharing = {
  action: msg('Share link'),
  async pass(url) {
    await Share.share({ message: url });
  },
};
