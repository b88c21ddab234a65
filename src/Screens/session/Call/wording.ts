import { permissions } from '../../../services/permissions';
import type { CallEnding, CallState, DeviceProblem } from '../../../types/calls';

export interface Message {
  title: string;
  detail?: string;
}

export const CANNOT_JOIN = 'Could not join the call';

export const JOINING = { title: 'Joining…', detail: 'This takes a moment.' };

export const endings: Record<CallEnding, Required<Message>> = {
  left: { title: 'You left the call', detail: 'You can close this page and go back to the app.' },
  replaced: {
    title: 'The call moved to another device',
    detail: 'You joined this session from another device or tab, so it has stopped here.',
  },
  over: { title: 'This session has ended', detail: 'A call closes 15 minutes after its session.' },
  cancelled: { title: 'This session was cancelled', detail: 'Its call has closed.' },
  refused: {
    title: 'You can no longer join this call',
    detail: 'Your sign-in or your access to this session has ended. Check the session in the app.',
  },
  lost: {
    title: 'The connection was lost',
    detail: 'The call could not reconnect. Check your internet connection, then join again.',
  },
  providerFailed: {
    title: 'The video service did not connect',
    detail:
      'Check your internet connection, then join again. Tell the school if it keeps happening.',
  },
  insecure: {
    title: 'Calls need a secure address',
    detail:
      'Browsers allow the camera and microphone only at addresses that start with https. Ask the school for its secure address.',
  },
  unsupported: {
    title: 'This browser cannot make video calls',
    detail: 'Open the session in a current version of Chrome, Edge, Firefox or Safari.',
  },
};

const RECONNECTING: Message = {
  title: 'Reconnecting…',
  detail: 'A connection dropped. Please stay here: we keep trying for 5 minutes.',
};

/** What stands in place of the other person's picture, or null while it shows. */
export function peerStatus(state: CallState, name: string): Message | null {
  if (!state.serverReachable && state.phase !== 'connected') return RECONNECTING;
  switch (state.phase) {
    case 'starting':
      return {
        title: 'Getting ready…',
        detail: 'If you are asked, allow the camera and microphone.',
      };
    case 'unheard':
      return {
        title: `${name} will not hear you`,
        detail: 'You can still join, and see and hear them.',
      };
    case 'waiting':
      return {
        title: `Waiting for ${name}…`,
        detail: state.hasMetPeer
          ? 'They have left the call. It carries on if they come back.'
          : 'The call starts by itself when they join.',
      };
    case 'connecting':
      return { title: `Connecting to ${name}…` };
    case 'reconnecting':
      return RECONNECTING;
    case 'unreachable':
      return {
        title: `Cannot connect to ${name}`,
        detail:
          'A network is down or blocks video calls. Try other Wi-Fi or mobile data, and tell the school if it keeps happening.',
      };
    case 'connected':
      return state.peer?.camera === false ? { title: name, detail: 'Their camera is off.' } : null;
  }
}

const causes: Record<DeviceProblem, (devices: string) => string> = {
  denied: (devices) =>
    permissions.openSettings
      ? `This app is not allowed to use the ${devices}. Allow it in Settings, then use the buttons below.`
      : `Your browser is blocking the ${devices}. Allow access in this site's settings, beside the address bar, then use the buttons below.`,
  missing: (devices) => `We found no ${devices}.`,
  unavailable: (devices) =>
    `We could not start the ${devices}. Close other apps that make calls, then use the buttons below.`,
};

/** Why the other person cannot see or hear this one, unless that is by choice. */
export function deviceProblems(state: CallState): string | undefined {
  const sentences = Object.entries(causes).flatMap(([problem, cause]) => {
    const devices = (['camera', 'microphone'] as const).filter((name) => state[name] === problem);
    if (devices.length === 0) return [];
    const senses = devices.map((name) => (name === 'camera' ? 'seen' : 'heard')).join(' or ');
    return `You cannot be ${senses}. ${cause(devices.join(' and '))}`;
  });
  return sentences.join(' ') || undefined;
}
