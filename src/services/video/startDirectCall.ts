import type { CallAccess, CallEnding, Sending } from '../../types/calls';
import type { ServerMessage } from '../../types/signalling';
import { LocalMedia } from './LocalMedia';
import { PeerLink } from './PeerLink';
import { Playback } from './Playback';
import { SignallingSocket } from './SignallingSocket';
import type { Call, ReportCallEvent } from './VideoService';

/** A call straight from this browser to the other person's, which our server only introduces. */
export function startDirectCall(
  access: CallAccess,
  sending: Sending,
  onEvent: ReportCallEvent,
): Call {
  let closed = false;
  let socket: SignallingSocket | undefined;
  let link: PeerLink | undefined;

  const report: ReportCallEvent = (event) => {
    if (!closed) onEvent(event);
  };
  const playback = new Playback((blocked) => report({ type: 'playback', blocked }));
  const media = new LocalMedia(sending, (device, state) => {
    if (device === 'camera') playback.show('self', media.tracks.camera);
    link?.mediaChanged();
    report({ type: 'device', device, state });
  });

  function onMessage(message: ServerMessage): void {
    if (message.type === 'heartbeat') return;
    if (message.type === 'signal') return link?.receive(message.signal);

    link?.close();
    link = undefined;
    playback.show('peer', null);
    playback.show('sound', null);
    if (message.type === 'alone') return report({ type: 'waiting' });

    report({ type: 'connecting' });
    link = new PeerLink({
      iceServers: access.iceServers,
      offers: message.offers,
      media,
      send: (signal) => socket?.send({ type: 'signal', pairing: message.pairing, signal }),
      onTrack: (track) => playback.show(track.kind === 'audio' ? 'sound' : 'peer', track),
      report,
    });
  }

  function close(): void {
    closed = true;
    for (const part of [link, socket, media, playback]) part?.close();
  }

  function end(ending: CallEnding): void {
    report({ type: 'ended', ending });
    close();
  }

  async function enter(): Promise<void> {
    if (!window.isSecureContext) return end('insecure');
    if (!window.RTCPeerConnection || !navigator.mediaDevices) return end('unsupported');
    // Devices come first: a browser reveals its direct addresses only once it may capture.
    await media.start();
    if (!closed) socket = new SignallingSocket(access.token, { onMessage, onEnd: end });
  }

  enter().catch(() => end('lost'));
  return {
    Picture: playback.Picture,
    setDevice: (device, on) => void media.set(device, on),
    resumePlayback: () => playback.resume(),
    close,
  };
}
