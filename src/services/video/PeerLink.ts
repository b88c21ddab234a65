import type { Device } from '../../types/calls';
import type { Signal } from '../../types/signalling';
import { devices, type LocalMedia } from './LocalMedia';
import type { ReportCallEvent } from './VideoService';

/** With no route at all, a browser can stay in "connecting" for ever. */
const CONNECT_TIMEOUT_MS = 20_000;

const kinds: Record<Device, string> = { microphone: 'audio', camera: 'video' };

const events = {
  connected: 'connected',
  disconnected: 'interrupted',
  failed: 'unreachable',
} as const;

interface PeerLinkOptions {
  iceServers: RTCIceServer[];
  offers: boolean;
  media: LocalMedia;
  send(signal: Signal): void;
  onTrack(track: MediaStreamTrack): void;
  report: ReportCallEvent;
}

/**
 * The WebRTC connection of one pairing. Audio and video are both negotiated up front, with or
 * without a device behind them, so that turning one on later needs no second offer.
 */
export class PeerLink {
  private readonly connection: RTCPeerConnection;
  private readonly timeout = setTimeout(() => this.giveUp(), CONNECT_TIMEOUT_MS);
  private steps = Promise.resolve();

  constructor(private readonly options: PeerLinkOptions) {
    const { iceServers, offers, send, onTrack, report } = options;
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection = connection;
    connection.ontrack = ({ track }) => onTrack(track);
    connection.onicecandidate = ({ candidate }) => {
      if (!candidate?.candidate) return;
      send({ kind: 'candidate', candidate: candidate.candidate, sdpMid: candidate.sdpMid });
    };
    connection.onconnectionstatechange = () => {
      const state = connection.connectionState;
      if (state === 'connected') clearTimeout(this.timeout);
      if (state in events) report({ type: events[state as keyof typeof events] });
    };
    if (offers) {
      devices.forEach((device) => connection.addTransceiver(kinds[device]));
      this.enqueue(() => this.describe('offer'));
    }
  }

  receive(signal: Signal): void {
    if (signal.kind === 'sending') {
      const { microphone, camera } = signal;
      this.options.report({ type: 'peerSending', sending: { microphone, camera } });
    } else if (signal.kind === 'candidate') {
      // One address that this browser cannot use must not spoil the others.
      this.enqueue(() => this.connection.addIceCandidate(signal).catch(() => undefined));
    } else {
      this.enqueue(async () => {
        await this.connection.setRemoteDescription({ type: signal.kind, sdp: signal.sdp });
        if (signal.kind === 'offer') await this.describe('answer');
      });
    }
  }

  mediaChanged(): void {
    this.enqueue(() => this.publish());
  }

  close(): void {
    clearTimeout(this.timeout);
    this.connection.close();
  }

  private get closed(): boolean {
    return this.connection.signalingState === 'closed';
  }

  private async describe(kind: 'offer' | 'answer'): Promise<void> {
    // Tracks of one stream are played in step, which keeps lips and speech together.
    const stream = new MediaStream();
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      transceiver.sender.setStreams(stream);
    }
    await this.publish();
    await this.connection.setLocalDescription();
    this.options.send({ kind, sdp: this.connection.localDescription!.sdp });
  }

  private async publish(): Promise<void> {
    const { media, send } = this.options;
    for (const { sender, receiver } of this.connection.getTransceivers()) {
      const device = receiver.track.kind === kinds.camera ? 'camera' : 'microphone';
      await sender.replaceTrack(media.tracks[device]);
    }
    send({ kind: 'sending', ...media.sending });
  }

  private enqueue(step: () => Promise<void>): void {
    this.steps = this.steps
      .then(() => (this.closed ? undefined : step()))
      .catch(() => this.giveUp());
  }

  private giveUp(): void {
    if (this.closed) return;
    // The screen will say that there is no call, so nothing may flow behind it.
    this.close();
    this.options.report({ type: 'unreachable' });
  }
}
