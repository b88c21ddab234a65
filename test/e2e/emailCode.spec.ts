import { expect, test } from './support/fixtures';

test.use({ mail: true });

test('a code pasted with a dash, over a typed digit, signs in', async ({ school, openDevice }) => {
  const { user } = await school.confirmed(await school.parent());
  const page = await openDevice(null, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByRole('button', { name: 'Sign in with an email code' }).click();
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();

  const code = await school.mailbox.codeFor(user.email);
  const copied = ` ${code.slice(0, 3)}-${code.slice(3)}\n`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), copied);
  await page.keyboard.type('7');
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByRole('heading', { name: 'Hello, Dana Parent' })).toBeVisible();
});

test('opening the confirmation by its address puts the focus on the code', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(await school.parent());
  await page.goto('/confirm-email');
  // Home is drawn beneath it, once its file has come.
  await page
    .getByRole('tab', { name: 'Upcoming', includeHidden: true })
    .waitFor({ state: 'attached' });
  await page.waitForLoadState('networkidle');
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
});
