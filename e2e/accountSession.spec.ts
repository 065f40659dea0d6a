import { expect, seedLibrary } from './support';
import {
  expectHome,
  expectSessionEnded,
  expireAccessToken,
  getButton,
  getRecoveryCode,
  openBandSheet,
  submitPassword,
  test,
} from './support/account';

const serverUrls = /\/(auth|rest|storage)\/v1\//;
const library = { songs: [{ title: 'Low Tide', pages: ['One', 'Two', 'Three'] }] };

const respondWithStatus = (status) => (route) => route.fulfill({ status, json: {} });
const respondWithPortal = (route) => route.fulfill({ contentType: 'text/html', body: 'Pub Wi-Fi' });

async function signOutOtherDevices(page) {
  await getButton(
    await openBandSheet(page, 'Sign out other devices'),
    'Sign out other devices',
  ).click();
  await expect(page.getByText('Only this device is signed in now')).toBeVisible();
}

test('a song opens while the token refresh hangs', async ({ page }) => {
  await seedLibrary(page, library);
  await page.route(serverUrls, () => undefined);
  await expireAccessToken(page);
  await page.reload();
  const refreshRequest = await page.waitForRequest(/grant_type=refresh_token/);

  await getButton(page, 'Start Playback').click();
  await page.getByTestId('song-list').getByText('Low Tide').click();
  await expect(page.getByTestId('page-indicator')).toHaveText('1/3');
  expect(refreshRequest.timing().responseStart).toBe(-1);
});

test('no failed token refresh signs the device out', async ({ page }) => {
  // Consecutive faults have different messages, so each assertion waits for its own attempt.
  const faults = [
    ['no network', (route) => route.abort(), 'cannot be reached'],
    ['HTTP 401', respondWithStatus(401), 'set up wrongly'],
    ['HTTP 402', respondWithStatus(402), 'is paused'],
    ['HTTP 403', respondWithStatus(403), 'set up wrongly'],
    ['HTTP 429', respondWithStatus(429), 'Too many tries'],
    ['HTTP 540', respondWithStatus(540), 'is paused'],
    ['a captive portal', respondWithPortal, 'cannot be reached'],
  ];
  await page.route(serverUrls, (route) => route.abort());
  await expireAccessToken(page);
  await page.reload();
  const submitButton = getButton(
    await openBandSheet(page, 'Sign out other devices'),
    'Sign out other devices',
  );

  for (const [name, respond, expectedMessage] of faults) {
    await page.route(serverUrls, respond);
    await submitButton.click();
    await expect(page.getByRole('alert'), name).toContainText(expectedMessage);
  }

  await page.unrouteAll();
  await submitButton.click();
  await expect(page.getByText('Only this device is signed in now')).toBeVisible();
  // An ended session would have deleted the unsaved code.
  await expect(getRecoveryCode(page)).toBeVisible();
});

test('Home opens behind a captive portal with an expired token', async ({ page }) => {
  await page.route(serverUrls, respondWithPortal);
  await expireAccessToken(page);
  await page.reload();
  await page.waitForResponse(/grant_type=refresh_token/);
  await page.reload();
  await expectHome(page);
  await expect(page.getByText('Sign in again to sync')).toBeHidden();
});

test('an ended session does not interrupt Performance', async ({ page, context, secondDevice }) => {
  const ids = await seedLibrary(page, library);
  await page.goto(`/perform?song=${ids.songs['Low Tide']}`);
  const pageIndicator = page.getByTestId('page-indicator');
  await expect(pageIndicator).toHaveText('1/3');
  await page.keyboard.press('PageDown');

  await signOutOtherDevices(secondDevice);
  // Performance sends no requests, so a second tab detects the ended session and propagates it.
  await expectSessionEnded(await context.newPage());

  await page.bringToFront();
  await page.keyboard.press('PageDown');
  await expect(pageIndicator).toHaveText('3/3');
});

test('signing in again keeps the pending changes', async ({ page, login, secondDevice }) => {
  await seedLibrary(page, library);
  await signOutOtherDevices(secondDevice);
  await expectSessionEnded(page);

  await getButton(page, 'Sign in again to sync').click();
  await submitPassword(page, login.password);
  await expect(page.getByText('Sign in again to sync')).toBeHidden();
  await expect(page.getByText('2 changes pending')).toBeVisible();
});
