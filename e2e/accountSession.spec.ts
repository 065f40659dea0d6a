import { signOutOtherDevices } from '@/lib/account/accountActions';

import { expect, seedLibrary } from './support';
import {
  expectSessionEnded,
  expireAccessToken,
  getButton,
  getRecoveryCode,
  openBandSheet,
  respondWithPortal,
  signInTestDevice,
  submitPassword,
  test,
} from './support/account';

const serverUrls = /\/(auth|rest|storage)\/v1\//;
const library = { songs: [{ title: 'Low Tide', pages: ['One', 'Two', 'Three'] }] };

/** Returns the sheet's submit button. */
async function openSignOutOthersSheet(page) {
  return getButton(await openBandSheet(page, 'Sign out other devices'), 'Sign out other devices');
}

test('a song opens while the token refresh hangs', async ({ page }) => {
  await page.route(serverUrls, () => undefined);
  await expireAccessToken(page);
  await seedLibrary(page, library);
  const refreshRequest = await page.waitForRequest(/grant_type=refresh_token/);

  await getButton(page, 'Start Playback').click();
  await page.getByTestId('song-list').getByText('Low Tide').click();
  await expect(page.getByTestId('page-indicator')).toHaveText('1/3');
  expect(refreshRequest.timing().responseStart).toBe(-1);
});

// lib/account/accountStore.test.ts covers every other failure of a token refresh.
test('a captive portal does not sign out a device with an expired token', async ({ page }) => {
  await page.route(serverUrls, respondWithPortal);
  await expireAccessToken(page);
  await page.reload();
  const submitButton = await openSignOutOthersSheet(page);
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');

  await page.unrouteAll();
  await submitButton.click();
  await expect(page.getByText('Only this device is signed in now')).toBeVisible();
  // An ended session would have deleted the unsaved code.
  await expect(getRecoveryCode(page)).toBeVisible();
});

test('an ended session does not interrupt Performance', async ({ page, context, login }) => {
  const ids = await seedLibrary(page, library);
  await page.goto(`/perform?song=${ids.songs['Low Tide']}`);
  const pageIndicator = page.getByTestId('page-indicator');
  await expect(pageIndicator).toHaveText('1/3');
  await page.keyboard.press('PageDown');

  await signOutOtherDevices((await signInTestDevice(login)).store);
  // Performance sends no requests, so a second tab detects the ended session and propagates it.
  await expectSessionEnded(await context.newPage());

  await page.bringToFront();
  await page.keyboard.press('PageDown');
  await expect(pageIndicator).toHaveText('3/3');
});

test('signing in again keeps the pending changes', async ({ page, login, secondDevice }) => {
  await seedLibrary(page, library);
  await secondDevice.goto('/');
  await (await openSignOutOthersSheet(secondDevice)).click();
  await expect(secondDevice.getByText('Only this device is signed in now')).toBeVisible();
  await expectSessionEnded(page);

  await getButton(page, 'Sign in again to sync').click();
  await submitPassword(page, login.password);
  await expect(page.getByText('Sign in again to sync')).toBeHidden();
  await expect(page.getByText('2 changes pending')).toBeVisible();
});
