import type { WatchNetwork } from '../types/device';

export const watchNetwork: WatchNetwork = (onChange) => {
  const listening = new AbortController();
  window.addEventListener('online', () => onChange(true), listening);
  window.addEventListener('offline', () => onChange(false), listening);
  if (!navigator.onLine) onChange(false);
  return () => listening.abort();
};
