import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { DOCX } from '../../src/rules/files';
import { box, words } from './sampleVideos';

export { FRAME, LOCATION, video, webm } from './sampleVideos';

export const plain = (width: number, height: number, background = 'blue') =>
  sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });

/** 60 by 40 and blue, with a red top left quarter. */
export const png = async (): Promise<Buffer> =>
  plain(60, 40)
    .composite([{ input: await plain(30, 20, 'red').png().toBuffer(), left: 0, top: 0 }])
    .png()
    .toBuffer();

/** The same picture with a GPS position, stored so that `orientation` turns it upright. */
export async function jpeg(orientation = 1): Promise<Buffer> {
  const mirrored = sharp(await png()).flop([2, 4, 5, 7].includes(orientation));
  return sharp(await mirrored.toBuffer())
    .rotate([0, 0, 180, 180, 270, 270, 90, 90][orientation - 1])
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 34/1 56/1' } })
    .jpeg()
    .toBuffer();
}

/** A small PNG whose header claims a size. */
export async function pngClaiming(side: number): Promise<Buffer> {
  const bytes = await png();
  words(side, side).copy(bytes, 16);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

// One HEVC frame of 512 by 512, blue with a red top left quarter, and its decoder settings.
const TILE = Buffer.from(
  'AAAAfCgBrwRRBoCiSFCSIAkKqpqn/fqPRbrCvuV06zRkLE5VsPn/F0Un3nmbS+ALKKkyFiiJc2DQAAWMkxeuAWrbQADRgIcAACZzGACLgC29YYvkSRxuH19oAAADAAADAAB+QAAAAwAAAwAA7YAAAAMAAAMABmQAAAMAAAMAFvA=',
  'base64',
);
const TILE_SETTINGS = Buffer.from(
  'AQFgAAAAkAAAAAAAWvAA/P34+AAADwOgAAEAGEABDAH//wFgAAADAJAAAAMAAAMAWpWYCaEAAQArQgEBAWAAAAMAkAAAAwAAAwBaoAQCAIBZZWaSTK8BaAgAAAMACAAAAwDIQKIAAQAHRAHBcrRiQA==',
  'base64',
);

const shorts = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer).swap16();

/** A grid of tiles, as a phone writes it: 8 by 6 is 12 megapixels. */
export function heic(columns = 1, rows = 1): Buffer {
  const type = box('ftyp', 'heic', words(0), 'mif1heic');
  const size = [columns * 512, rows * 512];
  const grid = Buffer.concat([Buffer.of(0, 0, rows - 1, columns - 1), shorts(...size)]);
  const tiles = Array.from({ length: columns * rows }, (_, index) => index + 2);
  const ids = [1, ...tiles];
  const entries = ids.map((id) =>
    box(
      'infe',
      words(id === 1 ? 0x2000000 : 0x2000001),
      shorts(id, 0),
      id === 1 ? 'grid' : 'hvc1',
      '\0',
    ),
  );
  const places = (start: number) =>
    ids.flatMap((id) => [
      shorts(id, 0, 1),
      id === 1 ? words(start, grid.length) : words(start + grid.length, TILE.length),
    ]);
  const traits = ids.flatMap((id) => [
    shorts(id),
    id === 1 ? Buffer.of(1, 3) : Buffer.of(2, 0x81, 2),
  ]);
  const properties = [
    box('hvcC', TILE_SETTINGS),
    box('ispe', words(0, 512, 512)),
    box('ispe', words(0, ...size)),
  ];
  const meta = (start: number) =>
    box(
      'meta',
      words(0),
      box('hdlr', words(0, 0), 'pict', words(0, 0, 0), '\0'),
      box('pitm', words(0), shorts(1)),
      box('iinf', words(0), shorts(ids.length), ...entries),
      box('iref', words(0), box('dimg', shorts(1, tiles.length, ...tiles))),
      box('iloc', words(0), shorts(0x4400, ids.length), ...places(start)),
      box('iprp', box('ipco', ...properties), box('ipma', words(0, ids.length), ...traits)),
    );
  return Buffer.concat([type, meta(type.length + meta(0).length + 8), box('mdat', grid, TILE)]);
}

/** One empty page, padded by a comment. */
export function pdf(padding = 0): Buffer {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>',
  ];
  let text = `%PDF-1.4\n%${' '.repeat(padding)}\n`;
  let table = 'xref\n0 4\n0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    table += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${text}${table}trailer\n<</Size 4/Root 1 0 R>>\nstartxref\n${text.length}\n%%EOF\n`,
  );
}

const littleWords = (...values: number[]) => words(...values).swap32();

/**
 * A scanner's uncompressed TIFF. Each page is 64 by 40, with a black top left quarter on a `shade`
 * of grey, or on white at one bit. `tags` adds to its tags or replaces them.
 */
export function tiff(...pages: { shade?: number; tags?: Record<number, number> }[]): Buffer {
  let bytes = Buffer.concat([Buffer.from('MM\0*'), words(8)]);
  for (const [index, { shade = 255, tags = {} }] of pages.entries()) {
    const rowLength = 8 * (tags[258] ?? 8);
    const pixels = Buffer.alloc(40 * rowLength, shade);
    for (let row = 0; row < 20; row++) pixels.fill(0, row * rowLength, (row + 0.5) * rowLength);
    const usual = { 256: 64, 257: 40, 258: 8, 259: 1, 262: 1, 278: 40, 282: 200, 283: 200 };
    const all = { ...usual, 273: 0, 279: pixels.length, ...tags };
    const fractionsAt = bytes.length + 6 + 12 * Object.keys(all).length;
    all[273] = fractionsAt + 16;
    const entries = Object.entries(all).flatMap(([tag, value]) =>
      ['282', '283'].includes(tag)
        ? [shorts(+tag, 5), words(1, fractionsAt + 8 * (+tag - 282))]
        : [shorts(+tag, 4), words(1, value)],
    );
    const next = index === pages.length - 1 ? 0 : all[273] + pixels.length;
    const ending = words(next, all[282], 1, all[283], 1);
    bytes = Buffer.concat([bytes, shorts(entries.length / 2), ...entries, ending, pixels]);
  }
  return bytes;
}

export function zip(name = 'notes.txt', text = 'Notes'): Buffer {
  const [title, content] = [Buffer.from(name), Buffer.from(text)];
  const sizes = littleWords(crc32(content), content.length, content.length, title.length);
  const details = Buffer.concat([Buffer.of(20, 0), Buffer.alloc(8), sizes]);
  const entry = Buffer.concat([Buffer.from('PK\x03\x04'), details, title, content]);
  const index = Buffer.concat([Buffer.from('PK\x01\x02\x14\0'), details, Buffer.alloc(14), title]);
  const end = littleWords(0x06054b50, 0, 0x10001, index.length, entry.length);
  return Buffer.concat([entry, index, end, Buffer.alloc(2)]);
}

/** Only the part that marks a ZIP as Word's. */
export const docx = (): Buffer =>
  zip(
    '[Content_Types].xml',
    `<Types><Override PartName="/word/document.xml" ContentType="${DOCX}.main+xml"/></Types>`,
  );

/** A compound file with Word's class id: a header, an allocation table, a directory and a sector. */
export function doc(): Buffer {
  const bytes = Buffer.alloc(4 * 512).fill(0xff, 80, 1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write('3e000300feff09000600', 24, 'hex');
  littleWords(1, 1).copy(bytes, 44);
  littleWords(0xfffffffd, 0xfffffffe, 0xfffffffe).copy(bytes, 512);
  bytes.write('0609020000000000c000000000000046', 1024 + 80, 'hex');
  return bytes;
}
