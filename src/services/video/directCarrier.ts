import type { DirectAccess } from '../../types/calls';
import type { BrowserDevices } from './browserDevices';
import type { Carrier, Line } from './Carrier';
import { PeerLink } from './PeerLink';

/** Carries a call straight from this browser to the other person's. */
export function directCarrier(
  { iceServers }: DirectAccess,
  line: Line,
  devices: BrowserDevices,
): Carrier {
  const { controls, media, playback } = devices;
  let link: PeerLink | undefined;
  let hasConnected = false;
  devices.onChange = () => link?.mediaChanged();

  return {
    ...controls,
    seated(peer) {
      link?.close();
      link = undefined;
      playback.clearPeer();
      if (!peer) return;
      link = new PeerLink({
        iceServers,
        offers: peer.offers,
        media,
        send: line.signal,
        onTrack: (track) => playback.showPeer(track),
        onGiveUp() {
          line.report({ type: 'interrupted' });
          // A route that was there once is worth looking for again.
          if (hasConnected) line.pairAgain();
          else line.report({ type: 'unreachable' });
        },
        report(event) {
          hasConnected ||= event.type === 'connected';
          line.report(event);
        },
      });
    },
    receive: (signal) => link?.receive(signal),
    close() {
      link?.close();
      controls.close();
    },
  };
}
