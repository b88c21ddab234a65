import type { ServerResponse } from 'node:http';
import { finished, pipeline, Transform, type Readable } from 'node:stream';
import { MEGABYTE } from '../../../../src/rules/files';
import { SECOND } from '../../../../src/rules/time';
import type { FeatureContext } from '../../Feature';
import { Refusal } from '../../../platform/Refusal';
import { reportFault } from '../../../platform/reportFault';
import { STALL_LIMIT } from './receiveUpload';

/** The time catches a reader who is slow or paused, and the bytes one who is fast. */
const CHECK_INTERVAL = 5 * SECOND;
const CHECK_BYTES = 2 * MEGABYTE;

/** Returns the stream to send. `enforceAccess` throws once the reader may have no more of it. */
export type Watch = (
  bytes: Readable,
  response: ServerResponse,
  enforceAccess: () => Promise<void>,
) => Readable;

/**
 * Cuts off downloads that stall or lose their access. Access is asked of the database, so it does
 * not matter which process ended it, or how.
 */
export function watchDownloads({ clock, every }: FeatureContext): Watch {
  const running = new Set<() => Promise<void>>();
  every(CHECK_INTERVAL, 'checking downloads', async () => {
    for (const review of running) await review();
  });

  return (bytes, response, enforceAccess) => {
    let movedAt = clock();
    let unchecked = 0;

    function cutOff(): void {
      gate.destroy();
      response.destroy();
    }

    async function check(): Promise<void> {
      unchecked = 0;
      await enforceAccess().catch((error) => {
        if (!(error instanceof Refusal)) reportFault('checking a download', error);
        cutOff();
      });
    }

    const gate = new Transform({
      transform(chunk: Buffer, _encoding, done) {
        movedAt = clock();
        unchecked += chunk.length;
        if (unchecked <= CHECK_BYTES) done(null, chunk);
        else check().then(() => done(null, chunk));
      },
    });

    const review = async () => (clock() - movedAt >= STALL_LIMIT ? cutOff() : check());
    running.add(review);
    finished(response, () => {
      running.delete(review);
      gate.destroy();
    });
    // Fastify hears of a failure through the gate.
    return pipeline(bytes, gate, () => {});
  };
}
