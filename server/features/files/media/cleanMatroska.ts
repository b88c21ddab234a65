import type { FileHandle } from 'node:fs/promises';
import { MEGABYTE } from '../../../../src/rules/files';
import { blankExtras, HEADS, playedTracks } from './cleanMatroskaHeads';
import { damaged } from './damaged';
import { findBody, ID, LONGEST_HEADER, paddingHeader, readHeader, readVariable } from './elements';
import { readAhead, type Read } from './readAt';
import { MAX_WIPES, wipe, type Span } from './wipe';

/** An hour of video has about 300,000 blocks. */
const MAX_ELEMENTS = 2_000_000;
const MAX_HELD = 16 * MEGABYTE;
const LONGEST_TRACK_NUMBER = 8;

/** Recorders leave these open-ended, so their children are read as if they followed them. */
const ENTERED: number[] = [ID.segment, ID.cluster];
const KEPT: number[] = [ID.ebml, ID.cues, ID.timestamp];

interface Placed {
  id: number;
  whole: Span;
  body: Span;
  startsCluster: boolean;
}

async function* elementsOf(read: Read, fileSize: number): AsyncGenerator<Placed> {
  let [position, segmentEnd, clusterStart] = [0, fileSize, -1];
  for (let count = 0; position < segmentEnd; count++) {
    const start = await read({ position, length: LONGEST_HEADER });
    const header = readHeader(start, segmentEnd - position);
    if (!header || count === MAX_ELEMENTS) throw damaged();
    const { id, headerSize, size } = header;
    if (ENTERED.includes(id)) {
      if (id === ID.segment && size) segmentEnd = position + size;
      position += headerSize;
      if (id === ID.cluster) clusterStart = position;
    } else {
      if (!size) throw damaged();
      const body = { position: position + headerSize, length: size - headerSize };
      const startsCluster = position === clusterStart;
      yield { id, whole: { position, length: size }, body, startsCluster };
      position += size;
    }
  }
  // Players stop at the end of the segment, and some programs add notes after it.
  const rest = { position, length: fileSize - position };
  if (rest.length > 1) yield { id: ID.padding, whole: rest, body: rest, startsCluster: false };
}

export async function cleanMatroska(file: FileHandle, size: number): Promise<void> {
  const read = readAhead(file);
  let played: number[] | undefined;
  let hasFrames = false;

  function hold(span: Span): Promise<Buffer> {
    if (span.length > MAX_HELD) throw damaged();
    return read(span);
  }

  async function cleanHead({ id, body: span }: Placed): Promise<void> {
    const body = await hold(span);
    blankExtras({ id, body });
    if (id === ID.tracks) played = playedTracks(body);
    await file.write(body, 0, body.length, span.position);
  }

  async function isPlayed({ id, body }: Placed): Promise<boolean> {
    const block =
      id === ID.blockGroup
        ? findBody(await hold(body), ID.block)
        : await read({ ...body, length: LONGEST_TRACK_NUMBER });
    const track = block && readVariable(block)?.value;
    if (!played || track === undefined) throw damaged();
    hasFrames ||= played.includes(track);
    return played.includes(track);
  }

  async function isKept(element: Placed): Promise<boolean> {
    const { id, startsCluster } = element;
    if (id === ID.simpleBlock || id === ID.blockGroup) return isPlayed(element);
    // Some players allow nothing but a checksum before a cluster's timestamp.
    return KEPT.includes(id) || (id === ID.checksum && startsCluster);
  }

  let writes = 0;
  for await (const element of elementsOf(read, size)) {
    if (await isKept(element)) continue;
    if (++writes > MAX_WIPES) throw damaged();
    if (HEADS.includes(element.id)) await cleanHead(element);
    else {
      const padding = paddingHeader(element.whole.length);
      await wipe(file, element.whole);
      await file.write(padding, 0, padding.length, element.whole.position);
    }
  }
  if (!hasFrames) throw damaged();
}
