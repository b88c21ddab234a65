import type { Signed } from '../types/accounts';
import type { Credentials } from '../types/credentials';

const KEY = 'sign-in';

// A sign-in ends with its tab, which is the safe default on a shared computer.
export const credentials: Credentials = {
  load: async () => JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as Signed | null,
  save: async (signed) => sessionStorage.setItem(KEY, JSON.stringify(signed)),
  clear: async () => sessionStorage.removeItem(KEY),
};
