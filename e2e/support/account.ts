import { expect, type Locator, type Page } from '@playwright/test';

import { sessionKey } from '@/lib/account/accountPlatform';

import { test as signedInTest } from './band';
import { passwordField, submitLogin } from './signIn';

/** Adds `secondDevice`: a separate browser context on Home, signed in to the same band as `page`. */
export const test = signedInTest.extend<{ secondDevice: Page }>({
  // Depending on `page` ensures that the band exists.
  secondDevice: async ({ page: _page, browser, login }, provide) => {
    const secondDevice = await browser.newPage();
    await secondDevice.goto('/');
    await submitLogin(secondDevice, login);
    await expectHome(secondDevice);
    await provide(secondDevice);
    await secondDevice.close();
  },
});

export const getButton = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name });

export const getRecoveryCode = (scope: Page | Locator): Locator =>
  scope.getByTestId('recovery-code').filter({ visible: true });

export const expectHome = (page: Page): Promise<void> =>
  expect(page.getByTestId('setlist-toolbar')).toBeVisible();

export const expectSignIn = (page: Page): Promise<void> =>
  expect(page.getByRole('heading', { name: 'Your lines, at your feet.' })).toBeVisible();

/** Reloads Home, which checks the session, and waits for the reauthentication prompt. */
export async function expectSessionEnded(page: Page): Promise<void> {
  await page.goto('/');
  await expect(getButton(page, 'Sign in again to sync')).toBeVisible();
}

/** Navigates from Home to the Band screen, and returns the sheet that `rowTitle` opens. */
export async function openBandSheet(page: Page, rowTitle: string): Promise<Locator> {
  await getButton(page, 'Band account').click();
  await getButton(page, rowTitle).click();
  return page.getByRole('dialog');
}

export async function submitPassword(page: Page, password: string): Promise<void> {
  await passwordField(page).fill(password);
  await passwordField(page).press('Enter');
}

export function expireAccessToken(page: Page): Promise<void> {
  return page.evaluate((key) => {
    const session = JSON.parse(localStorage.getItem(key) ?? '{}');
    localStorage.setItem(key, JSON.stringify({ ...session, expires_at: 1 }));
  }, sessionKey);
}

/** Leaves requests for the Supabase SDK's chunk pending. Returns the live list of their URLs. */
export async function blockSdkDownload(page: Page): Promise<string[]> {
  const blockedUrls: string[] = [];
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    if ((await response.text()).includes('signInWithPassword')) blockedUrls.push(response.url());
    else await route.fulfill({ response });
  });
  return blockedUrls;
}
