import type { Locator, Page } from '@playwright/test';

import type { TestLogin } from '@/dev/logins';

export const usernameField = (page: Page): Locator => page.getByLabel('Band username');
export const passwordField = (page: Page): Locator => page.getByLabel('Password', { exact: true });

/** Fills in whichever of the two account forms is on show, and presses Enter. */
export async function submitLogin(page: Page, { username, password }: TestLogin): Promise<void> {
  await usernameField(page).fill(username);
  await passwordField(page).fill(password);
  await passwordField(page).press('Enter');
}

/** From Home to Sign-in. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Band account' }).click();
  await page.getByRole('button', { name: 'Sign out this device' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
}
