import type { Signed } from '../types/accounts';
import type { Credentials } from '../types/credentials';
import { browserArea, isKept, setKept, SIGN_IN_KEY, watchOtherTabs } from './browserStorage';

// A lock can reach another tab before a write to storage does, so it is held this much longer.
const HAND_OVER = 3000;

/** Waits until no other tab is at work, or until one has stored a new sign-in. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  // Browsers give locks only to pages on HTTPS or localhost.
  if (!isSecureContext) return work();
  const waiting = new AbortController();
  const stopWatching = watchOtherTabs(SIGN_IN_KEY, () => waiting.abort());
  return new Promise<Result>((resolve, reject) => {
    const run = () => work().then(resolve, reject);
    const runAndHold = () => run().then(() => new Promise((done) => setTimeout(done, HAND_OVER)));
    navigator.locks.request(SIGN_IN_KEY, { signal: waiting.signal }, runAndHold).catch(run);
  }).finally(stopWatching);
}

export const credentials: Credentials = {
  load: async () => JSON.parse(browserArea().getItem(SIGN_IN_KEY) ?? 'null') as Signed | null,
  save: async (signed) => browserArea().setItem(SIGN_IN_KEY, JSON.stringify(signed)),
  clear: async () => browserArea().removeItem(SIGN_IN_KEY),
  tabs: {
    isKept,
    setKept,
    watch: (onChange) => watchOtherTabs(SIGN_IN_KEY, onChange),
    inTurn,
  },
};
