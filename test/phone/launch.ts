import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

let running: { unmount(): void } | undefined;

/** Testing Library's own clean-up is asynchronous, so replies could arrive in the middle of it. */
export function quit() {
  running?.unmount();
  running = undefined;
}

export function launch(app: ReactElement) {
  running = render(app);
}
