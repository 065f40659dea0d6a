import { expect, seedLibrary, test } from './support';

test('an unknown address leads back to Home', async ({ page }) => {
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
});

test('one unreadable record is reported, and the others still open', async ({ page }) => {
  const ids = await seedLibrary(page, { songs: [{ title: 'Anchor' }, { title: 'Beacon' }] });
  await page.addScriptTag({ path: require.resolve('idb-keyval/dist/umd.js') });
  await page.evaluate(async (key) => {
    const { name } = (await indexedDB.databases()).find((one) => one.name.includes('records'));
    await idbKeyval.set(key, '{"format":1,"kind":"so', idbKeyval.createStore(name, 'records'));
  }, `song/${ids.songs.Anchor}`);
  await page.reload();

  await expect(page.getByText('1 item on this device could not be read')).toBeVisible();
  await page.getByText('Start Playback').click();
  await expect(page.getByTestId('song-list')).toContainText('Beacon');
});

test('a screen opens for the first time after the signal has gone', async ({ page, context }) => {
  await context.setOffline(true);
  await page.getByText('Create/Edit Setlist').click();
  await page.getByRole('button', { name: 'New setlist' }).click();
  await expect(page.getByText('No songs in this setlist yet')).toBeVisible();
});
