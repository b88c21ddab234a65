import type { ComponentType } from 'react';
import type { CallAccess, CallEvent, Device, Sending } from '../../types/calls';

/** The browser app's page that trades a ticket for a call. */
export const TICKET_PATH = '/call';

export interface PictureProps {
  side: 'self' | 'peer';
}

/** One call on this device. It reports nothing after `close`, which is safe to call twice. */
export interface Call {
  /** Fills its parent with one side's video. */
  Picture: ComponentType<PictureProps>;
  /** Turning on a device that had a problem asks for it again. */
  setDevice(device: Device, on: boolean): void;
  /** Call this from a tap, after playback was blocked. */
  resumePlayback(): void;
  close(): void;
}

export type ReportCallEvent = (event: CallEvent) => void;

export interface VideoProvider {
  mode: 'inApp';
  start(access: CallAccess, sending: Sending, report: ReportCallEvent): Call;
  /** Gives the ticket that this page was opened with, then any later one. Returns a way to stop. */
  watchTickets(listener: (ticket: string | null) => void): () => void;
}

export interface BrowserHandOff {
  mode: 'handOff';
  openInBrowser(ticket: string): Promise<void>;
}

export type VideoService = VideoProvider | BrowserHandOff;
