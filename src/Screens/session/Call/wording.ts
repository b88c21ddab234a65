import { msg, t, type Message } from '../../../locales/messages';
import { permissions } from '../../../services/permissions';
import type { CallEnding, CallState, Device, DeviceProblem } from '../../../types/calls';

interface Status {
  title: string;
  detail?: string;
}

export const CANNOT_JOIN = msg('Could not join the call');

export const joiningStatus = (): Required<Status> => ({
  title: t('Joining…'),
  detail: t('This takes a moment.'),
});

export function endingStatus(ending: CallEnding): Required<Status> {
  switch (ending) {
    case 'left':
      return {
        title: t('You left the call'),
        detail: t('You can close this page and go back to the app.'),
      };
    case 'replaced':
      return {
        title: t('The call moved to another device'),
        detail: t('You joined this session from another device or tab, so it has stopped here.'),
      };
    case 'over':
      return {
        title: t('This session has ended'),
        detail: t('A call closes 15 minutes after its session.'),
      };
    case 'cancelled':
      return { title: t('This session was cancelled'), detail: t('Its call has closed.') };
    case 'refused':
      return {
        title: t('You can no longer join this call'),
        detail: t(
          'Your sign-in or your access to this session has ended. Check the session in the app.',
        ),
      };
    case 'lost':
      return {
        title: t('The connection was lost'),
        detail: t('The call could not reconnect. Check your internet connection, then join again.'),
      };
    case 'providerFailed':
      return {
        title: t('The video service did not connect'),
        detail: t(
          'Check your internet connection, then join again. Tell the school if it keeps happening.',
        ),
      };
    case 'insecure':
      return {
        title: t('Calls need a secure address'),
        detail: t(
          'Browsers allow the camera and microphone only at addresses that start with https. Ask the school for its secure address.',
        ),
      };
    case 'unsupported':
      return {
        title: t('This browser cannot make video calls'),
        detail: t('Open the session in a current version of Chrome, Edge, Firefox or Safari.'),
      };
  }
}

const reconnecting = (): Status => ({
  title: t('Reconnecting…'),
  detail: t('A connection dropped. Please stay here: we keep trying for 5 minutes.'),
});

/** What stands in place of the other person's picture, or null while it shows. */
export function peerStatus(state: CallState, name: string): Status | null {
  if (!state.serverReachable && state.phase !== 'connected') return reconnecting();
  switch (state.phase) {
    case 'starting':
      return {
        title: t('Getting ready…'),
        detail: t('If you are asked, allow the camera and microphone.'),
      };
    case 'unheard':
      return {
        title: t('{name} will not hear you', { name }),
        detail: t('You can still join, and see and hear them.'),
      };
    case 'waiting':
      return {
        title: t('Waiting for {name}…', { name }),
        detail: state.hasMetPeer
          ? t('They have left the call. It carries on if they come back.')
          : t('The call starts by itself when they join.'),
      };
    case 'connecting':
      return { title: t('Connecting to {name}…', { name }) };
    case 'reconnecting':
      return reconnecting();
    case 'unreachable':
      return {
        title: t('Cannot connect to {name}', { name }),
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

type Devices = Device | 'both';

const effects: Record<Devices, Message> = {
  camera: msg('You cannot be seen.'),
  microphone: msg('You cannot be heard.'),
  both: msg('You cannot be seen or heard.'),
};

const causes: Record<DeviceProblem, (devices: Devices) => string> = {
  denied: (devices) =>
    permissions.openSettings
      ? t(
          '{devices, select, camera {This app is not allowed to use the camera.} microphone {This app is not allowed to use the microphone.} other {This app is not allowed to use the camera and microphone.}} Allow it in Settings, then use the buttons below.',
          { devices },
        )
      : t(
          "{devices, select, camera {Your browser is blocking the camera.} microphone {Your browser is blocking the microphone.} other {Your browser is blocking the camera and microphone.}} Allow access in this site's settings, beside the address bar, then use the buttons below.",
          { devices },
        ),
  missing: (devices) =>
    t(
      '{devices, select, camera {We found no camera.} microphone {We found no microphone.} other {We found no camera and microphone.}}',
      { devices },
    ),
  unavailable: (devices) =>
    t(
      '{devices, select, camera {We could not start the camera.} microphone {We could not start the microphone.} other {We could not start the camera and microphone.}} Close other apps that make calls, then use the buttons below.',
      { devices },
    ),
};

/** Why the other person cannot see or hear this one, unless that is by choice. */
export function deviceProblems(state: CallState): string | undefined {
  const sentences = Object.entries(causes).flatMap(([problem, cause]) => {
    const [first, second] = (['camera', 'microphone'] as const).filter(
      (name) => state[name] === problem,
    );
    if (!first) return [];
    const devices = second ? 'both' : first;
    return [t(effects[devices]), cause(devices)];
  });
  return sentences.join(' ') || undefined;
}
