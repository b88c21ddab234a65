import type { ServerEnding, ServerMessage, Signal } from '../../../src/types/signalling';

export interface Seat {
  bookingId: string;
  userId: string;
  send(message: ServerMessage): void;
  end(ending: ServerEnding): void;
}

interface Room {
  seats: Seat[];
  pairing: number;
}

/** Who is in which call now. It seats whomever it is given; admission is decided before. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();

  enter(seat: Seat): void {
    const room = this.rooms.get(seat.bookingId) ?? { seats: [], pairing: 0 };
    const earlierDevice = room.seats.find(({ userId }) => userId === seat.userId);
    const peer = room.seats.find(({ userId }) => userId !== seat.userId);
    const pairing = room.pairing + 1;
    this.rooms.set(seat.bookingId, { seats: peer ? [peer, seat] : [seat], pairing });
    earlierDevice?.end('replaced');

    if (!peer) return seat.send({ type: 'alone' });
    peer.send({ type: 'paired', pairing, offers: false });
    seat.send({ type: 'paired', pairing, offers: true });
  }

  relay(from: Seat, pairing: number, signal: Signal): void {
    const room = this.roomOf(from);
    if (room?.pairing !== pairing) return;
    room.seats.find((seat) => seat !== from)?.send({ type: 'signal', signal });
  }

  leave(seat: Seat): void {
    const room = this.roomOf(seat);
    if (!room) return;
    room.seats = room.seats.filter((other) => other !== seat);
    if (room.seats[0]) room.seats[0].send({ type: 'alone' });
    else this.rooms.delete(seat.bookingId);
  }

  private roomOf(seat: Seat): Room | undefined {
    const room = this.rooms.get(seat.bookingId);
    return room?.seats.includes(seat) ? room : undefined;
  }
}
