import { fixtureIds as ids, fixtureTrack, handWrittenPackage } from '@/dev/testing/packageFixtures';
import { unzipFiles, zipFiles } from '@/dev/testing/zipFiles';

import { expect } from './support';
import { getButton, test } from './support/account';
import { captureDownload, importZip } from './support/package';
import { expectCounts, syncPages } from './support/sync';

async function uploadSampleLibrary(page) {
  await page.goto('/files');
  await importZip(page, await zipFiles(handWrittenPackage));
  await syncPages(page);
}

async function startExtraction(page) {
  await getButton(page, 'Download package (.zip)').click();
  await getButton(page, 'Extract into the app').click();
}

test('a package extracted on a second device leaves nothing to sync', async ({
  page,
  secondDevice,
}) => {
  await uploadSampleLibrary(page);
  await secondDevice.goto('/sync');
  await expectCounts(secondDevice, { download: 7 });

  await startExtraction(secondDevice);

  await expect(secondDevice.getByRole('tab', { name: 'Added 7' })).toBeVisible();
  await getButton(secondDevice, 'Done').click();
  await expectCounts(secondDevice, { download: 0, upload: 0, conflict: 0 });
});

test('the account’s package can be saved as a zip', async ({ page }) => {
  await uploadSampleLibrary(page);
  await getButton(page, 'Download package (.zip)').click();

  const { bytes } = await captureDownload(getButton(page, 'Save the zip'));

  expect((await unzipFiles(bytes))[`audio/${ids.ferryAudio}.mp3`]).toEqual(fixtureTrack);
});

test('a stalled download can be cancelled and tried again', async ({ page }) => {
  await page.route('**/build-package', () => undefined, { times: 1 });
  await page.goto('/sync');
  await Promise.all([page.waitForRequest('**/build-package'), startExtraction(page)]);
  const dialog = page.getByRole('dialog');

  await getButton(dialog, 'Cancel').click();
  await expect(dialog).toContainText('Cancelled');

  await getButton(dialog, 'Try again').click();
  await expect(dialog).toContainText('The package is empty');
});

test('a download with no connection says that the server cannot be reached', async ({ page }) => {
  await page.route('**/build-package', (route) => route.abort());
  await page.goto('/sync');
  await startExtraction(page);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('cannot be reached');
});
