import { startDirectCall } from './startDirectCall';
import type { VideoService } from './VideoService';

export function createVideo(serverUrl: string): VideoService {
  // Read before navigation starts, since that rewrites the address.
  const { pathname, hash } = window.location;
  let ticket = pathname === '/call' ? hash.slice(1) : '';
  if (ticket) window.history.replaceState(window.history.state, '', pathname);

  return {
    mode: 'inApp',
    start: (access, sending, report) => startDirectCall(serverUrl, access, sending, report),
    takeTicket() {
      const taken = ticket;
      ticket = '';
      return taken || null;
    },
  };
}
