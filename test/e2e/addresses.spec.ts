import { PASSWORD } from '../support/school';
import { expect, test } from './support/fixtures';
import { button, signIn } from './support/steps';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function bookedFamily(school) {
  const family = await school.family();
  const booking = await school.booking(family, await school.therapist());
  return { family, path: `/sessions/${booking.id}` };
}

test("reload, and the browser's Back and Forward, keep their place", async ({
  school,
  openDevice,
}) => {
  const therapist = await school.therapist();
  const page = await openDevice(await school.family());
  await page.goto('/');
  await button(page, 'Find a therapist').click();
  await button(page, /Maya Therapist/).click();
  await expect(page).toHaveURL(`/therapists/${therapist.user.id}`);

  await page.reload();
  await expect(heading(page, 'Choose a time')).toBeVisible();

  await page.goBack();
  await expect(heading(page, 'Find a therapist')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Choose a time')).toBeVisible();
});

test('Back leads from a deep address to Home', async ({ school, openDevice }) => {
  const { family, path } = await bookedFamily(school);
  const page = await openDevice(family);
  await page.goto(path);
  await expect(button(page, 'Cancel session')).toBeVisible();

  await button(page, 'Back').click();

  await expect(heading(page, 'Hello, Dana Parent')).toBeVisible();
});

test('a link opened while signed out continues after sign-in', async ({ school, openDevice }) => {
  const { family, path } = await bookedFamily(school);
  const page = await openDevice();
  await page.goto(path);

  await signIn(page, family.user.email, PASSWORD);

  await expect(button(page, 'Cancel session')).toBeVisible();
  await expect(page).toHaveURL(path);
});

test("another family's session address shows nothing of it", async ({ school, openDevice }) => {
  const { path } = await bookedFamily(school);
  const page = await openDevice(await school.parent());

  await page.goto(path);

  await expect(heading(page, 'This is not available')).toBeVisible();
  await expect(page.getByText(/\bAri\b/)).toHaveCount(0);
});
