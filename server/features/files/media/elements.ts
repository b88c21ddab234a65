import { damaged } from './damaged';

// WebM and Matroska files are trees of elements (RFC 8794): an id, a size, then a body.

export const LONGEST_HEADER = 12;

/** From RFC 9559. An id means the same wherever it stands. */
export const ID = {
  ebml: 0x1a45dfa3,
  padding: 0xec,
  checksum: 0xbf,
  segment: 0x18538067,
  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekId: 0x53ab,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  muxingApp: 0x4d80,
  writingApp: 0x5741,
  tracks: 0x1654ae6b,
  track: 0xae,
  trackNumber: 0xd7,
  trackUid: 0x73c5,
  trackType: 0x83,
  isEnabled: 0xb9,
  isDefault: 0x88,
  hasLacing: 0x9c,
  frameDuration: 0x23e383,
  trackTimestampScale: 0x23314f,
  maxAdditionId: 0x55ee,
  additionMapping: 0x41e4,
  language: 0x22b59c,
  codecId: 0x86,
  codecSettings: 0x63a2,
  codecDelay: 0x56aa,
  seekPreRoll: 0x56bb,
  video: 0xe0,
  audio: 0xe1,
  encodings: 0x6d80,
  cluster: 0x1f43b675,
  timestamp: 0xe7,
  simpleBlock: 0xa3,
  blockGroup: 0xa0,
  block: 0xa1,
  cues: 0x1c53bb6b,
} as const;

export interface ElementHeader {
  id: number;
  headerSize: number;
  /** With the header. Undefined where a recorder wrote it before it knew. */
  size?: number;
}

/** `bytes` and `body` are views: writing to them changes the parent. */
export interface Element {
  id: number;
  bytes: Buffer;
  body: Buffer;
}

export const toNumber = (bytes: Buffer): number => bytes.reduce((sum, byte) => sum * 256 + byte, 0);

/** A number whose first set bit tells its length. With every other bit set too, it is unknown. */
export function readVariable(bytes: Buffer, at = 0): { length: number; value?: number } | null {
  const first = bytes[at] ?? 0;
  const length = Math.clz32(first) - 23;
  if (length > 8 || at + length > bytes.length) return null;
  const mask = 0xff >> length;
  let value = first & mask;
  let isUnknown = value === mask;
  for (const byte of bytes.subarray(at + 1, at + length)) {
    value = value * 256 + byte;
    isUnknown &&= byte === 0xff;
  }
  return { length, value: isUnknown ? undefined : value };
}

/** Null unless an element starts at `bytes` and ends within `room`. */
export function readHeader(bytes: Buffer, room: number): ElementHeader | null {
  const id = readVariable(bytes);
  const body = id && id.length <= 4 && readVariable(bytes, id.length);
  if (!body) return null;
  const headerSize = id.length + body.length;
  const size = body.value === undefined ? undefined : headerSize + body.value;
  return (size ?? 0) > room ? null : { id: bytes.readUIntBE(0, id.length), headerSize, size };
}

const MAX_CHILDREN = 10_000;

export function elementsIn(parent: Buffer): Element[] {
  const elements: Element[] = [];
  for (let rest = parent; rest.length > 0;) {
    const header = readHeader(rest, rest.length);
    if (!header?.size || elements.length === MAX_CHILDREN) throw damaged();
    const bytes = rest.subarray(0, header.size);
    elements.push({ id: header.id, bytes, body: bytes.subarray(header.headerSize) });
    rest = rest.subarray(header.size);
  }
  return elements;
}

export const findBody = (parent: Buffer, wanted: number): Buffer | undefined =>
  elementsIn(parent).find(({ id }) => id === wanted)?.body;

/** The header that makes `size` bytes, itself included, into padding. */
export function paddingHeader(size: number): Buffer {
  if (size <= 128) return Buffer.of(ID.padding, 0x80 | (size - 2));
  const header = Buffer.of(ID.padding, 0x08, 0, 0, 0, 0);
  header.writeUInt32BE(size - header.length, 2);
  return header;
}

/** Turns an element into padding of the same size, so that no offset in the file changes. */
export function blank({ bytes }: Element): void {
  paddingHeader(bytes.length).copy(bytes.fill(0));
}
