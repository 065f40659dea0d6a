import { readFileSync } from 'node:fs';

import { expect, test, trackPath } from './support';
import { getButton } from './support/account';
import { waitUntilPrecached } from './support/host';
import { chooseImportFiles } from './support/importFiles';
import { submitLogin } from './support/signIn';
import { audioOf, button, expectPlace, press, watchAudio } from './support/stage';
import { pressSyncNow } from './support/sync';

// The keys that many two-switch pedals send as shipped.
const NEXT = 'ArrowDown';
const PREVIOUS = 'ArrowUp';

const setlistSongs = Array.from({ length: 20 }, (_, index) => ({
  title: `Reel ${index + 1}`,
  hasTrack: index % 4 === 0,
}));
const requestedSong = { title: 'Birthday Waltz', hasTrack: true };

function createSongFiles({ title, hasTrack }) {
  const lyrics = Buffer.from(`We sing ${title} again\n\nAnd that was ${title} for you`);
  // The suffix gives each track its own hash.
  const track = Buffer.concat([readFileSync(trackPath('tone-25s.mp3')), Buffer.from(title)]);
  return [
    { name: `${title}.txt`, mimeType: 'text/plain', buffer: lyrics },
    ...(hasTrack ? [{ name: `${title}.mp3`, mimeType: 'audio/mpeg', buffer: track }] : []),
  ];
}

async function holdKeyUntilVisible(page, key, locator) {
  await page.keyboard.down(key);
  await expect(locator).toBeVisible();
  await page.keyboard.up(key);
}

/** Starts the song's track if it has one, and turns to the last page. */
async function performSong(page, { title, hasTrack }) {
  await expectPlace(page, title, '1/2');
  if (hasTrack) {
    await press(page, NEXT);
    await page.waitForFunction(() =>
      window.tracks.some(({ paused, currentTime }) => !paused && currentTime > 0),
    );
  }
  await press(page, NEXT);
  await expect(page.getByTestId('stage-lyrics')).toContainText('And that was');
}

async function performSongs(page, songs) {
  for (const song of songs) {
    await performSong(page, song);
    await press(page, NEXT);
  }
}

test.use({ viewport: { width: 1440, height: 900 } });

test('a library imported on a desktop plays as a 20-song set on an offline phone', async ({
  page: desktop,
  browser,
  login,
}) => {
  test.slow();
  const phoneContext = await browser.newContext({
    viewport: { width: 390, height: 844 },
    serviceWorkers: 'allow',
  });
  let phone = await phoneContext.newPage();

  await test.step('import the library on the desktop', async () => {
    await getButton(desktop, 'File Manager').click();
    await button(desktop, 'Import files').click();
    await chooseImportFiles(desktop, [...setlistSongs, requestedSong].flatMap(createSongFiles));
    await button(desktop, 'Import').click();
    await expect(desktop.getByText('21 songs imported')).toBeVisible();
  });

  await test.step('build the setlist and sync', async () => {
    await button(desktop, 'Setlists').click();
    await button(desktop, 'New setlist').click();
    await desktop.getByRole('textbox', { name: 'Name' }).fill('The Old Mill');
    for (const { title } of setlistSongs) {
      await desktop.getByText(title, { exact: true }).filter({ visible: true }).click();
    }
    await expect(button(desktop, 'Reel 20 In set')).toBeVisible();
    await button(desktop, 'Save').click();
    await expect(desktop.getByTestId('setlist-list')).toContainText('20 songs');
    await button(desktop, 'Sync').click();
    await pressSyncNow(desktop);
  });

  await test.step('sign in and sync on the phone', async () => {
    await phone.goto('/');
    await submitLogin(phone, login);
    await getButton(phone, 'Get your band’s songs').click();
    await pressSyncNow(phone);
    await waitUntilPrecached(phone);
  });

  await test.step('restart offline and set up the pedal', async () => {
    await phoneContext.setOffline(true);
    await phone.close();
    phone = await phoneContext.newPage();
    await watchAudio(phone);
    await phone.goto('/');
    await getButton(phone, 'Using a pedal?').click();
    const wizard = phone.getByRole('dialog');
    await expect(wizard).toContainText('Press and hold');
    await holdKeyUntilVisible(phone, NEXT, wizard.getByText('previous page'));
    await press(phone, PREVIOUS, NEXT);
    await button(phone, 'Save').click();
    await button(phone, 'Back').click();
  });

  await test.step('play the first half', async () => {
    await getButton(phone, 'Execute Setlist').click();
    await expect(phone.getByTestId('setlist-list')).toContainText('Ready');
    await holdKeyUntilVisible(phone, NEXT, phone.getByText('Song 1 of 20'));
    await performSongs(phone, setlistSongs.slice(0, 10));
  });

  await test.step('play a request', async () => {
    await button(phone, 'Jump list').click();
    await phone.getByRole('textbox', { name: 'Search' }).fill('birthday');
    await phone.getByRole('dialog').getByText(requestedSong.title).click();
    await performSong(phone, requestedSong);
    await press(phone, PREVIOUS);
    await expectPlace(phone, requestedSong.title, '1/2');
    await press(phone, NEXT, NEXT);
    await expect(phone.getByText('Song 11 of 20')).toBeVisible();
  });

  await test.step('play the second half', async () => {
    await performSongs(phone, setlistSongs.slice(10));
    await expect(phone.getByRole('heading', { name: 'End of set' })).toBeVisible();
    expect((await audioOf(phone)).filter(({ paused }) => !paused)).toEqual([]);
  });
  await phoneContext.close();
});
