import type { Signed } from '../types/accounts';
import type { Credentials } from '../types/credentials';
import {
  applyChoice,
  browserArea,
  isKept,
  keepNext,
  SIGN_IN_KEY,
  watchOtherTabs,
} from './browserStorage';

// A lock can reach another tab before a write to storage does, so it is held this much longer.
const HAND_OVER = 3000;
const UNENDED = 'unended-sign-ins';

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
  loadUnended: async () => localStorage.getItem(UNENDED)?.split(' ') ?? [],
  saveUnended: async (ids) =>
    ids.length ? localStorage.setItem(UNENDED, ids.join(' ')) : localStorage.removeItem(UNENDED),
  tabs: {
    isKept,
    keepNext,
    applyChoice,
    watch: (onChange) => watchOtherTabs(SIGN_IN_KEY, onChange),
    inTurn,
  },
};
