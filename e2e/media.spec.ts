import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { limits } from '@shared/limits';

import { expect, seedLibrary, trackPath } from './support';
import { test } from './support/account';
import { dragFiles } from './support/dropFiles';
import { uploadTracks } from './support/media';
import { audioOf, button, expectPlace, press, watchAudio } from './support/stage';
import { expectCounts, syncPages } from './support/sync';

const OBJECT_URL = '**/storage/v1/object/audio/**';
const song = { title: 'Night Ferry', pages: ['One', 'Two', 'Three'], track: 'tone-8s.mp3' };

async function openMedia(page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Manage Account Media' }).click();
  await expect(page.getByTestId('media-usage')).toBeVisible();
}

async function deleteSongTrack(page) {
  await openMedia(page);
  await button(page, 'Delete tone-8s.mp3').click();
  await expect(page.getByRole('alertdialog')).toContainText('It is the track of “Night Ferry”.');
  await button(page, 'Delete track').click();
  await expect(page.getByTestId('media-usage')).toContainText('0 tracks');
}

async function expectTrackPlays(page, songId) {
  await watchAudio(page);
  await page.goto(`/perform?song=${songId}`);
  await page.getByTestId('stage-title').click();
  await expect.poll(() => audioOf(page)).toMatchObject([{ paused: false }]);
}

test('several files upload one by one, and invalid ones are never sent', async ({ page }) => {
  const oversizedPath = test.info().outputPath('Whole gig.mp3');
  writeFileSync(oversizedPath, 'ID3');
  truncateSync(oversizedPath, limits.trackBytes + 1);
  const textPath = test.info().outputPath('Notes.mp3');
  writeFileSync(textPath, 'Capo 2');
  let uploadCount = 0;
  await page.route(OBJECT_URL, (route) => (++uploadCount > 2 ? route.abort() : route.continue()));

  await openMedia(page);
  await expect(page.getByText('No tracks in the account yet')).toBeVisible();
  await uploadTracks(page, [
    trackPath('tone-8s.mp3'),
    textPath,
    trackPath('tone-3s.m4a'),
    oversizedPath,
  ]);

  await expect(page.getByTestId('upload-result')).toHaveText([
    /tone-8s.mp3Uploaded/,
    /Notes.mp3This file does not hold mp3 or m4a audio/,
    /tone-3s.m4aUploaded/,
    /Whole gig.mp3This file is over the 50 MB limit/,
  ]);
  expect(uploadCount).toBe(2);
  await page.reload();
  await expect(page.getByTestId('media-row')).toHaveText([
    /tone-3s.m4a\d+ KB · 0:03/,
    /tone-8s.mp3/,
  ]);
  await expect(page.getByTestId('media-usage')).toContainText(/2 tracks\d+ KB of 2 GB/);
});

test('an upload that makes no progress for a minute fails', async ({ page }) => {
  // A timeout derived from the size of this file would be several minutes.
  const largePath = test.info().outputPath('Long jam.mp3');
  writeFileSync(largePath, Buffer.alloc(4_000_000, readFileSync(trackPath('tone-25s.mp3'))));
  await page.clock.install();
  await page.route(OBJECT_URL, () => undefined);
  await openMedia(page);

  await Promise.all([page.waitForRequest(OBJECT_URL), uploadTracks(page, [largePath])]);
  await page.clock.fastForward(61_000);

  await expect(page.getByTestId('upload-result')).toContainText('The transfer was interrupted');
});

test('a dropped track can be attached to a song on another device', async ({
  page,
  secondDevice,
}) => {
  const name = 'Café <b> #1? & 100%.mp3';
  await openMedia(page);
  const buffer = readFileSync(trackPath('tone-8s.mp3'));
  const dropFiles = await dragFiles(page.getByTestId('media-list'), [{ name, buffer }]);
  await dropFiles();
  await expect(page.getByTestId('media-row')).toContainText(name);

  await syncPages(secondDevice);
  const { songs } = await seedLibrary(secondDevice, { songs: [{ ...song, track: undefined }] });
  await secondDevice.goto(`/song/${songs[song.title]}`);
  await button(secondDevice, 'Choose uploaded').click();
  await secondDevice.getByRole('dialog').getByText(name).click();
  await button(secondDevice, 'Save').click();
  await expect(button(secondDevice, 'Save')).toBeHidden();
  await expectTrackPlays(secondDevice, songs[song.title]);
});

test('acceptance 11: missing track, removed from the account', async ({ page, secondDevice }) => {
  const { songs } = await seedLibrary(page, { songs: [song] });
  await syncPages(page);
  await deleteSongTrack(page);

  await secondDevice.goto('/sync');
  await button(secondDevice, 'Sync now').click();
  await expect(secondDevice.getByText('no longer in the band’s account')).toBeVisible();
  await expectCounts(secondDevice, { download: 0 });

  await secondDevice.goto(`/perform?song=${songs[song.title]}`);
  await expectPlace(secondDevice, song.title, '1/3');
  await press(secondDevice, 'Enter', 'PageDown');
  await expect(secondDevice.getByText('Track missing – lyrics only')).toBeVisible();
  await expectPlace(secondDevice, song.title, '2/3');
});

test('a device keeps playing a deleted track, and uploads it only on request', async ({ page }) => {
  const { songs } = await seedLibrary(page, { songs: [song] });
  await syncPages(page);
  await deleteSongTrack(page);
  await syncPages(page);
  await expectTrackPlays(page, songs[song.title]);
  await page.getByTestId('stage-title').click();

  await openMedia(page);
  await expect(page.getByTestId('media-usage')).toContainText('0 tracks');
  await page.getByRole('tab', { name: 'Only here (1)' }).click();
  await button(page, 'Upload tone-8s.mp3').click();
  await expect(page.getByTestId('media-usage')).toContainText('1 track');
});

test('a download that a reload interrupts completes at the next sync', async ({
  page,
  secondDevice,
}) => {
  const { songs } = await seedLibrary(page, { songs: [song] });
  await syncPages(page);

  await secondDevice.route(OBJECT_URL, () => undefined, { times: 1 });
  await secondDevice.goto('/sync');
  const downloadRequest = secondDevice.waitForRequest(OBJECT_URL);
  await button(secondDevice, 'Sync now').click();
  await downloadRequest;
  await syncPages(secondDevice);
  await expectTrackPlays(secondDevice, songs[song.title]);
});

test('offline, an upload is saved for the next sync', async ({ page }) => {
  await page.route(/\/(rest|storage)\/v1\//, (route) => route.abort());
  await page.goto('/media');
  await expect(page.getByText('Offline – changes saved locally')).toBeVisible();
  await uploadTracks(page, trackPath('tone-3s.mp3'));
  await expect(page.getByTestId('upload-result')).toContainText('Saved here for the next sync');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByTestId('media-usage')).toContainText('0 tracks');
  await syncPages(page);
  await openMedia(page);
  await expect(page.getByTestId('media-usage')).toContainText('1 track');
});

test('a running upload shows its progress, guards leaving and can be cancelled', async ({
  page,
}) => {
  await openMedia(page);
  await page.route(OBJECT_URL, () => undefined);
  await uploadTracks(page, [trackPath('tone-3s.mp3'), trackPath('tone-8s.mp3')]);
  await expect(page.getByRole('status').filter({ hasText: 'Uploading' })).toHaveText(
    'Uploading tone-3s.mp31 of 2',
  );

  await button(page, 'Back').click();
  await button(page, 'Keep uploading').click();
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('upload-result')).toHaveText([/Cancelled/, /Cancelled/]);
});
