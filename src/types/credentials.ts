import type { Signed } from './accounts';

/** Where a device keeps its sign-in. */
export interface Credentials {
  load(): Promise<Signed | null>;
  save(signed: Signed): Promise<void>;
  clear(): Promise<void>;
  /** The ids of sign-ins that were left without a connection, and that the server must still end. */
  loadUnended(): Promise<string[]>;
  saveUnended(signInIds: string[]): Promise<void>;
  /** Only in browsers, where a sign-in ends with its tab unless it is kept, and then tabs share it. */
  tabs?: {
    isKept(): boolean;
    /** Applies to the next sign-in alone. */
    keepNext(keep: boolean): void;
    /** Between one sign-in and the next, moves to where the next is to be stored. */
    applyChoice(): void;
    watch(onChange: () => void): () => void;
    inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  };
}
