import type { Page } from '@playwright/test';

/** Makes every write to IndexedDB fail as a full disk does. Returns the way to free it again. */
export async function fillDisk(page: Page): Promise<() => Promise<void>> {
  const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = (): never => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  return () => put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
}
