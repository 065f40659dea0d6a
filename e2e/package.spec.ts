import {
  fixtureIds as ids,
  fixtureTrack,
  handWrittenPackage,
  mapPaths,
} from '@/dev/testing/packageFixtures';
import { unzipFiles, zipFiles } from '@/dev/testing/zipFiles';

import { expect, test } from './support';
import { captureDownload, choosePackage, importZip, startImport } from './support/package';

test('acceptance 9: zip import of a valid package with two songs', async ({ page }) => {
  await page.goto('/files');
  const dialog = await startImport(page, await zipFiles(handWrittenPackage));
  await expect(dialog.getByRole('tab')).toHaveText(['Added 7', 'Updated 0', 'Skipped 0']);

  await page.goto('/songs');
  await page.getByTestId('song-list').getByText('Red Kite').click();
  await expect(page.getByTestId('stage-lyrics')).toContainText('café');

  await page.goto('/songs');
  await page.getByTestId('song-list').getByText('Night Ferry').click();
  await expect(page.getByTestId('stage-lyrics')).toContainText('Lamps');
  await page.getByTestId('stage-title').click();
  await expect(page.getByTestId('page-indicator')).toHaveText('2/2');
});

test('acceptance 9: zip import rejects a package without songs/', async ({ page }) => {
  const files = mapPaths(handWrittenPackage, (path) =>
    path.startsWith('songs/') ? undefined : path,
  );
  await page.goto('/files?tab=lyrics');

  const dialog = await startImport(page, await zipFiles(files));

  await expect(dialog.getByRole('alert')).toContainText('no songs/ folder');
  await dialog.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('No lyrics yet')).toBeVisible();
});

test('an import from the “+” sheet names the invalid field, and can be retried', async ({
  page,
}) => {
  const invalidSong = { ...handWrittenPackage['songs/kite.json'], title: 7 };
  await page.getByRole('button', { name: 'New', exact: true }).click();
  await choosePackage(
    page.getByRole('button', { name: 'Import package' }),
    await zipFiles({ ...handWrittenPackage, 'songs/kite.json': invalidSong }),
  );
  await expect(page.getByRole('alert')).toContainText('songs/kite.json, field “title”');

  await choosePackage(
    page.getByRole('button', { name: 'Choose another file' }),
    await zipFiles(handWrittenPackage),
  );
  await expect(page.getByRole('tab', { name: 'Added 7' })).toBeVisible();
});

test('a setlist exports offline, with its track', async ({ page, context }) => {
  await page.goto('/files?tab=setlist');
  await importZip(page, await zipFiles(handWrittenPackage));
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Actions for Friday' }).click();
  const { fileName, bytes } = await captureDownload(
    page.getByRole('dialog').getByRole('button', { name: 'Export' }),
  );

  const files = await unzipFiles(bytes);
  expect(fileName).toMatch(/^Footlines-Friday-[\d-]{10}\.zip$/);
  expect(Object.keys(files)).toHaveLength(8);
  expect(files[`audio/${ids.ferryAudio}.mp3`]).toEqual(fixtureTrack);
});
