import { expect, seedLibrary } from './support';
import { getButton, test } from './support/account';
import { lyricsText } from './support/lyricsEditor';
import { expectCounts, pressSyncNow, syncPages } from './support/sync';

const seedSong = (page, fields) =>
  seedLibrary(page, { songs: [{ title: 'Low Tide', pages: ['Hold the rope'], ...fields }] });

async function openLyrics(page, ids) {
  await page.goto(`/lyrics/${ids.lyrics['Low Tide']}`);
  await lyricsText(page).click();
}

async function replaceWordsAndSave(page, words) {
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(words);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).not.toHaveURL(/lyrics/);
}

test('acceptance 10: offline edit, then sync', async ({ page, secondDevice }) => {
  const ids = await seedSong(page);
  await syncPages(page, secondDevice);

  await openLyrics(page, ids);
  await page.context().setOffline(true);
  await replaceWordsAndSave(page, 'Let the harbour go');
  await getButton(page, '1 change pending').click();
  await getButton(page, 'Sync now').click();
  await expect(page.getByRole('status').first()).toContainText('Offline – changes saved locally');

  await page.context().setOffline(false);
  await expectCounts(page, { upload: 1 });
  await expect(page.getByText('Ready to sync')).toBeVisible();
  await pressSyncNow(page);
  await expect(page.getByTestId('sync-result')).toHaveText(['Low TideLyrics uploaded']);

  await secondDevice.reload();
  await expectCounts(secondDevice, { download: 1 });
  await pressSyncNow(secondDevice);
  await secondDevice.goto(`/perform?song=${ids.songs['Low Tide']}`);
  await expect(secondDevice.getByTestId('stage-lyrics')).toContainText('Let the harbour go');
});

test('a newly signed-in device is invited to sync, and gets songs with their tracks', async ({
  page,
  secondDevice,
}) => {
  await seedSong(page, { track: 'tone-3s.mp3' });
  await syncPages(page);

  await secondDevice.goto('/');
  await getButton(secondDevice, 'Get your band’s songs').click();
  await expectCounts(secondDevice, { download: 3 });
  await pressSyncNow(secondDevice);

  await expect(secondDevice.getByText('Track downloaded')).toBeVisible();
  await getButton(secondDevice, 'Back').click();
  await expect(getButton(secondDevice, '0 changes pending')).toHaveText(
    /^Synced (just now|.+ ago)/,
  );
  await expect(getButton(secondDevice, 'Get your band’s songs')).toHaveCount(0);
});

test('a conflict keeps both versions, and "Use this one" switches the song', async ({
  page,
  secondDevice,
}) => {
  const ids = await seedSong(page);
  await syncPages(page, secondDevice);
  await openLyrics(page, ids);
  await replaceWordsAndSave(page, 'Older');
  await openLyrics(secondDevice, ids);
  await replaceWordsAndSave(secondDevice, 'Newer');
  await syncPages(secondDevice);

  await page.goto('/sync');
  await expectCounts(page, { conflict: 1 });
  await pressSyncNow(page);
  await getButton(page, 'Compare: Low Tide (conflict)').click();
  await expect(page.getByRole('dialog')).toContainText(/In use now.*Newer.*This one.*Older/);

  await syncPages(secondDevice);
  await secondDevice.goto('/files');
  await secondDevice.getByRole('tab', { name: 'Lyrics' }).click();
  await getButton(secondDevice, 'Use this one: Low Tide (conflict)').click();
  await expect(secondDevice.getByTestId('file-row')).toHaveCount(1);
  await secondDevice.goto(`/perform?song=${ids.songs['Low Tide']}`);
  await expect(secondDevice.getByTestId('stage-lyrics')).toContainText('Older');
});

test('a sync in another tab does not change the song on stage', async ({ page, secondDevice }) => {
  const ids = await seedSong(page, { pages: ['First', 'Second'] });
  await syncPages(page, secondDevice);
  await openLyrics(secondDevice, ids);
  await replaceWordsAndSave(secondDevice, 'Rewritten');
  await syncPages(secondDevice);
  await page.goto(`/perform?song=${ids.songs['Low Tide']}`);
  await expect(page.getByTestId('stage-lyrics')).toContainText('First');

  await syncPages(await page.context().newPage());

  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('stage-lyrics')).toContainText('Second');
});

test('a second tab cannot sync until the first tab’s sync is cancelled', async ({ page }) => {
  await seedSong(page);
  await page.route('**/save_records', () => undefined);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/sync');
  await page.goto('/sync');
  await getButton(page, 'Sync now').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading changes' })).toBeVisible();

  await getButton(otherTab, 'Sync now').click();
  await expect(otherTab.getByText('already syncing')).toBeVisible();

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('What had finished is kept')).toBeVisible();
  await pressSyncNow(otherTab);
  await expect(otherTab.getByTestId('sync-result')).toHaveCount(2);
});
