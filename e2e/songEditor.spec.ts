import { readFileSync } from 'node:fs';

import { LOSSLESS_TRACK_PATH } from '@/dev/fixtures/tracks';

import { expect, fillDisk, seedLibrary, test, trackPath } from './support';
import { dragFiles } from './support/dropFiles';
import { typePages } from './support/lyricsEditor';
import { attachTrack } from './support/songEditor';
import { button } from './support/stage';

const field = (page, name) => page.getByRole('textbox', { name });
const level = (page) => page.getByRole('group', { name: 'Track level' });
const fileOf = (name, buffer) => ({ name, buffer, mimeType: 'audio/mpeg' });
const mp3 = readFileSync(trackPath('tone-25s.mp3'));

async function openSong(page, song, ...others) {
  const { songs } = await seedLibrary(page, { songs: [{ title: 'Low Tide', ...song }, ...others] });
  await page.goto(`/song/${songs['Low Tide']}`);
}

async function reopen(page) {
  await expect(page).not.toHaveURL(/song\//);
  await page.goto('/songs');
  await button(page, 'Edit Low Tide').click();
}

async function saveAndReopen(page) {
  await button(page, 'Save').click();
  await reopen(page);
}

/** Starts the preview, and returns the audio element that sounds. */
async function playPreview(page) {
  const played = await page.evaluateHandle(() => {
    const elements = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      elements.push(this);
      return play.call(this);
    };
    return elements;
  });
  await button(page, 'Play preview').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  return played.getProperty('0');
}

test('a new song gets its track, lyrics and cues in one flow', async ({ page }) => {
  await page.goto('/song/new');
  await expect(button(page, 'Record cues')).toBeDisabled();
  await button(page, 'Write lyrics').click();
  await expect(page.getByText('Enter a title.')).toBeInViewport();

  await attachTrack(page, fileOf('Low_Tide.mp3', mp3));
  await expect(field(page, 'Title')).toHaveValue('Low Tide');
  await expect(page.getByText('Enter a title.')).toBeHidden();
  await field(page, 'Note').fill('In G, capo 2');
  await button(page, 'Quieter').click();
  const audio = await playPreview(page);
  expect(await audio.evaluate(({ volume }) => volume)).toBe(0.95);
  await button(page, 'Quieter').click();
  await expect.poll(() => audio.evaluate(({ volume }) => volume)).toBe(0.9);

  await button(page, 'Write lyrics').click();
  await typePages(page, ['Lamps along the pier', 'Row me home']);
  expect(await audio.evaluate(({ paused }) => paused)).toBe(true);
  await button(page, 'Save').click();
  await button(page, 'Record cues').click();
  await button(page, 'Add cue').click();
  await page.keyboard.type('12');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit cues')).toBeVisible();
  await field(page, 'Artist').fill('The Night Ferries');

  await saveAndReopen(page);
  await expect(field(page, 'Artist')).toHaveValue('The Night Ferries');
  await expect(field(page, 'Note')).toHaveValue('In G, capo 2');
  await expect(level(page)).toContainText('90%');
  await expect(page.getByText('2 pages · Lamps along the pier')).toBeVisible();
  await expect(page.getByText('00:12.0')).toBeVisible();
  expect(await (await playPreview(page)).evaluate(({ volume }) => volume)).toBe(0.9);
});

