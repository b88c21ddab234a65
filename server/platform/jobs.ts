import type { FastifyInstance } from 'fastify';
import { reportFault } from './reportFault';

declare module 'fastify' {
  interface FastifyInstance {
    /** Runs every background job once, and waits for them. */
    runJobs(): Promise<void>;
  }
}

/** Repeats `work`. Every process runs it, so it must claim its rows in the database. */
export type Every = (interval: number, name: string, work: () => Promise<unknown>) => void;

/** With `automatic` off, jobs run only through `runJobs`. */
export function scheduleJobs(app: FastifyInstance, automatic: boolean): Every {
  const jobs: { interval: number; run: () => Promise<unknown> }[] = [];
  const timers = new Set<NodeJS.Timeout>();
  const running = new Set<Promise<unknown>>();
  let closed = false;

  function repeat(job: (typeof jobs)[number]): void {
    if (closed) return;
    const round = job.run().then(() => {
      running.delete(round);
      const timer = setTimeout(() => timers.delete(timer) && repeat(job), job.interval).unref();
      timers.add(timer);
    });
    running.add(round);
  }

  app.decorate('runJobs', async () => {
    for (const job of jobs) await job.run();
  });
  app.addHook('onReady', async () => {
    if (automatic) jobs.forEach(repeat);
  });
  app.addHook('onClose', async () => {
    closed = true;
    timers.forEach(clearTimeout);
    await Promise.all(running);
  });

  return (interval, name, work) => {
    const run = automatic ? () => work().catch((error) => reportFault(name, error)) : work;
    jobs.push({ interval, run });
  };
}
