import { expect, test as signedOutTest, type Page } from '@playwright/test';

import { newTestLogin, type TestLogin } from '@/dev/logins';

/** Creates a band account through the app's own screen, and ends on Home. */
export async function createBand(page: Page, { username, password }: TestLogin): Promise<void> {
  await page.goto('/create-account');
  await page.getByRole('textbox', { name: 'Band username' }).fill(username);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Create band account' }).click();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible({ timeout: 30_000 });
}

/** A test whose `page` starts on Home, signed in as a new band whose login is `login`. */
export const test = signedOutTest.extend<{ login: TestLogin }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  login: ({}, provide) => provide(newTestLogin()),
  page: async ({ page, login }, provide) => {
    await createBand(page, login);
    await provide(page);
  },
});
