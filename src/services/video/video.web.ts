import { browserDevices } from './browserDevices';
import { directCarrier } from './directCarrier';
import { holdCall } from './holdCall';
import { TICKET_PATH, type VideoService } from './VideoService';
import { browserZego } from './zego/browserZego';
import { zegoCarrier } from './zego/zegoCarrier';

function takeTicket(address: string): string | null {
  const { pathname, hash } = new URL(address);
  if (pathname !== TICKET_PATH || !hash) return null;
  window.history.replaceState(window.history.state, '', pathname);
  return hash.slice(1);
}

// Taken on load, before navigation rewrites the address.
let firstTicket = takeTicket(window.location.href);

export const video: VideoService = {
  start: (access, sending, report) =>
    holdCall(access.token, sending, report, (line) => {
      const devices = browserDevices(sending, line);
      return access.provider === 'zego'
        ? zegoCarrier(access, line, (listener) => browserZego(access, devices, listener))
        : directCarrier(access, line, devices);
    }),
  watchTickets(listener) {
    listener(firstTicket);
    firstTicket = null;
    // A browser may reuse this tab for the next ticket, without loading the page again.
    const onChange = ({ newURL }: HashChangeEvent) => {
      const ticket = takeTicket(newURL);
      if (ticket) listener(ticket);
    };
    window.addEventListener('hashchange', onChange);
    return () => window.removeEventListener('hashchange', onChange);
  },
};
