import type { Page } from '@playwright/test';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { MEGABYTE } from '../../src/rules/files';
import { docx, heic, png } from '../support/sampleFiles';
import { expect, test } from './support/fixtures';
import { button } from './support/steps';

async function pick(page: Page, opener: string, source: string, files) {
  await button(page, opener).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(files);
}

const pictureWidths = (page: Page) =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));

test('acceptance check 11: a 150 MB video is rejected with a message that states the limit', async ({
  school,
  openDevice,
}, info) => {
  const family = await school.family();
  const path = info.outputPath('long.mp4');
  await writeFile(path, '');
  await truncate(path, 150 * MEGABYTE);

  const page = await openDevice(family);
  await page.goto(`/children/${family.child.id}/files`);
  await pick(page, 'Add a file', 'Choose photos or videos', path);
  await expect(page.getByRole('alert')).toContainText('Videos can be up to 100 MB');
});

test('a parent uploads and shares, and the therapist views until it is unshared', async ({
  school,
  openDevice,
}) => {
  const family = await school.family();
  const therapist = await school.therapist();
  await school.booking(family, therapist);
  const word = { name: '評価 #2.docx', mimeType: 'application/octet-stream', buffer: docx() };
  const photo = { name: 'Рисунок 100%.heic', mimeType: '', buffer: heic(2, 1) };

  const parent = await openDevice(family);
  await parent.goto('/children');
  await button(parent, /^Files for /).click();
  await pick(parent, 'Add a file', 'Choose documents', [word, photo]);
  await expect(parent.getByText('Only you can see this')).toHaveCount(2);

  const toggleSharing = async (action: string) => {
    await button(parent, `${action}: ${photo.name}`).click();
    await parent.getByRole('checkbox', { name: therapist.user.displayName }).click();
    await button(parent, 'Save').click();
  };
  await toggleSharing('Share');
  await expect(parent.getByText(`Shared with ${therapist.user.displayName}`)).toBeVisible();

  const desk = await openDevice(therapist);
  await desk.goto(`/clients/${family.child.id}`);
  await button(desk, 'Shared files').click();
  await button(desk, /^Рисунок/).click();
  await expect.poll(() => pictureWidths(desk)).toContain(1024);
  await expect(desk.getByText(word.name)).toHaveCount(0);

  await toggleSharing('Change sharing');
  await expect(parent.getByText('Only you can see this')).toHaveCount(2);
  await desk.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(desk.getByText('This is not available')).toBeVisible();
  expect(await pictureWidths(desk)).not.toContain(1024);

  await button(parent, /^評価/).click();
  const downloading = parent.waitForEvent('download');
  await button(parent, 'Download').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(word.name);
  expect(await readFile(await download.path())).toEqual(word.buffer);
});

test("a therapist's photo shows to a parent, with no token in any address", async ({
  school,
  openDevice,
}) => {
  const desk = await openDevice(await school.therapist());
  await desk.goto('/profile');
  const photo = { name: 'me.png', mimeType: 'image/png', buffer: await png() };
  await pick(desk, 'Add a photo', 'Choose a photo', photo);
  await button(desk, 'Save profile').click();
  await expect(desk).not.toHaveURL(/profile/);

  const parent = await openDevice(await school.family());
  const fetching = parent.waitForRequest(/\/photo/);
  await parent.goto('/therapists');
  await expect.poll(() => pictureWidths(parent)).toEqual([expect.any(Number)]);
  const request = await fetching;
  const token = request.headers().authorization.replace('Bearer ', '');
  expect(request.url()).not.toContain(token);
});
