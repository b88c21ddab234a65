import { msg, t } from '../../../locales/messages';
import { permissions } from '../../../services/permissions';
import type { CallEnding, CallState, DeviceProblem } from '../../../types/calls';

export interface Message {
  title: string;
  detail?: string;
}

export const CANNOT_JOIN = msg('Could not join the call');

export const JOINING = { title: msg('Joining…'), detail: msg('This takes a moment.') };

export const endings: Record<CallEnding, Required<Message>> = {
  left: {
    title: msg('You left the call'),
    detail: msg('You can close this page and go back to the app.'),
  },
  replaced: {
    title: msg('The call moved to another device'),
    detail: msg('You joined this session from another device or tab, so it has stopped here.'),
  },
  over: {
    title: msg('This session has ended'),
    detail: msg('A call closes 15 minutes after its session.'),
  },
  cancelled: { title: msg('This session was cancelled'), detail: msg('Its call has closed.') },
  refused: {
    title: msg('You can no longer join this call'),
    detail: msg(
      'Your sign-in or your access to this session has ended. Check the session in the app.',
    ),
  },
  lost: {
    title: msg('The connection was lost'),
    detail: msg('The call could not reconnect. Check your internet connection, then join again.'),
  },
  providerFailed: {
    title: msg('The video service did not connect'),
    detail: msg(
      'Check your internet connection, then join again. Tell the school if it keeps happening.',
    ),
  },
  insecure: {
    title: msg('Calls need a secure address'),
    detail: msg(
      'Browsers allow the camera and microphone only at addresses that start with https. Ask the school for its secure address.',
    ),
  },
  unsupported: {
    title: msg('This browser cannot make video calls'),
    detail: msg('Open the session in a current version of Chrome, Edge, Firefox or Safari.'),
  },
};

const RECONNECTING: Message = {
  title: msg('Reconnecting…'),
  detail: msg('A connection dropped. Please stay here: we keep trying for 5 minutes.'),
};

/** What stands in place of the other person's picture, or null while it shows. */
export function peerStatus(state: CallState, name: string): Message | null {
  if (!state.serverReachable && state.phase !== 'connected') return RECONNECTING;
  switch (state.phase) {
    case 'starting':
      return {
        title: t('Getting ready…'),
        detail: t('If you are asked, allow the camera and microphone.'),
      };
    case 'unheard':
      return {
        title: `${name} will not hear you`,
        detail: t('You can still join, and see and hear them.'),
      };
    case 'waiting':
      return {
        title: `Waiting for ${name}…`,
        detail: state.hasMetPeer
          ? t('They have left the call. It carries on if they come back.')
          : t('The call starts by itself when they join.'),
      };
    case 'connecting':
      return { title: `Connecting to ${name}…` };
    case 'reconnecting':
      return RECONNECTING;
    case 'unreachable':
      return {
        title: `Cannot connect to ${name}`,
        detail: t(
          'A network is down or blocks video calls. Try other Wi-Fi or mobile data, and tell the school if it keeps happening.',
        ),
      };
    case 'connected':
      return state.peer?.camera === false
        ? { title: name, detail: t('Their camera is off.') }
        : null;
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
