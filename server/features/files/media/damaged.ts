import { Refusal } from '../../../platform/Refusal';

export const damaged = (): Refusal =>
  new Refusal(
    'invalid',
    'That file is damaged or incomplete. Check that it opens, then try again.',
  );

/** For what a parser throws. A failure of the system is not the file's fault, and is passed on. */
export function asDamaged(error: unknown): never {
  throw error instanceof Refusal || (error instanceof Error && 'syscall' in error)
    ? error
    : damaged();
}
