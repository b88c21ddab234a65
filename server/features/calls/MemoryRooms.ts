import type { Signal } from '../../../src/types/signalling';
import type { Rooms, Seat } from './Rooms';

interface Room {
  seats: Seat[];
  pairing: number;
}

/** Rooms for a school with one server process. */
export class MemoryRooms implements Rooms {
  private readonly rooms = new Map<string, Room>();

  enter(seat: Seat): void {
    const room = this.rooms.get(seat.bookingId) ?? { seats: [], pairing: 0 };
    const earlierDevice = room.seats.find(({ userId }) => userId === seat.userId);
    if (seat.resuming && earlierDevice && earlierDevice.joinId !== seat.joinId) {
      return seat.end('replaced');
    }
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

  leave(seat: Seat, forGood: boolean): void {
    const room = this.roomOf(seat);
    if (!room) return;
    room.seats = room.seats.filter((other) => other !== seat);
    if (room.seats[0]) room.seats[0].send({ type: forGood ? 'peerLeft' : 'alone' });
    else this.rooms.delete(seat.bookingId);
  }

  private roomOf(seat: Seat): Room | undefined {
    const room = this.rooms.get(seat.bookingId);
    return room?.seats.includes(seat) ? room : undefined;
  }
}
