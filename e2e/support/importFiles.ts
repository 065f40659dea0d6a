import type { FileChooser, Page } from '@playwright/test';

/** Picks `files` on the "Import files" screen, at any of its steps. */
export async function chooseImportFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose files|Add files|Import more)/ }).click();
  await (await chooser).setFiles(files);
}
