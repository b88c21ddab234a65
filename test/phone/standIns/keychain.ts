import { jest } from '@jest/globals';

/** Entries by service. Like the real one, it outlives a reinstall. */
export const keychain = new Map<string, { username: string; password: string }>();

export const reset = () => keychain.clear();

jest.doMock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  async setGenericPassword(username, password, { service }) {
    keychain.set(service, { username, password });
    return { service };
  },
  getGenericPassword: async ({ service }) => keychain.get(service) ?? false,
  async resetGenericPassword({ service }) {
    keychain.delete(service);
    return true;
  },
}));
