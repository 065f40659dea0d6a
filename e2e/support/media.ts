import type { FileChooser, Page } from '@playwright/test';

/** Picks `files` on the open Manage Account Media screen. */
export async function uploadTracks(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload tracks' }).click();
  await (await chooser).setFiles(files);
}
