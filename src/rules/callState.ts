import type { CallEnding, CallEvent, CallState, Sending } from '../types/calls';

export const initialCallState = (sending: Sending): CallState => ({
  phase: 'starting',
  ending: null,
  microphone: sending.microphone ? 'on' : 'off',
  camera: sending.camera ? 'on' : 'off',
  peer: null,
  hasMetPeer: false,
  playbackBlocked: false,
});

/** Folds any provider's events into what the call screen shows. */
export function callState(state: CallState, event: CallEvent): CallState {
  if (state.ending) return state;
  switch (event.type) {
    case 'ended':
      return { ...state, ending: event.ending };
    case 'waiting':
    case 'connecting':
      return { ...state, phase: event.type, peer: null, playbackBlocked: false };
    case 'connected':
      return hasPeer(state) ? { ...state, phase: 'connected', hasMetPeer: true } : state;
    case 'interrupted':
      return state.phase === 'connected' ? { ...state, phase: 'interrupted' } : state;
    case 'unreachable':
      return hasPeer(state) ? { ...state, phase: 'unreachable' } : state;
    case 'peerSending':
      return hasPeer(state) ? { ...state, peer: event.sending } : state;
    case 'device':
      return { ...state, [event.device]: event.state };
    case 'playback':
      return { ...state, playbackBlocked: event.blocked };
  }
}

const hasPeer = ({ phase }: CallState): boolean => phase !== 'starting' && phase !== 'waiting';

export const canJoinAgain = (ending: CallEnding): boolean =>
  ending === 'left' || ending === 'lost' || ending === 'replaced';
