import { MATROSKA, WEBM } from '../../../../src/rules/files';
import { cleanMatroska } from './cleanMatroska';
import { cleanMp4 } from './cleanMp4';
import { withFile } from './withFile';

/**
 * Overwrites, in place, all that is not picture or sound. Nothing moves and nothing is encoded
 * again, so codecs, rotation, HDR and edit lists stay exactly as the phone wrote them.
 */
export const removeVideoLocation = (path: string, mime: string): Promise<void> =>
  withFile(path, 'r+', mime === WEBM || mime === MATROSKA ? cleanMatroska : cleanMp4);
