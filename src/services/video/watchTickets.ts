/** Tickets are for browsers, so a phone has none. */
export function watchTickets(listener: (ticket: string | null) => void): () => void {
  listener(null);
  return () => {};
}
