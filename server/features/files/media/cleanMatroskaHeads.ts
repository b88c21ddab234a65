import { blank, elementsIn, findBody, ID, toNumber, type Element } from './elements';
import { noPicture } from './damaged';

/** What playing needs, by parent. Titles, names and whatever else is not named here go. */
const NEEDED = new Map<number, number[]>([
  [ID.seekHead, [ID.seek]],
  [ID.info, [ID.timestampScale, ID.duration, ID.muxingApp, ID.writingApp]],
  [ID.tracks, [ID.track]],
  [
    ID.track,
    [
      ...[ID.trackNumber, ID.trackUid, ID.trackType, ID.isEnabled, ID.isDefault, ID.language],
      ...[ID.hasLacing, ID.frameDuration, ID.trackTimestampScale, ID.video, ID.audio],
      ...[ID.codecId, ID.codecSettings, ID.codecDelay, ID.seekPreRoll, ID.encodings],
      ...[ID.maxAdditionId, ID.additionMapping],
    ],
  ],
]);

/** The small elements that describe a video, and are cleaned in memory. */
export const HEADS: number[] = [ID.seekHead, ID.info, ID.tracks];

const [PICTURE, SOUND] = [1, 2];

const numberIn = ({ body }: Element, id: number): number =>
  toNumber(findBody(body, id) ?? Buffer.of());

function isUnwanted(element: Element): boolean {
  // Other tracks hold timed data or captions, as GPS tracks do.
  if (element.id === ID.track) return ![PICTURE, SOUND].includes(numberIn(element, ID.trackType));
  // A pointer to tags or attachments would lead nowhere.
  if (element.id !== ID.seek) return false;
  return ![...HEADS, ID.cluster, ID.cues].includes(numberIn(element, ID.seekId));
}

export function blankExtras({ id, body }: Pick<Element, 'id' | 'body'>): void {
  const needed = NEEDED.get(id);
  if (!needed) return;
  for (const element of elementsIn(body)) {
    if (needed.includes(element.id) && !isUnwanted(element)) blankExtras(element);
    else blank(element);
  }
}

/** The numbers of the tracks in the cleaned body of `tracks`. One must be a picture. */
export function playedTracks(tracks: Buffer): number[] {
  const played = elementsIn(tracks).filter(({ id }) => id === ID.track);
  if (!played.some((track) => numberIn(track, ID.trackType) === PICTURE)) throw noPicture();
  return played.map((track) => numberIn(track, ID.trackNumber));
}
