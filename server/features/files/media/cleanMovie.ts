import { msg } from '../../../../src/locales/messages';
import { Refusal } from '../../../platform/Refusal';
import { blank, boxesIn, findBody, type Box } from './boxes';
import { damaged, noPicture } from './damaged';
import { trackChunks } from './trackChunks';
import type { Span } from './wipe';

const MAX_TRACKS = 32;

/**
 * What playing needs, by parent. Makers put locations in `udta`, `meta`, `uuid` and boxes of their
 * own, so whatever is not named here goes.
 */
const NEEDED = new Map([
  ['moov', ['mvhd', 'iods', 'trak', 'mvex']],
  ['trak', ['tkhd', 'tapt', 'edts', 'tref', 'trgr', 'mdia']],
  ['mdia', ['mdhd', 'elng', 'hdlr', 'minf']],
  ['minf', ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl']],
  ['moof', ['mfhd', 'traf']],
  ['traf', ['tfhd', 'tfdt', 'trun', 'sdtp', 'sbgp', 'sgpd', 'subs']],
]);

/** Picture, sound and transparency. Other tracks hold timed data or captions, as GPS tracks do. */
const PLAYED = ['vide', 'soun', 'auxv'];

export function blankExtras({ type, body }: Pick<Box, 'type' | 'body'>): void {
  const needed = NEEDED.get(type);
  if (!needed) return;
  for (const box of boxesIn(body)) {
    if (needed.includes(box.type)) blankExtras(box);
    else blank(box);
  }
}

const handlerOf = (track: Box): string =>
  findBody(track.body, 'mdia', 'hdlr')?.toString('latin1', 8, 12) ?? '';

/** Time codes and chapters are tracks that go, so a link to one would lead nowhere. */
function unlinkDropped(track: Box): void {
  const links = boxesIn(track.body).find(({ type }) => type === 'tref');
  if (links && boxesIn(links.body).some(({ type }) => ['tmcd', 'chap'].includes(type)))
    blank(links);
}

/** Cleans the body of a `moov` box in place, and returns the samples that must be wiped too. */
export function cleanMovie(movie: Buffer, fileSize: number): Span[] {
  const tracks = boxesIn(movie).filter(({ type }) => type === 'trak');
  if (tracks.length > MAX_TRACKS) throw damaged();
  const pictures = tracks.filter((track) => handlerOf(track) === 'vide');
  if (pictures.length === 0) throw noPicture();

  const dropped = tracks.filter((track) => !PLAYED.includes(handlerOf(track)));
  if (dropped.length > 0 && findBody(movie, 'mvex')) {
    throw new Refusal(
      'invalid',
      msg(
        'We cannot remove the location from that video. Save or export it as an ordinary MP4, then try again.',
      ),
    );
  }

  const isOutside = ({ position, length }: Span): boolean => position + length > fileSize;
  if (pictures.some((track) => trackChunks(track.body).some(isOutside))) throw damaged();
  const unwanted = dropped.flatMap((track) => trackChunks(track.body));
  if (unwanted.some(isOutside)) throw damaged();

  tracks.forEach(unlinkDropped);
  dropped.forEach(blank);
  blankExtras({ type: 'moov', body: movie });
  return unwanted;
}
