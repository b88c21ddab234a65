import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../src/rules/time';
import { ticketRoutes } from '../../src/types/tickets';
import { PASSWORD } from '../support/school';
import { expect, test } from './support/fixtures';

const keptText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
const tabText = (page: Page) => page.evaluate(() => JSON.stringify({ ...sessionStorage }));

test('10. Offline reading, in a tab that leaves nothing behind', async ({ school, openDevice }) => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const held = await school.booking(family, therapist);
  school.clock.set(held.endAt);
  await school.note(therapist, held, { summary: 'Rolled three clear r sounds.' });
  const page = await openDevice(family);
  await page.goto('/');
  await expect.poll(() => tabText(page)).toContain('Rolled three');

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join' })).toBeDisabled();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('Rolled three clear r sounds.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();
  expect(await keptText(page)).toBe('{}');
});

test('a kept sign-in is shared by tabs, with one refresh and one sign-out', async ({
  school,
  openDevice,
}) => {
  const family = await school.family();
  const first = await openDevice();
  await first.goto('/');
  await first.getByLabel('Email', { exact: true }).fill(family.user.email);
  await first.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await first.getByRole('checkbox', { name: 'Keep me signed in on this device' }).click();
  await first.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect.poll(() => keptText(first)).toContain('Ari');
  const browser = first.context();
  await first.close();

  school.clock.advance(16 * MINUTE);
  let refreshes = 0;
  browser.on(
    'request',
    (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))),
  );
  const tabs = await Promise.all([1, 2, 3].map(() => browser.newPage()));
  await Promise.all(
    tabs.map(async (tab) => {
      await tab.goto('/therapists');
      await expect(tab.getByText('No therapists yet')).toBeVisible();
    }),
  );
  expect(refreshes).toBe(1);

  await tabs[0].goto('/settings');
  await tabs[0].getByRole('button', { name: 'Sign out' }).click();
  for (const tab of tabs) await expect(tab.getByLabel('Email', { exact: true })).toBeVisible();
  await expect.poll(() => keptText(tabs[0])).toBe('{}');
});

test('a draft from a kept sign-in leaves the device once a later sign-in has sent it', async ({
  school,
  openDevice,
}) => {
  const family = await school.family();
  const body = { id: randomUUID(), subject: 'Left behind', body: 'Please call me.' };
  const draft = { id: body.id, kind: 'ticket', title: body.subject, values: body, queued: body };
  const entry = JSON.stringify({
    format: '2',
    drafts: JSON.stringify({ byId: { [draft.id]: draft } }),
  });
  const page = await openDevice(family);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`persist:drafts:${family.user.id}`, entry],
  );

  await page.goto('/');
  await expect
    .poll(() => school.call(family, ticketRoutes.myTickets))
    .toMatchObject({ items: [{ subject: body.subject }] });
  await expect.poll(() => keptText(page)).toBe('{}');
});
