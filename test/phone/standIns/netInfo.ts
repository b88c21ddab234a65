import { jest } from '@jest/globals';

const listeners = new Set<(state: { isConnected: boolean }) => void>();
let isConnected = true;

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export const reset = () => void (isConnected = true);

jest.doMock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
}));
