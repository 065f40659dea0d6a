import { expect, type Page } from '@playwright/test';

export async function expectCounts(
  page: Page,
  { download = 0, upload = 0, conflict = 0 },
): Promise<void> {
  await expect(page.getByTestId('sync-download-count')).toHaveText(String(download));
  await expect(page.getByTestId('sync-upload-count')).toHaveText(String(upload));
  await expect(page.getByTestId('sync-conflict-count')).toHaveText(String(conflict));
}

/** Presses "Sync now" on the open Sync screen, and waits for the sync to complete. */
export async function pressSyncNow(page: Page): Promise<void> {
  const firstResponse = page.waitForResponse('**/read_changes');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await firstResponse;
  await expect(page.getByText('This device is up to date')).toBeVisible({ timeout: 60_000 });
}

/** Opens the Sync screen and syncs, on each page in turn. */
export async function syncPages(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await page.goto('/sync');
    await pressSyncNow(page);
  }
}
