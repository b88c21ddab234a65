import type { ServerEnding, ServerMessage, Signal } from '../../../src/types/signalling';

export interface Seat {
  bookingId: string;
  userId: string;
  /** The same for every socket that one join opens. */
  joinId: string;
  /** A device that comes back by itself gives way to one that its owner has joined from since. */
  resuming: boolean;
  send(message: ServerMessage): void;
  end(ending: ServerEnding): void;
}

/** Who is in which call now. It seats whomever it is given; admission is decided before. */
export interface Rooms {
  enter(seat: Seat): void;
  relay(from: Seat, pairing: number, signal: Signal): void;
  /** `forGood` tells the other person not to wait for a reconnection. */
  leave(seat: Seat, forGood: boolean): void;
}
