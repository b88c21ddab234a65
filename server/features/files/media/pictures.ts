import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../../../platform/Refusal';
import { asDamaged } from './damaged';
import { decodeHeic } from './decodeHeic';

const MEGAPIXEL = 1_000_000;
/** An ordinary JPEG is decoded a strip at a time. Other pictures may have to be held whole. */
const MAX_STREAMED_MEGAPIXELS = 250;
const MAX_HELD_MEGAPIXELS = 65;
const MAX_SIDE = 30_000;
const KEPT_MEGAPIXELS = 25;

const THUMBNAIL_SIDE = 320;
const PORTRAIT_SIDE = 512;

const inTurn = pLimit(2);

// The cache would hold children's pictures in memory, and their files open after removal.
sharp.cache(false);

const tooManyPixels = (): Refusal =>
  new Refusal(
    'too_large',
    `That picture has too many pixels. An ordinary JPEG can have up to ${MAX_STREAMED_MEGAPIXELS} megapixels and other pictures up to ${MAX_HELD_MEGAPIXELS}, with no side over ${MAX_SIDE.toLocaleString('en')} pixels.`,
  );

function fitsInMemory({ format, isProgressive, depth, width, height }: Metadata): boolean {
  const isStreamed = format === 'jpeg' && !isProgressive;
  const megapixels = isStreamed ? MAX_STREAMED_MEGAPIXELS : MAX_HELD_MEGAPIXELS;
  const weight = depth === 'uchar' ? 1 : 2;
  return width * height * weight <= megapixels * MEGAPIXEL && Math.max(width, height) <= MAX_SIDE;
}

/** Upright. Whatever sharp writes from it carries no metadata. */
async function openPicture(path: string, mime: string): Promise<Sharp> {
  if (mime === 'image/heic' || mime === 'image/heif') {
    const pixels = await decodeHeic(path, MAX_HELD_MEGAPIXELS * MEGAPIXEL);
    if (!pixels) throw tooManyPixels();
    return sharp(pixels.data, { raw: { width: pixels.width, height: pixels.height, channels: 4 } });
  }
  // Some phones' JPEGs draw warnings and are sound. The pixels are counted below, from the header.
  const picture = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await picture.metadata();
  if (!fitsInMemory(metadata)) throw tooManyPixels();
  if ((metadata.pages ?? 1) > 1) {
    throw new Refusal('unsupported_type', 'That picture moves. Choose a still one, or a video.');
  }
  return picture;
}

const onWhite = (picture: Sharp): Sharp => picture.flatten({ background: 'white' });

const square = (picture: Sharp, side: number): Promise<Buffer> =>
  onWhite(picture).resize(side, side).jpeg().toBuffer();

export interface CleanPicture {
  mime: string;
  bytes: Buffer;
  thumbnail: Buffer;
}

/** Writes the pixels afresh as a JPEG or a PNG, which leaves everything else behind. */
export function cleanPicture(path: string, mime: string): Promise<CleanPicture> {
  return inTurn(async () => {
    const picture = await openPicture(path, mime);
    const { width, height } = (await picture.metadata()).autoOrient;
    const scale = Math.sqrt((KEPT_MEGAPIXELS * MEGAPIXEL) / (width * height));
    if (scale < 1) picture.resize(Math.floor(width * scale));
    const isDrawing = mime === 'image/png' || mime === 'image/gif';
    const encoded = isDrawing
      ? picture.png()
      : onWhite(picture).jpeg({ quality: 90, optimiseCoding: false });
    const bytes = await encoded.toBuffer();
    const thumbnail = await square(sharp(bytes), THUMBNAIL_SIDE);
    return { mime: isDrawing ? 'image/png' : 'image/jpeg', bytes, thumbnail };
  }).catch(asDamaged);
}

/** A small square JPEG for a profile. */
export const makePortrait = (path: string, mime: string): Promise<Buffer> =>
  inTurn(async () => square(await openPicture(path, mime), PORTRAIT_SIDE)).catch(asDamaged);
