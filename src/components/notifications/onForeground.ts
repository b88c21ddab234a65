import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app, until the result is called. */
export function onForeground(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription?.remove();
}
