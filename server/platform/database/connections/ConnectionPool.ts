import pg, { type PoolClient, type PoolConfig, type QueryConfig, type QueryResult } from 'pg';
import { DatabaseUnavailable } from './DatabaseUnavailable';

// Counts and sums are numbers, not the driver's default of text.
pg.types.setTypeParser(pg.types.builtins.INT8, (text) =>
  Number.isSafeInteger(Number(text)) ? Number(text) : text,
);

/** SQLSTATEs: a lost link, full disk, shutdown, I/O error, standby, timeouts and a deadlock. */
const OUTAGE = /^(08(?!P01)|53|57|58|25006|25P03|55P03|40P01)/;

/** What the code relies on, whatever the server's or the role's defaults are. */
const SESSION_SETTINGS = `
  set timezone = 'UTC';
  set datestyle = 'ISO, MDY';
  set extra_float_digits = 1;
  set default_transaction_isolation = 'read committed';
  select set_config('synchronous_commit', 'on', false)
  where current_setting('synchronous_commit') = 'off'`;

/** The default is for spinning disks, and has the planner sort every session to list a page of them. */
const PLANNER_SETTINGS = 'set random_page_cost = 1.1';

const RELEASED = new Error('The transaction has ended.');

type Statement = string | QueryConfig;

/** One connection, until it is released. After an outage it refuses every further statement. */
class Lease {
  private refusal?: Error;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly client: PoolClient) {}

  query(statement: Statement, values: unknown[] = []): Promise<QueryResult> {
    const config = typeof statement === 'string' ? { text: statement } : statement;
    const run = () => this.run(config, values);
    return (this.queue = this.queue.then(run, run));
  }

  release(refusal = RELEASED): void {
    if (this.refusal) return;
    this.refusal = refusal;
    this.client.release(refusal instanceof DatabaseUnavailable);
  }

  private async run(statement: QueryConfig, values: unknown[]): Promise<QueryResult> {
    if (this.refusal) throw this.refusal;
    let result: QueryResult;
    try {
      result = await this.client.query(statement, values);
    } catch (error) {
      if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? '')) throw error;
      // Drizzle never releases a connection whose `begin` failed, so it is done here.
      this.release(new DatabaseUnavailable(error as Error));
      throw this.refusal;
    }
    // PostgreSQL answers so, without an error, when a failed statement's error was swallowed.
    if (result.command === 'ROLLBACK' && statement.text === 'commit') {
      throw new Error('The transaction had failed, so nothing was saved.');
    }
    return result;
  }
}

/**
 * The connections to either database. Every outage comes out as `DatabaseUnavailable`, and the next
 * statement gets a new connection. Drizzle knows a pool by the word in its class name.
 */
export class ConnectionPool {
  private readonly pool: pg.Pool;

  constructor(config: PoolConfig, ...settings: string[]) {
    this.pool = new pg.Pool({
      // Connections are kept, since their prepared statements go with them.
      idleTimeoutMillis: 0,
      ...config,
      onConnect: (client) =>
        client.query([SESSION_SETTINGS, PLANNER_SETTINGS, ...settings].join(';')),
    });
    // A broken connection fails its statement or leaves the pool. Unheard, it would end the process.
    this.pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  }

  async connect(): Promise<Lease> {
    try {
      return new Lease(await this.pool.connect());
    } catch (error) {
      throw new DatabaseUnavailable(error as Error);
    }
  }

  async query(statement: Statement, values?: unknown[]): Promise<QueryResult> {
    const lease = await this.connect();
    try {
      return await lease.query(statement, values);
    } finally {
      lease.release();
    }
  }

  /** Waits for the work in hand. */
  end(): Promise<void> {
    return this.pool.end();
  }
}
