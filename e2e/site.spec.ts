import { colors } from '@/constants/colors';

import { expect, seedLibrary, test } from './support';

test('the page carries the name, colour and icon of Footlines', async ({ page }) => {
  await expect(page).toHaveTitle(/Footlines/);
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', colors.page);
  const icon = await page.request.get(await page.locator('link[rel=icon]').getAttribute('href'));
  await expect(icon).toBeOK();
});

test('a link straight to a screen opens it with the stored library', async ({ page }) => {
  await seedLibrary(page, {
    songs: [{ title: 'Low Tide', pages: ['One', 'Two'], track: 'tone-8s.m4a', cuesMs: [2000] }],
    setlists: [{ name: 'Friday', songs: ['Low Tide'] }],
  });
  await page.goto('/songs');
  await expect(page.getByTestId('song-list')).toContainText(/Low Tide.*0:08/);
  await page.goto('/setlists');
  await expect(page.getByText('Friday', { exact: true })).toBeVisible();
});
