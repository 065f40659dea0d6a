import type { FileChooser, Page } from '@playwright/test';

/** Picks a file in the Song editor, as a first track or in place of one. */
export async function attachTrack(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Attach audio file|Replace track)$/ }).click();
  await (await chooser).setFiles(file);
}
