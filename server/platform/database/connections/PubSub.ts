export interface Subscriber {
  onMessage(message: string): void;
  /** The link to the database is back after a break, in which messages may have been missed. */
  onGap?(): void;
}

/**
 * Messages between the processes that share a database. Every subscriber to a topic hears each one,
 * in the publisher's process too, in the order that its publisher sent them. Nothing is stored.
 */
export interface PubSub {
  /** Rejects with `DatabaseUnavailable` during an outage. Never wait for it inside a transaction. */
  publish(topic: string, message: string): Promise<void>;
  /** Takes effect at once. Returns a function that ends the subscription. */
  subscribe(topic: string, subscriber: Subscriber): () => void;
}
