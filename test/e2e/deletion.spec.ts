import { bookingRoutes } from '../../src/types/bookings';
import { PASSWORD } from '../support/school';
import { expect, test } from './support/fixtures';
import { button, signIn } from './support/steps';

test('12. Data deletion', async ({ school, openDevice }) => {
  const family = await school.family();
  await school.booking(family, await school.therapist());

  const parent = await openDevice();
  await parent.goto('/settings');
  await signIn(parent, family.user.email, PASSWORD);
  await button(parent, 'Request data deletion').click();
  await button(parent, 'Request deletion').click();
  await expect(parent.getByText(/will delete your data by Wednesday 31 March/)).toBeVisible();
  const { items } = await school.call(family, bookingRoutes.bookings);
  expect(items).toMatchObject([{ status: 'cancelled' }]);

  const staff = await openDevice(await school.admin());
  await staff.goto('/');
  await button(staff, /deletion/i).click();
  await expect(staff.getByText('Parent · due Wednesday 31 March')).toBeVisible();
  await button(staff, 'Complete deletion for Dana Parent').click();
  await button(staff, 'Delete for good').click();
  await expect(staff.getByText('No deletion requests')).toBeVisible();

  await parent.reload();
  await expect(parent.getByText(/Your account has been deleted/)).toBeVisible();
  const kept = () => parent.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(kept).not.toContain(family.user.id);
});

test('the privacy page opens from its address with no account', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/privacy');
  await expect(page.getByText(/No outside service is set up/)).toBeVisible();
});
