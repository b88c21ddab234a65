import { msg } from '../../../../src/locales/messages';
import { FILE_KINDS_HINT } from '../../../../src/rules/files';
import { Refusal } from '../../../platform/Refusal';

export const damaged = (): Refusal =>
  new Refusal(
    'invalid',
    msg('That file is damaged or incomplete. Check that it opens, then try again.'),
  );

/** For a video file that holds only sound. */
export const noPicture = (): Refusal => new Refusal('unsupported_type', FILE_KINDS_HINT);

/** For what a parser throws. A failure of the system is not the file's fault, and is passed on. */
export function asDamaged(error: unknown): never {
  throw error instanceof Refusal || (error instanceof Error && 'syscall' in error)
    ? error
    : damaged();
}
