import { Linking } from 'react-native';
import { serverUrl } from '../serverUrl';
import { holdCall } from './holdCall';
import { TICKET_PATH, type VideoService } from './VideoService';
import { phoneZego } from './phoneZego';
import { zegoCarrier } from './zegoCarrier';

/** The phone app holds ZEGOCLOUD's calls itself. It has no WebRTC, so direct ones go to the browser. */
export const video: VideoService = {
  start(access, sending, report) {
    if (access.provider === 'direct') throw new Error('A direct call needs a browser.');
    return holdCall(access.token, sending, report, (line) =>
      zegoCarrier(access, line, (listener) => phoneZego(access, sending, line.report, listener)),
    );
  },
  // A fragment is never sent to a server, so the ticket stays out of logs.
  openInBrowser: (ticket) => Linking.openURL(`${serverUrl()}${TICKET_PATH}#${ticket}`),
};
