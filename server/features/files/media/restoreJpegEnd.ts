import { readAt } from './readAt';
import { withFile } from './withFile';

// A JPEG is a row of segments (ITU-T T.81): 0xff, a marker, a length, then a body.

const END = Buffer.of(0xff, 0xd9);
const [BASELINE_FRAME, PROGRESSIVE_FRAME, SCAN] = [0xc0, 0xc2, 0xda];
const COEFFICIENTS = 64;

/** A progressive JPEG that is cut between two scans would decode, blurred, with no complaint. */
function lacksOnlyEnd(bytes: Buffer): boolean {
  // Within a scan, 0xff is followed only by 0 or a restart marker.
  const markers = /\xff[^\0\xd0-\xd7\xff]/g;
  const text = bytes.toString('latin1');
  let missing: number | undefined;
  markers.lastIndex = 2;
  while (markers.test(text)) {
    const at = markers.lastIndex;
    const marker = bytes.readUInt8(at - 1);
    if (marker === END[1]) return false;
    const next = at + bytes.readUInt16BE(at);
    if (marker >= BASELINE_FRAME && marker <= PROGRESSIVE_FRAME) {
      missing = bytes.readUInt8(at + 7) * COEFFICIENTS;
    } else if (marker === SCAN && missing !== undefined) {
      const hasLastBit = (bytes.readUInt8(next - 1) & 0x0f) === 0;
      const coefficients = bytes.readUInt8(next - 2) - bytes.readUInt8(next - 3) + 1;
      if (hasLastBit) missing -= bytes.readUInt8(at + 2) * coefficients;
    }
    markers.lastIndex = next;
  }
  return missing === 0;
}

/**
 * Adds the end marker, which some cameras and apps leave out, to a JPEG that has all its scans.
 * True if it did. Only decoding can tell whether the last scan is whole.
 */
export const restoreJpegEnd = (path: string): Promise<boolean> =>
  withFile(path, 'r+', async (file, size) => {
    if (END.equals(await readAt(file, size - END.length, END.length))) return false;
    if (!lacksOnlyEnd(await readAt(file, 0, size))) return false;
    await file.write(END, 0, END.length, size);
    return true;
  });
