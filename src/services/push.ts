import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { Platform } from 'react-native';
import { pushData } from '../types/notifications';
import type { PushService } from '../types/push';

/** Set while a token is live, so that a deletion that failed offline is not forgotten. */
const HAS_TOKEN = 'push.hasToken';

let latest: Promise<unknown> = Promise.resolve();

/** A slow deletion must not end the token that the next user has just registered. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = latest.then(work);
  latest = result.catch(() => undefined);
  return result;
}

const firebase: PushService = {
  getToken: () =>
    inTurn(async () => {
      await AsyncStorage.setItem(HAS_TOKEN, 'yes');
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      return { token: await getToken(getMessaging()), platform };
    }),
  deleteToken: () =>
    inTurn(async () => {
      if (!(await AsyncStorage.getItem(HAS_TOKEN))) return;
      await deleteToken(getMessaging());
      await AsyncStorage.removeItem(HAS_TOKEN);
    }),
  onTokenChange: (listener) => onTokenRefresh(getMessaging(), () => listener()),
  onArrival: (listener) => onMessage(getMessaging(), () => listener()),
  onTap(listener) {
    const tapped = (message: RemoteMessage | null) => {
      const { data } = pushData.safeParse(message?.data);
      if (data) listener(data);
    };
    void getInitialNotification(getMessaging()).then(tapped);
    return onNotificationOpenedApp(getMessaging(), tapped);
  },
  // The system draws the notification, which leaves nothing to do.
  acceptInBackground: () => setBackgroundMessageHandler(getMessaging(), async () => undefined),
};

/** A build without the Google services files has no Firebase app, and so no push. */
export const pushService = (): PushService | undefined =>
  getApps().length > 0 ? firebase : undefined;
