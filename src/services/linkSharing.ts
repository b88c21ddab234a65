import { Share } from 'react-native';
import type { LinkSharing } from '../types/linkSharing';

export const linkSharing: LinkSharing = {
  action: 'Share link',
  async pass(url) {
    await Share.share({ message: url });
  },
};
