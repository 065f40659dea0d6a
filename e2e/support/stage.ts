import { expect, type Locator, type Page } from '@playwright/test';

declare global {
  interface Window {
    tracks: HTMLAudioElement[];
  }
}

/** A little longer than the pedal's debounce. */
const BETWEEN_PRESSES_MS = 280;

export function button(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function press(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) {
    await page.keyboard.press(key);
    await page.waitForTimeout(BETWEEN_PRESSES_MS);
  }
}

export async function tapCorner(page: Page): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.click(width - 10, height - 10);
}

export async function expectPlace(page: Page, title: string, indicator: string): Promise<void> {
  await expect(page.getByTestId('stage-title')).toHaveText(title);
  await expect(page.getByTestId('page-indicator')).toHaveText(indicator);
}

/** From the next page load, collects the app's audio elements, which are not in the document. */
export async function watchAudio(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.tracks = [];
    window.Audio = new Proxy(Audio, {
      construct(RealAudio, [source]): HTMLAudioElement {
        const audio = new RealAudio(source);
        window.tracks.push(audio);
        return audio;
      },
    });
  });
}

/** The tracks that the app holds open. */
export function audioOf(
  page: Page,
): Promise<Pick<HTMLAudioElement, 'paused' | 'muted' | 'currentTime'>[]> {
  return page.evaluate(() =>
    window.tracks
      .filter(({ src }) => src)
      .map(({ paused, muted, currentTime }) => ({ paused, muted, currentTime })),
  );
}
