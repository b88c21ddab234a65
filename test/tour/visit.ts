import { expect, type Browser, type Page, type Request } from '@playwright/test';
import { TOUR_ZONE, type Tour } from './startTour';
import type { Stop } from './stops';

export const displays = {
  phone: { width: 390, height: 844, text: '100%' },
  small: { width: 320, height: 640, text: '100%' },
  desktop: { width: 1280, height: 800, text: '100%' },
  large: { width: 320, height: 640, text: '200%' },
};

const frames = (page: Page) =>
  page.evaluate('new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))');

export async function setDisplay(page: Page, name: keyof typeof displays) {
  const { text, ...size } = displays[name];
  await page.evaluate(`document.documentElement.style.fontSize = '${text}'`);
  await page.setViewportSize(size);
  await page.evaluate(`visualViewport.dispatchEvent(new Event('resize'))`);
  // Once for the new size, and once for the parts that measure themselves.
  await frames(page);
  await frames(page);
}

export async function setScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await frames(page);
}

/** Gives a function that opens a stop in a new tab, and waits until it has finished loading. */
export async function tourGuide(browser: Browser, tour: Tour) {
  const context = await browser.newContext({
    viewport: displays.phone,
    locale: 'en-US',
    timezoneId: TOUR_ZONE,
    reducedMotion: 'reduce',
    permissions: ['camera', 'microphone'],
  });

  return async function visit({ visitor, path, steps, failing }: Stop): Promise<Page> {
    const { baseURL, person } = tour.visitors[visitor];
    const ids: Record<string, string> = tour.ids;
    const page = await context.newPage();
    const settled = watchRequests(page);
    if (person) {
      const signIn = JSON.stringify(person);
      await page.addInitScript(`sessionStorage.setItem('sign-in', JSON.stringify(${signIn}))`);
    }
    if (failing) await page.route('**/api/**', (route) => route.fulfill({ status: 500 }));

    const url = new URL(
      path.replace(/:(\w+)/g, (_, name) => ids[name]!),
      baseURL,
    );
    await page.goto(url.href);
    await page.getByRole('heading').first().waitFor();
    await settled();
    // An address that the visitor may not open leads Home instead.
    expect(new URL(page.url()).pathname).toBe(url.pathname);

    for (const step of steps) {
      if (typeof step === 'function') await step(page);
      else await page.getByRole('button', { name: step, exact: true }).first().click();
      await settled();
    }
    return page;
  };
}

function watchRequests(page: Page) {
  const open = new Set<Request>();
  page.on('request', (request) => open.add(request));
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  return async () => {
    do await frames(page);
    while (open.size > 0 || (await page.getByLabel('Loading', { exact: true }).count()) > 0);
  };
}
