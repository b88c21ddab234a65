import { damaged } from './damaged';

// MP4, MOV and 3GP files are trees of boxes (ISO/IEC 14496-12): a size, a type, then a body.

export const MAX_BOXES = 50_000;
export const LONGEST_HEADER = 16;

export interface BoxHeader {
  type: string;
  headerSize: number;
  size: number;
}

/** `bytes` and `body` are views: writing to them changes the parent. */
export interface Box {
  type: string;
  bytes: Buffer;
  body: Buffer;
}

/** Null unless a box starts at `bytes` and ends within `room`. */
export function readHeader(bytes: Buffer, room: number): BoxHeader | null {
  if (bytes.length < 8) return null;
  const declared = bytes.readUInt32BE(0);
  const headerSize = declared === 1 ? LONGEST_HEADER : 8;
  if (bytes.length < headerSize) return null;
  const size = declared === 1 ? Number(bytes.readBigUInt64BE(8)) : declared || room;
  if (size < headerSize || size > room) return null;
  return { type: bytes.toString('latin1', 4, 8), headerSize, size };
}

export function boxesIn(parent: Buffer): Box[] {
  const boxes: Box[] = [];
  // QuickTime may end a list with four zero bytes.
  for (let rest = parent; rest.length >= 8;) {
    const header = readHeader(rest, rest.length);
    if (!header || boxes.length === MAX_BOXES) throw damaged();
    const bytes = rest.subarray(0, header.size);
    boxes.push({ type: header.type, bytes, body: bytes.subarray(header.headerSize) });
    rest = rest.subarray(header.size);
  }
  return boxes;
}

/** The body of the box at the end of a path of types. */
export const findBody = (parent: Buffer, ...path: string[]): Buffer | undefined =>
  path.reduce<Buffer | undefined>(
    (body, type) => body && boxesIn(body).find((box) => box.type === type)?.body,
    parent,
  );

/** Turns a box into padding of the same size, so that no offset in the file changes. */
export function blank({ bytes, body }: Box): void {
  bytes.write('free', 4, 'latin1');
  body.fill(0);
}
