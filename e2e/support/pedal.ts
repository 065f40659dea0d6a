import type { Page } from '@playwright/test';

/** Keeps a key down, repeating as a keyboard does, and leaves it down. */
export async function hold(page: Page, key: string, forMs = 1000): Promise<void> {
  for (let elapsed = 0; elapsed < forMs; elapsed += 50) {
    await page.keyboard.down(key);
    await page.waitForTimeout(50);
  }
}

/** Presses keys an exact time apart, which only the page itself can promise on a busy machine. */
export async function pressApart(page: Page, keys: string[], gapMs: number): Promise<void> {
  await page.evaluate(
    ({ keys, gapMs }) => {
      for (const key of keys) {
        const nextAt = performance.now() + gapMs;
        for (const type of ['keydown', 'keyup']) {
          document.activeElement?.dispatchEvent(new KeyboardEvent(type, { key, bubbles: true }));
        }
        while (performance.now() < nextAt);
      }
    },
    { keys, gapMs },
  );
}
