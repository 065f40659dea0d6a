import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** Scans the page and its frames. The assertion is soft, so one run reports every screen. */
export async function expectNoViolations(page: Page, screenName: string): Promise<void> {
  // Legacy mode skips a blank page per scan, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  expect.soft(descriptions, `axe violations on "${screenName}"`).toEqual([]);
}

/** Clicks `opener`, scans the sheet or dialog that it opens, and closes it. */
export async function expectNoDialogViolations(opener: Locator): Promise<void> {
  const page = opener.page();
  const dialog = page.getByRole('dialog').or(page.getByRole('alertdialog'));
  await opener.click();
  await expectNoViolations(page, await dialog.getByRole('heading').first().innerText());
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
}
