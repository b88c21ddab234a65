type Part = Buffer | string;

const join = (parts: Part[]) =>
  Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );

export function words(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

export function box(type: string, ...parts: Part[]): Buffer {
  const body = join(parts);
  return join([words(body.length + 8), type, body]);
}

export const LOCATION = '+12.3456-065.4321/';
export const FRAME = 'picture';

function track(handler: string, position: number, length: number, ...extras: Buffer[]): Buffer {
  const tables = box(
    'stbl',
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, 0, 1, length)),
    box('stco', words(0, 1, position)),
  );
  const media = box('mdia', box('hdlr', words(0, 0), handler, words(0, 0, 0)), box('minf', tables));
  return box('trak', media, ...extras);
}

/**
 * An MP4, or with the brand `qt  ` a MOV, that has `LOCATION` in each place where cameras put one.
 * Its boxes are real, but its one frame is filler that no player can show.
 */
export function video({ brand = 'isom', frameBytes = 700 } = {}): Buffer {
  const type = box('ftyp', brand, words(0), brand);
  const frameAt = type.length + 8;
  const userData = box('udta', box('©xyz', words(0), LOCATION), box('loci', words(0), LOCATION));
  const key = box('mdta', 'com.apple.quicktime.location.ISO6709');
  return join([
    type,
    box('mdat', Buffer.alloc(frameBytes, FRAME), LOCATION),
    box(
      'moov',
      track('vide', frameAt, frameBytes, userData),
      track('meta', frameAt + frameBytes, LOCATION.length),
      userData,
      box('meta', box('keys', words(0, 1), key), box('ilst', box('data', LOCATION))),
    ),
    box('uuid', Buffer.alloc(16), `<exif:GPSLatitude>${LOCATION}</exif:GPSLatitude>`),
  ]);
}
