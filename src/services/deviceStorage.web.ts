import type { DeviceStorage } from '../types/device';
import { browserArea, isKept, watchOtherTabs } from './browserStorage';

// Both areas are read, since drafts outlive a sign-in and the next one may choose differently.
export const createDeviceStorage = (): DeviceStorage => ({
  getItem: async (key) => sessionStorage.getItem(key) ?? localStorage.getItem(key),
  async setItem(key, value) {
    browserArea().setItem(key, value);
    (isKept() ? sessionStorage : localStorage).removeItem(key);
  },
  async removeItem(key) {
    sessionStorage.removeItem(key);
    localStorage.removeItem(key);
  },
  watch: watchOtherTabs,
});
