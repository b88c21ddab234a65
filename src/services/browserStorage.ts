import type { DeviceStorage } from '../types/device';

export const SIGN_IN_KEY = 'sign-in';

let kept = !sessionStorage.getItem(SIGN_IN_KEY) && Boolean(localStorage.getItem(SIGN_IN_KEY));

export const isKept = (): boolean => kept;

let nextIsKept = false;

export function keepNext(keep: boolean): void {
  nextIsKept = keep;
}

export function applyChoice(): void {
  kept = nextIsKept;
  nextIsKept = false;
}

/** The tab's own storage, unless the user chose to stay signed in on this device. */
export const browserArea = (): Storage => (kept ? localStorage : sessionStorage);

export const watchOtherTabs: NonNullable<DeviceStorage['watch']> = (key, onChange) => {
  const listening = new AbortController();
  const onStorage = (event: StorageEvent) => {
    if (kept && (event.key === key || event.key === null)) onChange();
  };
  window.addEventListener('storage', onStorage, listening);
  // A page that Back brings out of the browser's cache has slept through every change.
  window.addEventListener('pageshow', ({ persisted }) => persisted && onChange(), listening);
  return () => listening.abort();
};
