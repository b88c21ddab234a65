import { jest } from '@jest/globals';

const fresh = () => ({
  /** Whether the build has the Google services files. */
  configured: false,
  /** Making and deleting a token both need Google. */
  online: true,
  refused: 0,
  token: undefined as string | undefined,
  issued: 0,
  /** The push whose tap launched the app. It is handed over once. */
  launchedBy: null as object | null,
});

export const firebase = fresh();

type Event = 'message' | 'tap' | 'token';
const listeners = new Set<{ event: Event; listener: (value: unknown) => void }>();

export function emit(event: Event, value: unknown) {
  for (const one of [...listeners]) if (one.event === event) one.listener(value);
}

export function reset() {
  Object.assign(firebase, fresh());
  listeners.clear();
}

const messaging = {};

const on = (event: Event) => (_, listener) => {
  const entry = { event, listener };
  listeners.add(entry);
  return () => void listeners.delete(entry);
};

function reachGoogle() {
  if (firebase.online) return;
  firebase.refused++;
  throw new Error('[messaging/unknown] SERVICE_NOT_AVAILABLE');
}

jest.doMock('@react-native-firebase/app', () => ({
  getApps: () => (firebase.configured ? [{ name: '[DEFAULT]' }] : []),
}));

jest.doMock('@react-native-firebase/messaging', () => ({
  getMessaging() {
    if (!firebase.configured) throw new Error("No Firebase App '[DEFAULT]' has been created");
    return messaging;
  },
  async getToken() {
    if (!firebase.token) reachGoogle();
    return (firebase.token ??= `phone:token-${++firebase.issued}`);
  },
  async deleteToken() {
    reachGoogle();
    firebase.token = undefined;
  },
  async getInitialNotification() {
    const { launchedBy } = firebase;
    firebase.launchedBy = null;
    return launchedBy;
  },
  onMessage: on('message'),
  onNotificationOpenedApp: on('tap'),
  onTokenRefresh: on('token'),
}));
