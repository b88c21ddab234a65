import { Linking } from 'react-native';
import { serverUrl } from '../serverUrl';
import { TICKET_PATH, type VideoService } from './VideoService';

/** The phone app has no WebRTC of its own, so it hands calls to the phone's browser. */
export const video: VideoService = {
  mode: 'handOff',
  // A fragment is never sent to a server, so the ticket stays out of logs.
  openInBrowser: (ticket) => Linking.openURL(`${serverUrl()}${TICKET_PATH}#${ticket}`),
};
