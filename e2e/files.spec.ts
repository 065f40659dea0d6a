import { expect, fillDisk, seedLibrary, test } from './support';
import { button } from './support/stage';

const DAY_MS = 86_400_000;

const library = {
  songs: [
    { title: 'Anchor', pages: ['Rope on the quay', 'Two'], track: 'tone-8s.mp3', cuesMs: [500] },
    { title: 'Beacon', artist: 'The Tides', pages: ['Light on the hill'] },
    { title: 'Compass' },
  ],
  setlists: [
    { name: 'Friday', songs: ['Anchor', 'Beacon'] },
    { name: 'Saturday', songs: ['Compass', 'Anchor'] },
  ],
};

const getRows = (page) => page.getByTestId('file-row');
const getRow = (page, name) => getRows(page).filter({ has: page.getByText(name, { exact: true }) });
const selectTab = (page, name) => page.getByRole('tab', { name }).click();

async function openFileManager(page) {
  const ids = await seedLibrary(page, library);
  await page.getByRole('button', { name: /^File Manager/ }).click();
  return ids;
}

async function chooseAction(page, itemName, actionLabel) {
  await button(page, `Actions for ${itemName}`).click();
  await button(page.getByRole('dialog'), actionLabel).click();
}

async function deleteItem(page, itemName) {
  await chooseAction(page, itemName, 'Delete');
  await button(page.getByRole('alertdialog'), 'Delete').click();
}

function countStoredTracks(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const databases = await indexedDB.databases();
    const { name } = databases.find((database) => database.name.startsWith('footlines-tracks-'));
    const database = await getResult(indexedDB.open(name));
    return getResult(database.transaction('tracks').objectStore('tracks').count());
  });
}

test('acceptance 8: deleting a song updates setlists', async ({ page }) => {
  const ids = await openFileManager(page);
  await chooseAction(page, 'Anchor', 'Delete');
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('It will be removed from “Friday” and “Saturday”.');
  await button(dialog, 'Delete').click();
  await expect(getRows(page)).toHaveCount(2);

  await page.goto(`/setlist/${ids.setlists.Friday}`);
  await expect(page.getByTestId('setlist-song')).toHaveText([/Beacon/]);
  await page.goto(`/setlist/${ids.setlists.Saturday}`);
  await expect(page.getByTestId('setlist-song')).toHaveText([/Compass/]);
});

test('a restored song plays with its cues from its old setlist position', async ({ page }) => {
  const ids = await openFileManager(page);
  await deleteItem(page, 'Anchor');
  await button(page, 'Recently deleted').click();
  await expect(page.getByTestId('deleted-row')).toHaveText([/AnchorSong · 30 days left/]);
  await page.reload();
  await button(page, 'Restore Anchor').click();
  await expect(page.getByText('Nothing deleted lately')).toBeVisible();

  await page.goto(`/perform?setlist=${ids.setlists.Friday}`);
  await page.getByTestId('stage-title').filter({ hasText: 'Anchor' }).click();
  await expect(page.getByTestId('page-indicator')).toHaveText('2/2');
});

test('the track of a deleted song is freed after 30 days', async ({ page }) => {
  await openFileManager(page);
  await deleteItem(page, 'Anchor');
  await expect(getRows(page)).toHaveCount(2);
  expect(await countStoredTracks(page)).toBe(1);

  await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
  await page.reload();
  await expect.poll(() => countStoredTracks(page)).toBe(0);
});

test('a track removed in the Song editor can be restored to its song', async ({ page }) => {
  await openFileManager(page);
  await chooseAction(page, 'Anchor', 'Edit');
  await button(page, 'Remove track').click();
  await button(page, 'Save').click();
  await button(page, 'Recently deleted').click();
  await button(page, 'Restore tone-8s.mp3').click();
  await button(page, 'Back').click();
  await expect(getRow(page, 'Anchor')).toContainText('Track · Lyrics · Cues');
});

