import type { Push, Pusher } from '../../server/providers/push/Pusher';

export interface Phones {
  /** Runs the background jobs, and returns all that was pushed to `token`, oldest first. */
  to(token: string): Promise<Push[]>;
}

export function createPhones(runJobs: () => Promise<void>): { phones: Phones; pusher: Pusher } {
  const pushes: Push[] = [];
  return {
    phones: {
      async to(token) {
        await runJobs();
        return pushes.filter((push) => push.token === token);
      },
    },
    pusher: {
      async send(push) {
        pushes.push(push);
        return { outcome: 'sent' };
      },
    },
  };
}
