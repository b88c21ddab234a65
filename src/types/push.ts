import type { DeviceToken, PushData } from './notifications';

type Unsubscribe = () => void;

/** This device's end of push. */
export interface PushService {
  /** Asks the push provider for this device's address. */
  getToken(): Promise<DeviceToken>;
  /** Ends the address, if there is one. It rejects without a network, and can be tried again. */
  deleteToken(): Promise<void>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** A push that came while the app was open. */
  onArrival(listener: () => void): Unsubscribe;
  /** Also told of the tap that launched the app. */
  onTap(listener: (data: PushData) => void): Unsubscribe;
  /** Called from the entry file, since a push can start the app with no screen. */
  acceptInBackground(): void;
}
