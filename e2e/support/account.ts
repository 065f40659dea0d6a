import { expect, type Locator, type Page, type Route } from '@playwright/test';

import { newTestLogin, type TestLogin } from '@/dev/logins';
import { TestDevice } from '@/dev/testing/testDevice';
import { accountKey, sessionKey } from '@/lib/account/accountPlatform';

import { test as signedInTest } from './band';
import { passwordField } from './signIn';

/** Signs in from Node, which takes a fraction of the time of a page load. */
export const signInTestDevice = ({ username, password }: TestLogin): Promise<TestDevice> =>
  TestDevice.signIn({ bandName: username, password });

/** Adds `secondDevice`: a blank page in a separate context, signed in to the same band as `page`. */
export const test = signedInTest.extend<{ secondDevice: Page }>({
  secondDevice: async ({ page, browser, login }, provide) => {
    const { storage } = await signInTestDevice(login);
    const localStorage = await Promise.all(
      [accountKey, sessionKey].map(async (name) => ({
        name,
        value: (await storage.getItem(name)) ?? '',
      })),
    );
    const origins = [{ origin: new URL(page.url()).origin, localStorage }];
    const secondDevice = await browser.newPage({ storageState: { cookies: [], origins } });
    await provide(secondDevice);
    await secondDevice.close();
  },
});

export const respondWithPortal = (route: Route): Promise<void> =>
  route.fulfill({ contentType: 'text/html', body: '<h1>Pub Wi-Fi</h1>' });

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

/** Navigates from Home, submits the "Change password" form, and returns its sheet. */
export async function submitPasswordChange(
  page: Page,
  currentPassword: string,
  newPassword = newTestLogin().password,
): Promise<Locator> {
  const sheet = await openBandSheet(page, 'Change password');
  await sheet.getByLabel('Current password', { exact: true }).fill(currentPassword);
  await sheet.getByLabel('New password', { exact: true }).fill(newPassword);
  await page.keyboard.press('Enter');
  return sheet;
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
