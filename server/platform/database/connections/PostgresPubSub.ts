import pg, { type ClientConfig } from 'pg';
import { SECOND } from '../../../../src/rules/time';
import type { ConnectionPool } from './ConnectionPool';
import { LocalPubSub } from './LocalPubSub';
import type { PubSub, Subscriber } from './PubSub';

const CHANNEL = 'online_kids_therapy';
const RECONNECT_PAUSE = SECOND;
const HEARTBEAT = 15 * SECOND;

/** A NOTIFY holds under 8,000 bytes, so a message goes as base64 in parts: `INDEX COUNT TEXT`. */
const PART = /.{1,7900}/g;

/** Messages by LISTEN and NOTIFY, on a connection of its own that is made again when it breaks. */
export class PostgresPubSub implements PubSub {
  private readonly local = new LocalPubSub();
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private closed = false;
  private sending: Promise<unknown> = Promise.resolve();
  private parts: string[] = [];

  constructor(
    private readonly config: ClientConfig,
    private readonly pool: ConnectionPool,
  ) {}

  publish(topic: string, message: string): Promise<void> {
    const texts = [topic, message].map((text) => Buffer.from(text).toString('base64'));
    const parts = [...texts.join(':').matchAll(PART)].map(
      ([text], index, all) => `${index} ${all.length} ${text}`,
    );
    // One statement's notifications arrive together and in order, or not at all.
    const send = async () => {
      await this.pool.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, parts]);
    };
    return (this.sending = this.sending.then(send, send));
  }

  subscribe(topic: string, subscriber: Subscriber): () => void {
    return this.local.subscribe(topic, subscriber);
  }

  async listen(): Promise<void> {
    const client = (this.client = new pg.Client(this.config));
    const drop = () => void client.end();
    client.on('error', drop).on('notification', ({ payload = '' }) => this.receive(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      drop();
      throw error;
    }
    // A connection that only listens would never learn that the network has dropped it.
    const heartbeat = setInterval(() => client.query('select 1').catch(drop), HEARTBEAT).unref();
    client.once('end', () => {
      clearInterval(heartbeat);
      this.reconnect();
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await Promise.allSettled([this.sending, this.client?.end()]);
  }

  private reconnect(): void {
    if (this.closed) return;
    this.retry = setTimeout(() => {
      this.listen().then(
        () => this.local.announceGap(),
        () => this.reconnect(),
      );
    }, RECONNECT_PAUSE);
  }

  private receive(payload: string): void {
    const [index, count, text = ''] = payload.split(' ');
    if (index === '0') this.parts = [];
    if (this.parts.push(text) !== Number(count)) return;
    const texts = this.parts.splice(0).join('').split(':');
    const [topic = '', message = ''] = texts.map((each) => Buffer.from(each, 'base64').toString());
    void this.local.publish(topic, message);
  }
}
