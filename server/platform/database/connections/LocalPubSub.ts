import { reportFault } from '../../reportFault';
import type { PubSub, Subscriber } from './PubSub';

/** Messages within one process, which is all that the embedded database admits. */
export class LocalPubSub implements PubSub {
  private readonly topics = new Map<string, Set<Subscriber>>();

  async publish(topic: string, message: string): Promise<void> {
    // As with PostgreSQL, nobody hears a message before `publish` has returned.
    await Promise.resolve();
    tell(this.topics.get(topic) ?? [], (subscriber) => subscriber.onMessage(message));
  }

  subscribe(topic: string, subscriber: Subscriber): () => void {
    const subscribers = this.topics.get(topic) ?? new Set();
    this.topics.set(topic, subscribers.add(subscriber));
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) this.topics.delete(topic);
    };
  }

  announceGap(): void {
    for (const subscribers of this.topics.values()) tell(subscribers, (each) => each.onGap?.());
  }
}

function tell(subscribers: Iterable<Subscriber>, call: (subscriber: Subscriber) => void): void {
  for (const subscriber of [...subscribers]) {
    try {
      call(subscriber);
    } catch (error) {
      reportFault('handling a message', error);
    }
  }
}
