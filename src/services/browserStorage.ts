import type { DeviceStorage } from '../types/device';

export const SIGN_IN_KEY = 'sign-in';

let kept = !sessionStorage.getItem(SIGN_IN_KEY) && Boolean(localStorage.getItem(SIGN_IN_KEY));

export const isKept = (): boolean => kept;

export function setKept(keep: boolean): void {
  kept = keep;
}

/** The tab's own storage, unless the user chose to stay signed in on this device. */
export const browserArea = (): Storage => (kept ? localStorage : sessionStorage);

export const watchOtherTabs: NonNullable<DeviceStorage['watch']> = (key, onChange) => {
  const listener = (event: StorageEvent) => {
    if (kept && (event.key === key || event.key === null)) onChange();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
