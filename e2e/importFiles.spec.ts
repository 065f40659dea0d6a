import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { getSongFilePath, songFileNames } from '@/dev/fixtures/songFiles';

import { expect, seedLibrary, test, trackPath } from './support';
import { chooseImportFiles } from './support/importFiles';
import { lyricsText } from './support/lyricsEditor';
import { button } from './support/stage';

const createFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const createTrackFile = (name, fixture = 'tone-8s.mp3') =>
  createFile(name, readFileSync(trackPath(fixture)));
const getRow = (page, hasText) => page.getByTestId('import-row').filter({ hasText });

async function performSong(page, title) {
  await button(page, 'Show songs').click();
  await page.getByTestId('song-list').getByText(title).click();
}

test('an LRC file with its track turns its own pages', async ({ page }) => {
  await page.goto('/files');
  await button(page, 'Import files').click();
  await chooseImportFiles(page, [
    createFile(songFileNames.lrc, readFileSync(getSongFilePath('lrc'))),
    createTrackFile('07 - The Gulls - Night Ferry.mp3'),
  ]);
  await expect(page.getByTestId('import-row')).toContainText(
    'The Gulls · 4 pages · Track 0:08 · Auto-turn',
  );
  await button(page, 'Import').click();
  await performSong(page, 'Night Ferry');

  await expect(page.getByTestId('page-indicator')).toHaveText('1/4');
  await page.getByTestId('stage-title').click();
  await expect(page.getByTestId('stage-lyrics')).toContainText('Carry me over');
  await expect(page.getByTestId('page-indicator')).toHaveText('3/4');
});

test('a dropped folder is imported once, however often it is dropped', async ({ page }) => {
  // Only the browser itself can create a drag that holds a directory.
  const session = await page.context().newCDPSession(page);
  async function dropFolder() {
    const data = { items: [], files: [dirname(getSongFilePath('lrc'))], dragOperationsMask: 1 };
    const { x, y } = await page.getByRole('heading', { name: 'Import files' }).boundingBox();
    for (const type of ['dragEnter', 'dragOver', 'drop']) {
      await session.send('Input.dispatchDragEvent', { type, x, y, data });
    }
  }

  await page.goto('/import');
  await dropFolder();
  await expect(page.getByTestId('import-row')).toContainText([
    'Déjà VuEbb/Flow',
    'Harbour LightsThe Gulls',
    'Last Orders',
    'Night Ferry',
    'Red Kite',
    'Slow Signal',
    'Tin Roof Rain',
  ]);
  await button(page, 'Import').click();
  await expect(page.getByText('7 songs imported')).toBeVisible();

  await dropFolder();
  await expect(getRow(page, 'Already in your library')).toHaveCount(7);
  await expect(page.getByText('Nothing to import')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

test('titles and pairings are corrected in the preview, and a bad file stops nothing', async ({
  page,
}) => {
  await seedLibrary(page, { songs: [{ title: 'Red Kite', pages: ['One'] }] });
  await page.goto('/import');
  await chooseImportFiles(page, [
    createFile('draft.txt', 'Row me home'),
    createFile('broken.mp3', 'Not audio'),
    createTrackFile('mix one.mp3'),
    createTrackFile('mix two.mp3', 'tone-3s.mp3'),
  ]);
  await expect(getRow(page, 'broken.mp3')).toContainText('does not hold mp3 or m4a audio');

  const dialog = page.getByRole('dialog');
  await getRow(page, 'draft').click();
  await dialog.getByRole('textbox', { name: 'Title' }).fill('Low Tide');
  await dialog.getByText('Change the track').click();
  await dialog.getByText('mix one.mp3').click();
  await button(page, 'Done').click();
  await getRow(page, 'mix two').click();
  await dialog.getByText('Choose the song').click();
  await dialog.getByText('Red Kite').click();
  await button(page, 'Done').click();
  await button(page, 'Import').click();

  await expect(page.getByTestId('import-outcome')).toContainText([
    'broken.mp3',
    'Low Tide1 page · Track 0:08',
    'New track for your song “Red Kite”',
  ]);
});

test('a track file left by an interrupted import is removed', async ({ page }) => {
  await seedLibrary(page, { songs: [{ title: 'Red Kite', track: 'tone-3s.mp3' }] });
  await page.goto('/import');
  await page.addScriptTag({ path: require.resolve('idb-keyval/dist/umd.js') });
  const store = await page.evaluateHandle(async () => {
    const { name } = (await indexedDB.databases()).find((database) =>
      database.name.startsWith('footlines-tracks-'),
    );
    return idbKeyval.createStore(name, 'tracks');
  });
  const listHashes = () => store.evaluate((tracks) => idbKeyval.keys(tracks));
  const expectedHashes = await listHashes();
  expect(expectedHashes).toHaveLength(1);
  await store.evaluate((tracks) => idbKeyval.set('orphan', new Blob(['ID3']), tracks));

  await button(page, 'Back').click();
  await expect.poll(listHashes, { timeout: 15_000 }).toEqual(expectedHashes);
});

test('a script tag stays text on stage and in the editor', async ({ page }) => {
  const markup = '</script><script>document.body.remove()</script>';
  await page.goto('/import');
  await chooseImportFiles(page, [createFile('Low Tide.txt', markup)]);
  await button(page, 'Import').click();
  await performSong(page, 'Low Tide');
  await expect(page.getByTestId('stage-lyrics')).toContainText(markup);

  await page.goto('/files?tab=lyrics');
  await page.getByTestId('file-row').getByText('Low Tide', { exact: true }).click();
  await page.getByRole('dialog').getByText('Edit', { exact: true }).click();
  await expect(lyricsText(page)).toContainText(markup);
});
