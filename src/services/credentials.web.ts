import type { Signed } from '../types/accounts';
import type { Credentials } from '../types/credentials';
import { browserArea, isKept, setKept, SIGN_IN_KEY, watchOtherTabs } from './browserStorage';

export const credentials: Credentials = {
  load: async () => JSON.parse(browserArea().getItem(SIGN_IN_KEY) ?? 'null') as Signed | null,
  save: async (signed) => browserArea().setItem(SIGN_IN_KEY, JSON.stringify(signed)),
  clear: async () => browserArea().removeItem(SIGN_IN_KEY),
  tabs: {
    isKept,
    setKept,
    watch: (onChange) => watchOtherTabs(SIGN_IN_KEY, onChange),
    // Browsers give locks only to pages on HTTPS or localhost.
    inTurn: async (work) => (isSecureContext ? navigator.locks.request(SIGN_IN_KEY, work) : work()),
  },
};
