import type { BrowserContext } from '@playwright/test';

/** Adds every origin that a browser's pages contact, or that their security policy stops them from. */
export async function watchOrigins(context: BrowserContext, origins: Set<string>) {
  const note = (url: string) => {
    if (/^(http|ws)s?:/.test(url)) origins.add(new URL(url).origin);
  };
  context.on('request', (request) => note(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => note(socket.url())));
  await context.exposeFunction('noteBlocked', note);
  await context.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => noteBlocked(event.blockedURI))",
  );
}
