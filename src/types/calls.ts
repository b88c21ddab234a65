import * as z from 'zod';
import { token } from './accounts';
import { byId, id } from './fields';
import type { Routes } from './route';

export const iceServer = z.object({
  urls: z.union([z.string(), z.array(z.string())]),
  username: z.string().optional(),
  credential: z.string().optional(),
});

/** All that a device needs to enter one call. */
export const callAccess = z.object({
  provider: z.literal('direct'),
  roomId: z.string(),
  token: z.string(),
  iceServers: z.array(iceServer),
  bookingId: id,
  role: z.enum(['parent', 'therapist']),
  peerName: z.string(),
  childName: z.string().nullable(),
});
export type CallAccess = z.infer<typeof callAccess>;

export const callRoutes = {
  join: {
    method: 'POST',
    path: '/bookings/:id/join',
    summary: "Join a session's call; the first join starts the session",
    access: ['parent', 'therapist'],
    params: byId,
    reply: callAccess,
  },
  callTicket: {
    method: 'POST',
    path: '/bookings/:id/call-ticket',
    summary: 'A ticket that lets a browser join this call once, within 60 seconds',
    access: ['parent', 'therapist'],
    params: byId,
    reply: z.object({ ticket: z.string() }),
    status: 201,
  },
  joinWithTicket: {
    method: 'POST',
    path: '/calls/join',
    summary: 'Trade a ticket for the same reply as joining',
    access: 'public',
    body: z.object({ ticket: token }),
    reply: callAccess,
  },
} as const satisfies Routes;

export type Device = 'microphone' | 'camera';
export type DeviceProblem = 'denied' | 'missing' | 'unavailable';
export type DeviceState = 'on' | 'off' | DeviceProblem;

/** Which of a person's devices are on. */
export type Sending = Record<Device, boolean>;

export type CallEnding =
  'left' | 'replaced' | 'over' | 'cancelled' | 'refused' | 'lost' | 'insecure' | 'unsupported';

/** What a provider reports. `interrupted` may mend by itself; `unreachable` needs a new try. */
export type CallEvent =
  | { type: 'waiting' | 'connecting' | 'connected' | 'interrupted' | 'unreachable' }
  | { type: 'device'; device: Device; state: DeviceState }
  | { type: 'peerSending'; sending: Sending }
  | { type: 'playback'; blocked: boolean }
  | { type: 'ended'; ending: CallEnding };

export interface CallState extends Record<Device, DeviceState> {
  phase: 'starting' | 'waiting' | 'connecting' | 'connected' | 'interrupted' | 'unreachable';
  /** Set once, when the call is over on this device. */
  ending: CallEnding | null;
  /** Null until the other person's device has said. */
  peer: Sending | null;
  hasMetPeer: boolean;
  /** The browser wants a tap before it plays the other side. */
  playbackBlocked: boolean;
}
