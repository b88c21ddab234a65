import { expect, test } from './support/fixtures';
import { button } from './support/steps';

// Playwright turns the back/forward cache off, which people's browsers have on.
test.use({
  launchOptions: async ({ launchOptions }, provide) =>
    provide({ ...launchOptions, ignoreDefaultArgs: ['--disable-back-forward-cache'] }),
});

test("after a sign-out, Back does not bring the child's profile out of the cache", async ({
  school,
  openDevice,
}) => {
  const family = await school.family();
  const page = await openDevice(family);
  await page.goto(`/children/${family.child.id}`);
  await expect(page.getByLabel("Child's name")).toHaveValue('Ari');
  await page.evaluate(() => Object.assign(window, { cached: true }));
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();

  // Without the server, which would refuse the page's token a moment later.
  school.app.server.close().closeAllConnections();

  // Playwright loses track of a page that comes out of the cache, so the browser is asked directly.
  const browser = await page.context().newCDPSession(page);
  const { entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries.findLast(({ url }) => url.includes(family.child.id)).id,
  });
  const shown = async () =>
    (
      await browser.send('Runtime.evaluate', {
        expression: 'window.cached && document.body.innerText',
      })
    ).result.value;
  await expect.poll(shown).toContain('Create account');
  expect(await shown()).not.toContain('Child profile');
});
