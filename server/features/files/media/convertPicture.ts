import sharp, { type Metadata, type Sharp } from 'sharp';
import { msg } from '../../../../src/locales/messages';
import { Refusal } from '../../../platform/Refusal';
import { ConversionQueue } from './ConversionQueue';
import { asDamaged } from './damaged';
import { CONVERSION_LIMITS, enforcePixelLimit, memoryToConvert } from './pictureLimits';
import { readStart } from './readAt';
import { restoreJpegEnd } from './restoreJpegEnd';
import type { TiffPage } from './tiffPages';
import { unpackHeic } from './unpackHeic';

export interface PictureSource {
  path: string;
  mime: string;
  /** Whose turn the conversion takes. */
  accountId: string;
  page?: TiffPage;
}

/** `picture` is upright. Whatever sharp writes from it carries no metadata. */
type Write<Result> = (picture: Sharp, header: Metadata) => Promise<Result>;

const BRANDS_WITHIN = 256;

// One for the process, whose memory it guards.
const queue = new ConversionQueue(CONVERSION_LIMITS);

// The cache would hold children's pictures in memory, and their files open after removal.
sharp.cache(false);

const moving = (): Refusal =>
  new Refusal('unsupported_type', msg('That picture moves. Choose a still one, or a video.'));

// The pixels are counted here, from the header, so that a refusal can name the limit.
const open = ({ path, page }: PictureSource, failOn: 'error' | 'warning' = 'error'): Sharp =>
  sharp(path, { page: page?.index, autoOrient: true, failOn, limitInputPixels: false });

/** None unless it is a HEIC or an AVIF. */
async function brandsOf(path: string): Promise<string[]> {
  const start = await readStart(path, BRANDS_WITHIN);
  if (start.toString('latin1', 4, 8) !== 'ftyp') return [];
  return start.toString('latin1', 8, start.readUInt32BE(0)).match(/.{4}/gs) ?? [];
}

async function readHeader(source: PictureSource): Promise<Metadata> {
  // sharp does not know an animated AVIF, and takes one whose first brand is `mif1` for a HEIC.
  const brands = await brandsOf(source.path);
  if (brands[0] === 'avis') throw moving();
  const header = await open(source).metadata();
  if (brands.includes('avif')) header.compression = 'av1';
  enforcePixelLimit(header);
  // A TIFF is read a page at a time, and a phone adds other views of the same photo to a HEIC.
  const isStill = header.format === 'tiff' || header.compression === 'hevc';
  if (!isStill && (header.pages ?? 1) > 1) throw moving();
  return header;
}

async function decode(source: PictureSource, header: Metadata): Promise<Sharp> {
  // sharp reads a HEIC's header, but has no decoder for its pixels.
  if (header.compression === 'hevc') await unpackHeic(source.path, header.hasAlpha);
  // Some phones' JPEGs draw warnings and are sound. But once its end is restored, a cut one draws
  // only a warning too.
  const wasRestored = header.format === 'jpeg' && (await restoreJpegEnd(source.path));
  return open(source, wasRestored ? 'warning' : 'error');
}

/** Checks a picture's header at once. In the account's turn, it is decoded and given to `write`. */
export async function convertPicture<Result>(
  source: PictureSource,
  write: Write<Result>,
): Promise<Result> {
  const header = await readHeader(source).catch(asDamaged);
  const convert = async (): Promise<Result> => write(await decode(source, header), header);
  return queue.run(source.accountId, memoryToConvert(header), convert).catch(asDamaged);
}
