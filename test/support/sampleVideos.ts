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

/** A Matroska element, with its id in hex. */
const element = (id: string, ...parts: Part[]): Buffer => {
  const body = join(parts);
  return join([Buffer.from(`${id}08`, 'hex'), words(body.length), body]);
};

const openEnded = (id: string, ...parts: Part[]): Buffer =>
  join([Buffer.from(`${id}01ffffffffffffff`, 'hex'), ...parts]);

const [PICTURE, SOUND, CAPTIONS] = [1, 2, 17];

/**
 * A WebM with `LOCATION` in each place where programs put one. As `recorded`, its segment and its
 * clusters have no size. Its elements are real, but its frames are filler.
 */
export function webm({
  docType = 'webm',
  recorded = true,
  hasPicture = true,
  clusters = 2,
  frameBytes = 700,
} = {}): Buffer {
  const parent = recorded ? openEnded : element;
  // Each track is numbered by its type.
  const types = hasPicture ? [PICTURE, SOUND, CAPTIONS] : [SOUND];
  const tracks = types.map((type) =>
    element(
      'ae',
      element('d7', Buffer.of(type)),
      element('83', Buffer.of(type)),
      element('536e', LOCATION),
      element('86', `codec ${type}`),
    ),
  );
  const block = (id: string, track: number, frame: Part) =>
    element(id, Buffer.of(0x80 | track, 0, 0, 0), frame);
  const cluster = parent(
    '1f43b675',
    element('e7', '\0'),
    block('a3', PICTURE, Buffer.alloc(frameBytes, FRAME)),
    element('a0', block('a1', SOUND, 'sound')),
  );
  const captions = parent(
    '1f43b675',
    element('e7', '\0'),
    block('a3', CAPTIONS, LOCATION),
    element('a0', element('9b', '\x01'), block('a1', CAPTIONS, LOCATION)),
  );
  const tag = element('67c8', element('45a3', 'LOCATION'), element('4487', LOCATION));
  const tags = element('1254c367', element('7373', tag));
  return join([
    element('1a45dfa3', element('4282', docType)),
    parent(
      '18538067',
      element('114d9b74', element('4dbb', element('53ab', tags.subarray(0, 4)))),
      element('ec', LOCATION),
      element('1549a966', element('2ad7b1', words(1_000_000)), element('7ba9', LOCATION)),
      element('1654ae6b', ...tracks),
      tags,
      element('1941a469', element('61a7', element('465c', `<gpx>${LOCATION}</gpx>`))),
      Buffer.alloc(clusters * cluster.length, cluster),
      captions,
      tags,
    ),
  ]);
}
