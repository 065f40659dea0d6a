import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

/** Clicks `button` and gives the file picker `zipBytes`. */
export async function choosePackage(button: Locator, zipBytes: Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({
    name: 'package.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zipBytes),
  });
}

/** Starts an import from File Manager, and returns its dialog. */
export async function startImport(page: Page, zipBytes: Uint8Array): Promise<Locator> {
  await choosePackage(page.getByRole('button', { name: 'Import package (.zip)' }), zipBytes);
  return page.getByRole('dialog', { name: 'Import package' });
}

/** Imports a valid package from File Manager, and closes the result. */
export async function importZip(page: Page, zipBytes: Uint8Array): Promise<void> {
  const dialog = await startImport(page, zipBytes);
  await expect(dialog).toContainText('Package imported');
  await dialog.getByRole('button', { name: 'Done' }).click();
}

/** Clicks `button` and returns the file that the browser downloads. */
export async function captureDownload(
  button: Locator,
): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
