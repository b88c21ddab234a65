import { msg } from '../../../../src/locales/messages';
import { Refusal } from '../../../platform/Refusal';
import { damaged } from './damaged';
import { readAt } from './readAt';
import { withFile } from './withFile';

// A TIFF is a chain of directories, one for each picture, each a list of tags (TIFF 6.0, BigTIFF).
// sharp stops in silence where the chain is cut, and does not tell a preview from a page.

const MAX_PAGES = 100;
const MAX_TAGS = 1000;

const TAG = { role: 254, compression: 259, across: 282, down: 283, orientation: 274 };
const [SHORT, RATIONAL] = [3, 5];
const BIG_TIFF = 43;
const PREVIEW_OR_MASK = 0b101;
const OLD_JPEG = 6;
const FIRST_SIDEWAYS = 5;
const MAX_STRETCH = 4;

export interface TiffPage {
  index: number;
  /** An upright pixel's height over its width. A fax has about 2. */
  stretch: number;
}

type Tags = Map<number, number>;
type ReadNumber = (position: number, length: number) => Promise<number>;

async function* directories(read: ReadNumber): AsyncGenerator<Tags> {
  const word = (await read(2, 2)) === BIG_TIFF ? 8 : 4;
  const [countLength, tagLength] = [word === 8 ? 8 : 2, 4 + 2 * word];

  async function valueOf(tagAt: number): Promise<number> {
    const type = await read(tagAt + 2, 2);
    const valueAt = tagAt + 4 + word;
    if (type !== RATIONAL) return read(valueAt, type === SHORT ? 2 : 4);
    const fractionAt = word === 8 ? valueAt : await read(valueAt, 4);
    return (await read(fractionAt, 4)) / (await read(fractionAt + 4, 4));
  }

  const seen = new Set<number>();
  for (let at = await read(word, word); at !== 0; at = await read(at, word)) {
    const count = await read(at, countLength);
    if (seen.has(at) || count > MAX_TAGS) throw damaged();
    seen.add(at);
    at += countLength;
    const tags: Tags = new Map();
    for (let left = count; left > 0; left--, at += tagLength) {
      const tag = await read(at, 2);
      if (Object.values(TAG).includes(tag)) tags.set(tag, await valueOf(at));
    }
    yield tags;
  }
}

function stretchOf(tags: Tags): number {
  const stored = (tags.get(TAG.across) ?? NaN) / (tags.get(TAG.down) ?? NaN);
  if (!(stored >= 1 / MAX_STRETCH && stored <= MAX_STRETCH)) return 1;
  return (tags.get(TAG.orientation) ?? 1) >= FIRST_SIDEWAYS ? 1 / stored : stored;
}

/** At least one. */
export const tiffPages = (path: string): Promise<TiffPage[]> =>
  withFile(path, 'r', async (file) => {
    const isLittleEndian = (await readAt(file, 0, 1)).includes('I');
    const read: ReadNumber = async (position, length) => {
      const bytes = await readAt(file, position, length);
      if (bytes.length < length) throw damaged();
      return parseInt((isLittleEndian ? bytes.reverse() : bytes).toString('hex'), 16);
    };

    const pages: TiffPage[] = [];
    let index = 0;
    for await (const tags of directories(read)) {
      if (!((tags.get(TAG.role) ?? 0) & PREVIEW_OR_MASK)) {
        if (tags.get(TAG.compression) === OLD_JPEG) {
          throw new Refusal(
            'unsupported_type',
            msg("That TIFF's compression is too old. Set the scanner to PDF, then try again."),
          );
        }
        pages.push({ index, stretch: stretchOf(tags) });
      }
      // Each page may bring a preview and a mask.
      if (pages.length > MAX_PAGES || ++index > 3 * MAX_PAGES) {
        throw new Refusal(
          'too_large',
          msg(
            'That scan is too long. A TIFF can have up to {max, plural, one {# page} other {# pages}}. Scan fewer pages at a time.',
            { max: MAX_PAGES },
          ),
        );
      }
    }
    if (pages.length === 0) throw damaged();
    return pages;
  });
