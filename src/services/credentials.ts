import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { Signed } from '../types/accounts';
import type { Credentials } from '../types/credentials';

const service = 'sign-in';

// The keychain outlives an uninstall and this mark does not, so a reinstall starts signed out.
const INSTALL_MARK = 'signed-in';

const UNENDED = 'unended-sign-ins';

export const credentials: Credentials = {
  async load() {
    if (!(await AsyncStorage.getItem(INSTALL_MARK))) return null;
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as Signed) : null;
  },
  async save(signed) {
    await Keychain.setGenericPassword(signed.user.id, JSON.stringify(signed), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARK, 'yes');
  },
  async clear() {
    await AsyncStorage.removeItem(INSTALL_MARK);
    await Keychain.resetGenericPassword({ service });
  },
  loadUnended: async () => (await AsyncStorage.getItem(UNENDED))?.split(' ') ?? [],
  saveUnended: (ids) =>
    ids.length ? AsyncStorage.setItem(UNENDED, ids.join(' ')) : AsyncStorage.removeItem(UNENDED),
};
