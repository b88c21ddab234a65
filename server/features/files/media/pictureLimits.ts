import type { Metadata } from 'sharp';
import { msg } from '../../../../src/locales/messages';
import { Refusal } from '../../../platform/Refusal';
import type { ConversionLimits } from './ConversionQueue';

const MILLION = 1_000_000;
const MAX_SIDE = 30_000;

export const KEPT_PIXELS = 25 * MILLION;

/** Two at once leave half of Node's four threads to files. A 12-megapixel photo is small. */
export const CONVERSION_LIMITS: ConversionLimits = {
  memory: 500 * MILLION,
  small: 150 * MILLION,
  atOnce: 2,
};

/** `bytesPerPixel` is the most that a conversion was seen to take. */
const DECODERS = {
  // An ordinary JPEG is decoded a strip at a time, and held only once it is shrunk.
  streamed: { maxMegapixels: 250, bytesPerPixel: 5 },
  heic: { maxMegapixels: 65, bytesPerPixel: 9 },
  avif: { maxMegapixels: 25, bytesPerPixel: 25 },
  sixteenBit: { maxMegapixels: 32.5, bytesPerPixel: 14 },
  other: { maxMegapixels: 65, bytesPerPixel: 7 },
};

function decoderOf({ format, isProgressive, compression, depth }: Metadata) {
  if (format === 'jpeg' && !isProgressive) return DECODERS.streamed;
  if (format === 'heif') return compression === 'hevc' ? DECODERS.heic : DECODERS.avif;
  return depth === 'uchar' ? DECODERS.other : DECODERS.sixteenBit;
}

export function memoryToConvert(header: Metadata): number {
  const decoder = decoderOf(header);
  const mostHeld = decoder === DECODERS.streamed ? KEPT_PIXELS : Infinity;
  return Math.min(header.width * header.height, mostHeld) * decoder.bytesPerPixel;
}

export function enforcePixelLimit(header: Metadata): void {
  const { width, height } = header;
  const { maxMegapixels } = decoderOf(header);
  if (width * height <= maxMegapixels * MILLION && Math.max(width, height) <= MAX_SIDE) return;
  throw new Refusal(
    'too_large',
    msg(
      'That picture has too many pixels. One of its kind can have up to {maxMegapixels, number} megapixels, with no side over {maxSide, number} pixels.',
      { maxMegapixels, maxSide: MAX_SIDE },
    ),
  );
}
