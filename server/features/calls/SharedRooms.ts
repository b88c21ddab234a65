import { randomUUID } from 'node:crypto';
import { SECOND } from '../../../src/rules/time';
import type { Signal } from '../../../src/types/signalling';
import type { Clock } from '../../platform/clock';
import type { PubSub } from '../../platform/database/connections/PubSub';
import { reportFault } from '../../platform/reportFault';
import { isLater, isSame, deviceThatStays, type Presence, type RoomNews } from './Presence';
import type { Rooms, Seat } from './Rooms';

const TOPIC = 'calls';
export const ANNOUNCE_MS = 5 * SECOND;
export const MAX_SILENT_BEATS = 3;

interface Occupant {
  presence: Presence;
  silentBeats: number;
  /** Only in the process that holds the socket. */
  seat?: Seat;
  /** What the device was last told. */
  told?: { peer?: Presence; pairing: number; round: number };
}

/**
 * Rooms that span the processes of one database. Each process keeps its own picture of every room,
 * speaks only to the devices that it holds, and keeps announcing those. So nothing is stored, a lost
 * message is made good by the next, and the seats of a process that has died lapse.
 */
export class SharedRooms implements Rooms {
  private readonly processId = randomUUID();
  /** Occupants by booking, then by user. */
  private readonly rooms = new Map<string, Map<string, Occupant>>();
  private readonly timer = setInterval(() => this.beat(), ANNOUNCE_MS).unref();
  private readonly unsubscribe: () => void;
  private pairings = 0;
  private lostNews = false;

  constructor(
    private readonly pubSub: PubSub,
    private readonly clock: Clock,
  ) {
    this.unsubscribe = pubSub.subscribe(TOPIC, {
      onMessage: (text) => {
        const { sender, news } = JSON.parse(text) as { sender: string; news: RoomNews };
        if (sender !== this.processId) this.hear(news);
      },
      onGap: () => this.pairAfresh(this.everyone()),
    });
  }

  enter(seat: Seat): void {
    const { bookingId, userId, joinId, resuming } = seat;
    // Later than everyone known to be there, even if another machine's clock is ahead.
    const after = this.inRoom(bookingId).map(({ presence }) => presence.enteredAt + 1);
    const enteredAt = Math.max(this.clock(), ...after);
    const presence = { id: randomUUID(), bookingId, userId, joinId, resuming, enteredAt, round: 0 };
    this.place({ presence, seat, silentBeats: 0 });
  }

  relay(from: Seat, pairing: number, signal: Signal): void {
    const sender = this.find(from);
    const to = sender?.told?.peer;
    if (!to || sender.seat !== from || sender.told?.pairing !== pairing) return;
    const news: RoomNews = { type: 'signal', from: sender.presence, to, signal };
    if (this.find(to)?.seat) this.hear(news);
    else this.publish(news);
  }

  leave(seat: Seat, forGood: boolean): void {
    const occupant = this.find(seat);
    if (occupant?.seat !== seat) return;
    this.publish({ type: 'gone', presence: occupant.presence, forGood });
    this.remove(occupant.presence, forGood);
  }

  close(): void {
    clearInterval(this.timer);
    this.unsubscribe();
  }

  private hear(news: RoomNews): void {
    if (news.type === 'here') return news.presences.forEach((presence) => this.notice(presence));
    if (news.type === 'gone') return this.remove(news.presence, news.forGood);
    const receiver = this.find(news.to);
    if (isSame(receiver?.presence, news.to) && isSame(receiver?.told?.peer, news.from)) {
      receiver?.seat?.send({ type: 'signal', signal: news.signal });
    }
  }

  private notice(presence: Presence): void {
    const known = this.find(presence);
    if (known?.presence.id !== presence.id) return this.place({ presence, silentBeats: 0 });
    const hadGap = known.presence.round !== presence.round;
    Object.assign(known, { presence, silentBeats: 0 });
    // Its process may have missed a round of ours, and would then drop the offer that follows.
    if (hadGap) this.announce(this.inRoom(presence.bookingId));
    this.tellDevices(presence.bookingId);
  }

  private place(newcomer: Occupant): void {
    const { bookingId, userId } = newcomer.presence;
    const rival = this.find(newcomer.presence);
    const stays =
      !rival || deviceThatStays(rival.presence, newcomer.presence) === newcomer.presence;
    const room = this.rooms.get(bookingId) ?? new Map<string, Occupant>();
    if (stays) this.rooms.set(bookingId, room.set(userId, newcomer));
    (stays ? rival : newcomer)?.seat?.end('replaced');
    // The newcomer's process may have started too recently to know who is here.
    this.announce(this.inRoom(bookingId));
    this.tellDevices(bookingId);
  }

  private remove(presence: Presence, forGood: boolean): void {
    if (this.find(presence)?.presence.id !== presence.id) return;
    const room = this.rooms.get(presence.bookingId);
    room?.delete(presence.userId);
    if (room?.size === 0) this.rooms.delete(presence.bookingId);
    this.tellDevices(presence.bookingId, forGood ? 'peerLeft' : 'alone');
  }

  private tellDevices(bookingId: string, ifAlone: 'alone' | 'peerLeft' = 'alone'): void {
    const occupants = this.inRoom(bookingId);
    const pairing = ++this.pairings;
    for (const occupant of occupants) {
      const { seat, presence, told } = occupant;
      const peer = occupants.find((other) => other !== occupant)?.presence;
      const upToDate = told && isSame(told.peer, peer) && (!peer || told.round === presence.round);
      if (!seat || upToDate) continue;
      occupant.told = { peer, pairing, round: presence.round };
      if (peer) seat.send({ type: 'paired', pairing, offers: isLater(presence, peer) });
      else seat.send({ type: ifAlone });
    }
  }

  private beat(): void {
    for (const occupant of this.everyone()) {
      if (occupant.seat || ++occupant.silentBeats <= MAX_SILENT_BEATS) continue;
      this.remove(occupant.presence, false);
      // If its process was only slow, its device must learn that the pairing is over.
      this.pairAfresh(this.inRoom(occupant.presence.bookingId));
    }
    if (this.lostNews) this.pairAfresh(this.everyone());
    else this.announce(this.everyone());
    this.lostNews = false;
  }

  /** Two devices on this process have lost nothing, so their call is left undisturbed. */
  private pairAfresh(occupants: Occupant[]): void {
    const affected = occupants.filter(
      ({ seat, told }) => seat && !(told?.peer && this.find(told.peer)?.seat),
    );
    for (const each of affected)
      each.presence = { ...each.presence, round: each.presence.round + 1 };
    this.announce(occupants);
    for (const { presence } of affected) this.tellDevices(presence.bookingId);
  }

  private announce(occupants: Occupant[]): void {
    const presences = occupants.filter(({ seat }) => seat).map(({ presence }) => presence);
    if (presences.length > 0) this.publish({ type: 'here', presences });
  }

  private publish(news: RoomNews): void {
    this.pubSub.publish(TOPIC, JSON.stringify({ sender: this.processId, news })).catch((error) => {
      if (!this.lostNews) reportFault('passing on a call’s message', error);
      this.lostNews = true;
    });
  }

  private find({ bookingId, userId }: Seat | Presence): Occupant | undefined {
    return this.rooms.get(bookingId)?.get(userId);
  }

  private inRoom(bookingId: string): Occupant[] {
    return [...(this.rooms.get(bookingId)?.values() ?? [])];
  }

  private everyone(): Occupant[] {
    return [...this.rooms.values()].flatMap((room) => [...room.values()]);
  }
}
