import NetInfo from '@react-native-community/netinfo';
import type { WatchNetwork } from '../types/device';

// Left on, its check for the internet asks a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork: WatchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) onChange(isConnected);
  });
