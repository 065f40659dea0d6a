import { expect, type Locator, type Page } from '@playwright/test';

import { button } from './stage';

/** The editable text, inside the editor's frame. */
export function lyricsText(page: Page): Locator {
  return page.getByTitle('Lyrics editor').contentFrame().getByRole('textbox', { name: 'Lyrics' });
}

/** Presses a toolbar control, and waits until it has handed the keyboard back to the text. */
export async function pressTool(page: Page, name: string): Promise<void> {
  await page.getByRole('toolbar').getByLabel(name, { exact: true }).click();
  await expect(lyricsText(page)).toContainClass('ProseMirror-focused');
}

/** Types pages into an empty Lyrics editor, with "Page break" between them. It does not save. */
export async function typePages(page: Page, pages: readonly string[]): Promise<void> {
  await lyricsText(page).click();
  for (const [index, words] of pages.entries()) {
    if (index > 0) await pressTool(page, 'Page break');
    await page.keyboard.type(words);
  }
}

/** Presses Save, and waits until the editor has closed. */
export async function saveLyrics(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/lyrics/);
}