test('Undo links deleted lyrics to their song again', async ({ page }) => {
  await openFileManager(page);
  await selectTab(page, 'Lyrics');
  await deleteItem(page, 'Beacon');
  await selectTab(page, 'Songs');
  await expect(getRow(page, 'Beacon')).toContainText('No track or lyrics');
  await button(page, 'Undo').click();
  await expect(getRow(page, 'Beacon')).toContainText('The Tides · Lyrics');
});

test('opening Performance dismisses the Undo toast', async ({ page }) => {
  await openFileManager(page);
  await deleteItem(page, 'Beacon');
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Songs').click();
  await page.getByTestId('song-list').getByText('Anchor').click();
  await expect(page.getByTestId('stage-title')).toHaveText('Anchor');
  // Shorter than the toast's own timeout.
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 2000 });
});

test('deleting the last setlist disables the toolbar', async ({ page }) => {
  await seedLibrary(page, library);
  await page.getByRole('button', { name: /^Execute Setlist/ }).click();
  await page
    .getByRole('button', { name: /^Friday/ })
    .first()
    .click();
  await expect(page.getByTestId('stage-title')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('setlist-toolbar')).toContainText('Friday');

  await button(page, 'Files').click();
  await selectTab(page, 'Setlists');
  await deleteItem(page, 'Friday');
  await button(page, 'Home').click();
  await expect(page.getByTestId('setlist-toolbar')).toContainText('No recent setlist');
  await expect(page.getByTestId('setlist-toolbar')).toBeDisabled();
});

test('a failed delete shows the reason and keeps the song', async ({ page }) => {
  await openFileManager(page);
  await fillDisk(page);
  await deleteItem(page, 'Anchor');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await expect(getRow(page, 'Anchor')).toContainText('In “Friday” and 1 more');
});

test('rename rejects a duplicate and offers the name with the artist', async ({ page }) => {
  await openFileManager(page);
  await chooseAction(page, 'Beacon', 'Rename');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Title' }).fill(' anchor ');
  await button(page, 'Save').click();
  await expect(page.getByText('You already have a song called “anchor”.')).toBeVisible();

  await button(page, 'Use “anchor (The Tides)”').click();
  await button(page, 'Save').click();
  await expect(getRow(page, 'anchor (The Tides)')).toBeVisible();
});

test('closing the rename sheet returns focus to the row', async ({ page }) => {
  await openFileManager(page);
  await chooseAction(page, 'Beacon', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).press('Escape');
  await expect(button(page, 'Actions for Beacon')).toBeFocused();
});

test('focus follows a renamed row to its new position', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await openFileManager(page);
  await button(page, 'Rename Anchor').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Driftwood');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Rename Driftwood')).toBeFocused();
});

test('search shows the lyric line that matches', async ({ page }) => {
  await openFileManager(page);
  await page.getByRole('textbox', { name: 'Search' }).fill('the quay');
  await expect(getRows(page)).toHaveText([/^Anchor“Rope on the quay”/]);
});

test('each tab opens its own editor, and Back returns to that tab', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const ids = await openFileManager(page);
  const tabs = [
    ['Songs', 'song', 'Anchor', ids.songs.Anchor],
    ['Lyrics', 'lyrics', 'Anchor', ids.lyrics.Anchor],
    ['Setlists', 'setlist', 'Friday', ids.setlists.Friday],
    ['Auto-turn', 'auto-turn', 'Anchor', ids.autoTurns.Anchor],
  ];
  for (const [tabName, route, itemName, id] of tabs) {
    await selectTab(page, tabName);
    await button(page, `Edit ${itemName}`).click();
    await expect(page).toHaveURL(`/${route}/${id}`);
    await page.goBack();
    await button(page, `New ${route}`).click();
    await expect(page).toHaveURL(`/${route}/new`);
    await page.goBack();
  }
});
