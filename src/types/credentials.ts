import type { Signed } from './accounts';

/** Where a device keeps its sign-in. */
export interface Credentials {
  load(): Promise<Signed | null>;
  save(signed: Signed): Promise<void>;
  clear(): Promise<void>;
  /** Only in browsers, where a sign-in ends with its tab unless it is kept, and then tabs share it. */
  tabs?: {
    isKept(): boolean;
    /** Applies to the next sign-in. */
    setKept(keep: boolean): void;
    watch(onChange: () => void): () => void;
    inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  };
}