test('a bad file is refused with its reason, and the song keeps its track', async ({ page }) => {
  await openSong(page, { track: 'tone-25s.m4a' });
  for (const [file, reason] of [
    [LOSSLESS_TRACK_PATH, '“lossless.m4a” is Apple Lossless'],
    [fileOf('silence.mp3', Buffer.alloc(0)), 'is empty'],
    [fileOf('mix.wav', mp3), 'is not an mp3 or m4a file'],
    [fileOf('<b>page.mp3', Buffer.from('<html>')), '“<b>page.mp3” does not hold mp3'],
    [fileOf('cut.mp3', mp3.subarray(0, 30)), 'may be damaged'],
  ]) {
    await attachTrack(page, file);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  await expect(page.getByText('tone-25s.m4a')).toBeVisible();
  await playPreview(page);
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/song\//);
});

test('a full disk is reported, and the song saves whole once there is room', async ({ page }) => {
  await page.goto('/song/new');
  await field(page, 'Title').fill('Low Tide');
  await attachTrack(page, trackPath('tone-25s.m4a'));
  await expect(button(page, 'Play preview')).toBeEnabled();
  const freeSpace = await fillDisk(page);
  for (const way of ['Write lyrics', 'Save']) {
    await button(page, way).click();
    await expect(page.getByRole('alert')).toContainText('storage is full');
  }
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await freeSpace();
  await saveAndReopen(page);
  await playPreview(page);
});

test('Save waits for a file that is being checked, and stops if it is refused', async ({
  page,
}) => {
  await openSong(page);
  const reads = await page.evaluateHandle(() => {
    const waiting = [];
    File.prototype.arrayBuffer = async function () {
      await new Promise((resume) => waiting.push(resume));
      return Blob.prototype.arrayBuffer.call(this);
    };
    return waiting;
  });
  async function saveWhileReading(file) {
    await attachTrack(page, file);
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeDisabled();
    await reads.evaluate((waiting) => waiting.pop()());
  }

  await saveWhileReading(LOSSLESS_TRACK_PATH);
  await expect(page.getByRole('alert')).toContainText('Apple Lossless');
  await saveWhileReading(trackPath('tone-25s.mp3'));
  await reopen(page);
  await playPreview(page);
});

test('a missing track plays again once its file is chosen', async ({ page }) => {
  await openSong(page, { track: 'tone-25s.mp3', trackMissing: true });
  await expect(page.getByText('Track missing')).toBeVisible();
  await attachTrack(page, trackPath('tone-25s.mp3'));
  await expect(button(page, 'Play preview')).toBeEnabled();
  await saveAndReopen(page);
  await playPreview(page);
});

test('parts are unlinked, swapped and linked again', async ({ page }) => {
  const song = { track: 'tone-8s.mp3', pages: ['One', 'Two', 'Three'], cuesMs: [2000, 4000] };
  await openSong(page, song, { title: 'Red Kite', pages: ['Over the ridge', 'And away'] });
  await button(page, 'Unlink lyrics').click();
  await button(page, 'Choose existing').click();
  await page.getByRole('button', { name: /Red Kite/ }).click();
  await expect(page.getByText('more cues than page turns')).toBeVisible();
  await button(page, 'Unlink auto-turn').click();
  await button(page, 'Remove track').click();

  await saveAndReopen(page);
  await expect(page.getByText('2 pages · Over the ridge')).toBeVisible();
  await expect(page.getByText('No track yet')).toBeVisible();
  await page.getByRole('button', { name: /Link earlier cues/ }).click();
  await expect(page.getByText('00:02.0 · 00:04.0')).toBeVisible();
});

test('a dropped track is attached and shows its name, size and length', async ({ page }) => {
  await openSong(page);
  const drop = await dragFiles(field(page, 'Title'), [fileOf('50% #1 夜の船.MP3', mp3)]);
  await expect(page.getByText('Drop the backing track')).toBeVisible();
  await drop();
  await expect(button(page, 'Play preview')).toBeEnabled();

  await saveAndReopen(page);
  await expect(page.getByText('50% #1 夜の船.MP3')).toBeVisible();
  await expect(page.getByText(/^\d+ KB · 0:25$/)).toBeVisible();
});

test('a drop of several files is rejected', async ({ page }) => {
  await page.goto('/song/new');
  const drop = await dragFiles(field(page, 'Title'), [fileOf('a.mp3', mp3), fileOf('b.mp3', mp3)]);
  await drop();
  await expect(page.getByRole('alert')).toContainText('A song has one track');
});

test('a duplicate title is offered with the artist', async ({ page }) => {
  await seedLibrary(page, { songs: [{ title: 'Crazy' }] });
  await page.goto('/song/new');
  await field(page, 'Title').fill('Crazy');
  await field(page, 'Artist').fill('The Night Ferries');
  await button(page, 'Save').click();
  await expect(page.getByText('You already have a song called “Crazy”.')).toBeVisible();
  await button(page, 'Use “Crazy (The Night Ferries)”').click();
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/song\//);
});

test('two tabs that edit one song both keep their work', async ({ page, context }) => {
  await openSong(page);
  await field(page, 'Note').fill('Capo 2');

  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await field(otherTab, 'Artist').fill('The Night Ferries');
  await field(otherTab, 'Note').fill('In G');
  await button(otherTab, 'Save').click();

  await expect(field(page, 'Artist')).toHaveValue('The Night Ferries');
  await button(page, 'Save').click();
  await expect(page.getByText('kept as “Low Tide (conflict)”')).toBeVisible();
  await reopen(page);
  await expect(field(page, 'Note')).toHaveValue('Capo 2');
});
