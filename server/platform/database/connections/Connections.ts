import type { ConnectionPool } from './ConnectionPool';
import type { PubSub } from './PubSub';

/** What either kind of database gives once it is open. */
export interface Connections {
  pool: ConnectionPool;
  pubSub: PubSub;
  close(): Promise<void>;
}
