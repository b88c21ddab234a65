import type { Locator, Page } from '@playwright/test';
import { DESKTOP, expect, test } from './support/fixtures';
import { button } from './support/steps';

const MOST_TABS = 60;

/** Tabs forward to a control. Each stop on the way must be one that a sighted user can see. */
async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < MOST_TABS; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
    const stop = await page.evaluate(() => {
      const element = document.activeElement!;
      if (element === document.body) return 'fine';
      if (element.closest('[aria-hidden="true"]')) return `covered: ${element.textContent}`;
      const ringed = parseFloat(getComputedStyle(element).outlineWidth) >= 2;
      return ringed ? 'fine' : `no ring: ${element.textContent}`;
    });
    expect(stop).toBe('fine');
  }
  await expect(target).toBeFocused();
}

async function use(page: Page, target: Locator, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('a parent books a session by keyboard alone', async ({ school, openDevice }) => {
  await school.therapist();
  const page = await openDevice(await school.family(), { viewport: DESKTOP });
  await page.goto('/');

  await use(page, page.getByRole('tab', { name: 'Children' }), 'Space');
  await use(page, page.getByRole('tab', { name: 'Upcoming' }));
  await use(page, button(page, 'Find a therapist'));
  await expect(heading(page, 'Find a therapist')).toBeFocused();
  await use(page, button(page, /Maya Therapist/));
  await use(page, button(page, 'Fri 5 Mar'), 'Space');
  await use(page, page.getByRole('radio', { name: '10:00 am' }), 'Space');
  await use(page, button(page, /^Confirm/));
  await expect(page.getByText("You're booked")).toBeVisible();
  await use(page, button(page, 'Done'));

  await tabTo(page, button(page, /Fri 5 Mar, 10:00 am/));
});

test('closing a dialog or a screen puts the focus back', async ({ school, openDevice }) => {
  const page = await openDevice(await school.family(), { viewport: DESKTOP });
  await page.goto('/');
  await use(page, button(page, 'Settings'));

  for (const opener of [button(page, 'Change name'), button(page, 'Request data deletion')]) {
    await use(page, opener);
    const focusInDialog = page.getByRole('dialog').locator(':focus');
    await expect(focusInDialog).toBeVisible();
    for (let presses = 0; presses < 4; presses++) await page.keyboard.press('Tab');
    await expect(focusInDialog).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(opener).toBeFocused();
  }

  await use(page, button(page, 'Back'));
  await expect(button(page, 'Settings')).toBeFocused();
});

test('a page with no controls scrolls by keyboard', async ({ openDevice }) => {
  const page = await openDevice(null);
  await page.goto('/privacy');
  const last = page.getByRole('heading').last();
  await expect(heading(page, 'Privacy')).toBeFocused();
  await expect(last).not.toBeInViewport();

  await page.keyboard.press('Tab');
  await page.keyboard.press('End');

  await expect(last).toBeInViewport();
});
