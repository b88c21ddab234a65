import type { WebSocket } from '@fastify/websocket';
import { SECOND } from '../../../src/rules/time';
import {
  closeCodes,
  deviceMessage,
  HANG_UP_CODE,
  HEARTBEAT_MS,
  type DeviceMessage,
  type ServerEnding,
} from '../../../src/types/signalling';
import { digest } from '../../platform/secrets';
import type { AdmittedDevice } from '../../providers/video/grants';
import type { AttendanceRecorder } from './attendance';
import type { Rooms, Seat } from './Rooms';

export const MAX_MESSAGE_BYTES = 64 * 1024;
export const MAX_MESSAGES_PER_HEARTBEAT = 300;
export const HELLO_TIMEOUT_MS = 5 * SECOND;
export const RECHECK_MS = 2 * SECOND;
const MAX_UNREAD_BYTES = 1024 * 1024;

const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;

export interface Admission {
  bookingId: string;
  device: AdmittedDevice;
  attendance: AttendanceRecorder;
  /** Why this person must leave now, if they must. */
  recheck(): Promise<ServerEnding | null>;
}

interface CallServices {
  rooms: Rooms;
  admit(token: string): Promise<Admission | ServerEnding>;
  /** Absent where the provider has no tokens of its own. */
  newRoomToken?(device: AdmittedDevice): string;
  onError(error: unknown): void;
}

function parse(text: string): DeviceMessage | undefined {
  try {
    return deviceMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Looks after one device's socket, from its hello until it closes. */
export function attendSocket(
  socket: WebSocket,
  { rooms, admit, newRoomToken, onError }: CallServices,
): void {
  let seat: Seat | undefined;
  let attendance: AttendanceRecorder | undefined;
  let renew: (() => Promise<void>) | undefined;
  let greeted = false;
  let answeredPing = true;
  let messages = 0;

  const helloTimeout = setTimeout(() => end('refused'), HELLO_TIMEOUT_MS);
  const intervals = [setInterval(beat, HEARTBEAT_MS)];
  const isOpen = () => socket.readyState === socket.OPEN;

  function release(forGood: boolean): void {
    clearTimeout(helloTimeout);
    intervals.forEach(clearInterval);
    attendance?.end();
    if (seat) rooms.leave(seat, forGood);
  }

  // The seat is given up at once: a device may never answer the closing handshake.
  function close(code: number, reason: string): void {
    release(Object.values<number>(closeCodes).includes(code));
    socket.close(code, reason);
  }

  function end(ending: ServerEnding): void {
    close(closeCodes[ending], ending);
  }

  function fail(error: unknown): void {
    if (!isOpen()) return;
    onError(error);
    close(INTERNAL_ERROR, 'The server had a problem.');
  }

  const send: Seat['send'] = (message) => {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
    attendance?.follow(message);
  };

  function beat(): void {
    if (!answeredPing) return socket.terminate();
    answeredPing = false;
    messages = 0;
    socket.ping();
    send({ type: 'heartbeat' });
  }

  async function greet(token: string, resuming = false): Promise<void> {
    greeted = true;
    clearTimeout(helloTimeout);
    const admission = await admit(token);
    if (!isOpen()) return;
    if (typeof admission === 'string') return end(admission);

    const recheck = () => admission.recheck().then((ending) => ending && end(ending), fail);
    intervals.push(setInterval(recheck, RECHECK_MS));
    const { bookingId, device } = admission;
    if (newRoomToken) {
      renew = async () => {
        await recheck();
        if (isOpen()) send({ type: 'roomToken', roomToken: newRoomToken(device) });
      };
    }
    seat = { bookingId, userId: device.userId, joinId: digest(token), resuming, send, end };
    attendance = admission.attendance;
    rooms.enter(seat);
  }

  socket.on('close', (code) => release(code === HANG_UP_CODE));
  socket.on('pong', () => (answeredPing = true));
  socket.on('message', (data) => {
    if (!isOpen()) return;
    messages += 1;
    if (messages > MAX_MESSAGES_PER_HEARTBEAT) return close(POLICY_VIOLATION, 'Too many messages.');

    const message = parse(data.toString());
    if (message?.type === 'hello' && !greeted) greet(message.token, message.resuming).catch(fail);
    else if (message?.type === 'renew' && renew) renew().catch(fail);
    else if (message?.type === 'signal' && seat) rooms.relay(seat, message.pairing, message.signal);
    else close(POLICY_VIOLATION, 'That message is not expected here.');
  });
}
