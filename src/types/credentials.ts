import type { Signed } from './accounts';

/** Where a device keeps its sign-in. */
export interface Credentials {
  load(): Promise<Signed | null>;
  save(signed: Signed): Promise<void>;
  clear(): Promise<void>;
}
