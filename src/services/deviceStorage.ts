import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import * as Keychain from 'react-native-keychain';
import type { DeviceStorage } from '../types/device';

const service = 'storage-key';

async function loadOrMakeKey(): Promise<Uint8Array> {
  const entry = await Keychain.getGenericPassword({ service });
  if (entry) return base64.decode(entry.password);
  const key = randomBytes(32);
  await Keychain.setGenericPassword(service, base64.encode(key), {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return key;
}

/** AsyncStorage is plain files, so each value is encrypted with a key from the keychain. */
export function createDeviceStorage(): DeviceStorage {
  let key: Promise<Uint8Array> | undefined;
  async function cipher() {
    key ??= loadOrMakeKey();
    key.catch(() => (key = undefined));
    return managedNonce(xchacha20poly1305)(await key);
  }

  return {
    async getItem(name) {
      const sealed = await AsyncStorage.getItem(name);
      if (!sealed) return null;
      const unlocked = await cipher();
      try {
        return new TextDecoder().decode(unlocked.decrypt(base64.decode(sealed)));
      } catch {
        // Its key is gone for good, unlike a keychain that is only unavailable just now.
        return null;
      }
    },
    async setItem(name, value) {
      const sealed = (await cipher()).encrypt(new TextEncoder().encode(value));
      await AsyncStorage.setItem(name, base64.encode(sealed));
    },
    removeItem: (name) => AsyncStorage.removeItem(name),
  };
}
