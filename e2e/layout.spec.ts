import type { Locator } from '@playwright/test';
import { limits } from '@shared/limits';

import { expect, seedLibrary, test } from './support';
import { getButton, submitPasswordChange } from './support/account';

const longTitle = 'Night Ferry '.repeat(20).slice(0, limits.titleLength).trim();
const viewports = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
];

async function expectFullyVisibleOnSmallScreens(locator: Locator): Promise<void> {
  for (const viewport of viewports) {
    await locator.page().setViewportSize(viewport);
    await expect(locator, `viewport width ${viewport.width}`).toBeInViewport({ ratio: 1 });
  }
}

test('Start Playback is visible without scrolling on a new account', async ({ page }) => {
  await expect(page.getByTestId('recovery-code')).toBeVisible();

  await expectFullyVisibleOnSmallScreens(page.getByRole('button', { name: 'Start Playback' }));
});

test('the last Home tile is visible under the recovery card', async ({ page }) => {
  await expect(page.getByTestId('recovery-code')).toBeVisible();

  await expect(getButton(page, 'Pedal Setup')).toBeInViewport();
});

test('a toast does not cover a bottom sheet', async ({ page, context, login }) => {
  await context.grantPermissions(['clipboard-write']);
  const sheet = await submitPasswordChange(page, login.password);
  await getButton(sheet, 'Copy').click();

  const toastBox = await page.getByText('Recovery code copied').boundingBox();
  const sheetBox = await sheet.boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(sheetBox.y);
});

test('a toast over a sheet is not inert, so that it is announced', async ({
  page,
  context,
  login,
}) => {
  await context.grantPermissions(['clipboard-write']);
  await getButton(await submitPasswordChange(page, login.password), 'Copy').click();

  await expect(page.getByText('Recovery code copied')).toBeVisible();
  expect(await page.locator('[inert]').getByText('Recovery code copied').count()).toBe(0);
});

test('the library actions of File Manager are visible without scrolling', async ({ page }) => {
  await page.goto('/files');

  for (const name of ['Import files', 'Import package', 'Export library', 'Recently deleted']) {
    await expectFullyVisibleOnSmallScreens(getButton(page, name));
  }
});

test('the action of an empty list is visible without scrolling', async ({ page }) => {
  await page.goto('/setlists');

  await expectFullyVisibleOnSmallScreens(getButton(page, 'New setlist'));
});

test('the first row of File Manager is visible without scrolling', async ({ page }) => {
  await page.goto('/files');
  await seedLibrary(page, { songs: [{ title: longTitle }] });

  await expectFullyVisibleOnSmallScreens(page.getByTestId('file-row'));
});

test('Cancel stays visible in a confirmation with a long title', async ({ page }) => {
  await page.goto('/files');
  await seedLibrary(page, { songs: [{ title: longTitle, pages: ['One'], track: 'tone-3s.mp3' }] });
  await getButton(page, `Actions for ${longTitle}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expectFullyVisibleOnSmallScreens(getButton(page.getByRole('alertdialog'), 'Cancel'));
});

test('the New sheet stays open when a tablet rotates', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.getByRole('button', { name: 'New', exact: true }).click();

  await page.setViewportSize({ width: 1180, height: 820 });
  const railLink = page.getByLabel('Pedal', { exact: true });
  await railLink.waitFor();

  await expect(page.getByRole('dialog', { name: 'Add something new' })).toBeVisible();
});
