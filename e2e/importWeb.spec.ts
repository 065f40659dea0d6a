import { createSongPage, LYRICS_HTML, VERSES } from '@/dev/fixtures/webPages';
import { respondWith, respondWithStatus, startMockLyricsSite } from '@/dev/testing/mockLyricsSite';

import { expect, seedLibrary, test } from './support';
import { lyricsText, saveLyrics } from './support/lyricsEditor';
import { button } from './support/stage';

const EXISTING_LINE = 'Lamps along the pier';
const SCRIPT_LINE = '<script>top.scriptRan = true</script>';
const LYRIC_LINES = VERSES.flat();
let site;

// The mock site has a fixed port, so these tests share one worker.
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  const escapedScript = SCRIPT_LINE.replaceAll('<', '&lt;');
  site = await startMockLyricsSite({
    '/song': respondWith(createSongPage()),
    '/script': respondWith(createSongPage(`<p>${escapedScript}<br>${LYRICS_HTML}</p>`)),
    '/instrumental': respondWith(createSongPage('<p>This song is an instrumental.</p>')),
    '/forbidden': respondWithStatus(403),
    '/broken': respondWithStatus(500),
    '/dropped': (response) => response.destroy(),
  });
});
test.afterAll(() => site.close());

const getEditorLines = (page) => lyricsText(page).locator('p');
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function openImportSheet(page, pages = [EXISTING_LINE]) {
  const ids = await seedLibrary(page, { songs: [{ title: 'Low Tide', pages }] });
  await page.goto(`/lyrics/${ids.lyrics['Low Tide']}`);
  await button(page, 'Import from web').click();
  return { songId: ids.songs['Low Tide'], lyricsId: ids.lyrics['Low Tide'] };
}

/** Enters the address without a scheme. */
async function submitAddress(page, path) {
  await page.getByLabel('Web address').fill(`${site.host}${path}`);
  await page.keyboard.press('Enter');
}

test('imported lyrics are saved in pages, with their source', async ({ page }) => {
  const { lyricsId } = await openImportSheet(page, ['']);
  await submitAddress(page, '/song');
  await button(page, 'Insert 12 lines as 3 pages').click();
  await expect(getEditorLines(page)).toHaveText(LYRIC_LINES);
  await saveLyrics(page);

  await page.goto(`/lyrics/${lyricsId}`);
  await expect(getEditorLines(page)).toHaveText(LYRIC_LINES);
  await expect(lyricsText(page).getByRole('separator')).toHaveCount(2);
  await expect(page.getByText(`From ${site.host}/song`)).toBeVisible();
});

test('one Undo removes an import and its source', async ({ page }) => {
  await openImportSheet(page);
  await submitAddress(page, '/song');
  await button(page, 'Insert 12 lines as 3 pages').click();
  await expect(getEditorLines(page)).toHaveText([EXISTING_LINE, ...LYRIC_LINES]);

  await button(page, 'Undo').click();
  await expect(getEditorLines(page)).toHaveText([EXISTING_LINE]);
  await expect(page.getByText(`From ${site.host}`)).toBeHidden();
});

test('the whole page can be trimmed by keyboard', async ({ page }) => {
  await openImportSheet(page, ['']);
  await submitAddress(page, '/song');
  await expect(button(page, 'Insert 12 lines as 3 pages')).toBeFocused();
  await page.getByRole('switch', { name: 'Split at verses' }).press('Space');
  await page.getByRole('tab', { name: 'Whole page' }).press('Enter');
  await getCheckbox(page, 'Rowing Home lyrics').press('Space');
  await getCheckbox(page, LYRIC_LINES[1]).press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(button(page, 'End here')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Insert 3 lines as 1 page').press('Enter');

  await expect(getEditorLines(page)).toHaveText([
    'Rowing Home lyrics',
    '',
    ...LYRIC_LINES.slice(0, 2),
  ]);
});

test('an imported <script> stays text in the editor and on stage', async ({ page }) => {
  const { songId } = await openImportSheet(page, ['']);
  await submitAddress(page, '/script');
  await button(page, 'Insert 13 lines as 3 pages').click();
  await expect(getEditorLines(page).first()).toHaveText(SCRIPT_LINE);
  expect(await page.evaluate(() => window.scriptRan)).toBeUndefined();
  await saveLyrics(page);

  await page.goto(`/perform?song=${songId}`);
  await expect(page.getByTestId('stage-lyrics')).toContainText('<script>');
});

test('acceptance 12: web import failure', async ({ page, context }) => {
  await openImportSheet(page);
  const failures = [
    { path: '/dropped', message: 'That site cannot be reached' },
    { path: '/missing', message: 'no page at this address' },
    { path: '/broken', message: 'answered with an error' },
    { path: '/forbidden', message: 'does not let other apps read' },
    { path: '/instrumental', message: 'No lyrics were found' },
    { path: '/song', message: 'Importing needs a connection', isOffline: true },
  ];
  for (const { path, message, isOffline = false } of failures) {
    await context.setOffline(isOffline);
    await submitAddress(page, path);
    await expect(page.getByRole('alert').filter({ hasText: message })).toContainText('paste');
  }

  await button(page, 'Close').click();
  await expect(getEditorLines(page)).toHaveText([EXISTING_LINE]);
});
