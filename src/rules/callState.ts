import type { CallEnding, CallEvent, CallState, Sending } from '../types/calls';
import { MINUTE } from './time';

export const RECONNECT_LIMIT = 5 * MINUTE;

export const initialCallState = (sending: Sending): CallState => ({
  phase: 'starting',
  ending: null,
  microphone: sending.microphone ? 'on' : 'off',
  camera: sending.camera ? 'on' : 'off',
  peer: null,
  hasMetPeer: false,
  serverReachable: true,
  canFlip: false,
  playbackBlocked: false,
});

/** Folds any provider's events into what the call screen shows. */
export function callState(state: CallState, event: CallEvent): CallState {
  if (state.ending) return state;
  switch (event.type) {
    case 'ended':
      return { ...state, ending: event.ending };
    case 'unheard':
      return { ...state, phase: 'unheard' };
    case 'peerLeft':
      return withoutPeer(state, 'waiting');
    case 'alone':
      return withoutPeer(state, wasTalking(state) ? 'reconnecting' : 'waiting');
    case 'connecting':
      return withoutPeer(state, wasTalking(state) ? 'reconnecting' : 'connecting');
    case 'server':
      return { ...state, serverReachable: event.reachable };
    case 'cameras':
      return { ...state, canFlip: event.canFlip };
    case 'connected':
      return hasPeer(state) ? { ...state, phase: 'connected', hasMetPeer: true } : state;
    case 'interrupted':
      return state.phase === 'connected' ? { ...state, phase: 'reconnecting' } : state;
    case 'unreachable':
      return state.phase === 'connecting' ? { ...state, phase: 'unreachable' } : state;
    case 'peerSending':
      return hasPeer(state) ? { ...state, peer: event.sending } : state;
    case 'device':
      return { ...state, [event.device]: event.state };
    case 'playback':
      return { ...state, playbackBlocked: event.blocked };
  }
}

const hasPeer = ({ phase }: CallState): boolean =>
  !['starting', 'unheard', 'waiting'].includes(phase);

const wasTalking = ({ phase }: CallState): boolean =>
  phase === 'connected' || phase === 'reconnecting';

const withoutPeer = (state: CallState, phase: CallState['phase']): CallState => ({
  ...state,
  phase,
  peer: null,
  // A new pairing can carry on with the same stream, whose sound is then still held back.
  playbackBlocked: state.playbackBlocked && phase === 'reconnecting',
});

/**
 * Whether the call is living on `RECONNECT_LIMIT`. That holds without our server even while sound
 * and pictures flow, since only the server can say that the call must stop.
 */
export const isMending = (state: CallState): boolean =>
  state.phase === 'reconnecting' || !state.serverReachable;

export const canJoinAgain = (ending: CallEnding): boolean =>
  ['left', 'lost', 'replaced', 'providerFailed'].includes(ending);
