import type { Signal } from '../../../src/types/signalling';
import type { Seat } from './Rooms';

/** What every process knows of a seat. */
export interface Presence extends Pick<Seat, 'bookingId' | 'userId' | 'joinId' | 'resuming'> {
  id: string;
  enteredAt: number;
  /** Goes up when signals may have been lost, which makes both devices pair afresh. */
  round: number;
}

export type RoomNews =
  | { type: 'here'; presences: Presence[] }
  | { type: 'gone'; presence: Presence; forGood: boolean }
  | { type: 'signal'; from: Presence; to: Presence; signal: Signal };

export const isSame = (a?: Presence, b?: Presence): boolean =>
  a?.id === b?.id && a?.round === b?.round;

export const isLater = (a: Presence, b: Presence): boolean =>
  a.enteredAt === b.enteredAt ? a.id > b.id : a.enteredAt > b.enteredAt;

/** Which of one person's two devices stays. Every process finds the same, whichever it heard first. */
export function deviceThatStays(a: Presence, b: Presence): Presence {
  const [earlier, later] = isLater(a, b) ? [b, a] : [a, b];
  return later.resuming && later.joinId !== earlier.joinId ? earlier : later;
}
