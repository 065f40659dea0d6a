import { expect, test } from '@playwright/test';

import { newTestLogin } from '@/dev/logins';
import { TestDevice } from '@/dev/testing/testDevice';
import { createAccount } from '@/lib/account/authentication';

import { createBand, seedLibrary } from './support';
import { blockSdkDownload, expireAccessToken } from './support/account';
import { passwordField, signOut, submitLogin, usernameField } from './support/signIn';

const toolbar = (page) => page.getByTestId('setlist-toolbar');
const storedSession = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('footlines/session')));

test('acceptance 1: new account is empty', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create band account' }).click();
  await expect(page.getByRole('button', { name: 'Back to sign-in' })).toBeVisible();
  await submitLogin(page, newTestLogin());

  await expect(toolbar(page)).toBeDisabled();
  await expect(toolbar(page)).toContainText('No recent setlist');
  await page.getByRole('button', { name: 'Start Playback' }).click();
  await expect(page.getByText('No songs yet – add one in File Manager or sync.')).toBeVisible();
});

test('a username typed another way signs in, and is displayed as first typed', async ({ page }) => {
  const { username, password } = newTestLogin('Motörhead’s Кино');
  await createAccount(new TestDevice().store, { bandName: username, password });

  await page.goto('/');
  const variant = username.toUpperCase().normalize('NFD').replace('’', "'");
  await submitLogin(page, { username: ` ${variant} `, password });
  await expect(page.getByText(username, { exact: true })).toBeVisible();
});

test('a plain name is its own address, and is sent once', async ({ page }) => {
  const login = newTestLogin('Ferries');
  const username = login.username.replace(' ', '-');
  const signUps = [];
  await page.route('**/auth/v1/signup', (route) => void signUps.push(route));
  await page.goto('/create-account');
  await submitLogin(page, { ...login, username });
  await passwordField(page).press('Enter');
  await usernameField(page).press('Enter');
  await expect(page.getByRole('button', { name: 'Create band account' })).toBeDisabled();
  await expect.poll(() => signUps.length).toBe(1);
  await signUps[0].continue();

  await expect(toolbar(page)).toBeVisible();
  expect(signUps.map((route) => route.request().postDataJSON())).toMatchObject([
    { email: `${username.toLowerCase()}@bands.invalid`, data: { band_name: username } },
  ]);
});

test('a signed-out visitor to any address gets Sign-in', async ({ page }) => {
  for (const path of ['/', '/songs', '/band', '/perform?song=1', '/no-such-page']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  }
});

test('the forms check their fields, and typed text follows between them', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your band username.',
    'Enter your password.',
  ]);
  await usernameField(page).fill('Low Tide');
  await usernameField(page).press('Enter');
  await expect(passwordField(page)).toBeFocused();
  await expect(passwordField(page)).toHaveAttribute('autocomplete', 'current-password');
  await passwordField(page).fill('short');

  await page.getByRole('button', { name: 'Create band account' }).click();
  await expect(passwordField(page)).toHaveAttribute('autocomplete', 'new-password');
  await expect(passwordField(page)).toHaveJSProperty('type', 'password');
  await page.getByRole('button', { name: 'Show password' }).click();
  await expect(passwordField(page)).toHaveJSProperty('type', 'text');
  await expect(passwordField(page)).toHaveValue('short');
  await passwordField(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');

  await usernameField(page).fill('High Tide');
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(usernameField(page)).toHaveValue('High Tide');
});

test('a signed-in device reaches Home while the SDK download hangs', async ({ page }) => {
  await createBand(page, newTestLogin());
  await expireAccessToken(page);
  const blockedUrls = await blockSdkDownload(page);
  await page.reload();
  await expect.poll(() => blockedUrls.length).toBeGreaterThan(0);
  await expect(toolbar(page)).toBeVisible();
});

test('signing out ends only this session and keeps each band’s songs apart', async ({ page }) => {
  const login = newTestLogin();
  await createBand(page, login);
  await seedLibrary(page, { songs: [{ title: 'Low Tide', pages: ['One'] }] });
  const revoked = page.waitForResponse('**/auth/v1/logout?scope=local');
  await signOut(page);
  expect((await revoked).ok()).toBe(true);

  await page.getByRole('button', { name: 'Create band account' }).click();
  await expect(page.getByRole('button', { name: 'Back to sign-in' })).toBeVisible();
  await submitLogin(page, newTestLogin());
  await page.getByRole('button', { name: 'Start Playback' }).click();
  await expect(page.getByText('No songs yet – add one')).toBeVisible();
  await page.goto('/');
  await signOut(page);

  await submitLogin(page, login);
  await page.getByRole('button', { name: 'Start Playback' }).click();
  await expect(page.getByTestId('song-list')).toContainText('Low Tide');
});

test('signing out works offline and leaves no token or password', async ({ page, context }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Create band account' }).click();
  await expect(page.getByRole('button', { name: 'Back to sign-in' })).toBeVisible();
  await submitLogin(page, newTestLogin());
  await expect(toolbar(page)).toBeVisible();
  await context.setOffline(true);
  await signOut(page);
  await expect(passwordField(page)).toBeEmpty();
  expect(await storedSession(page)).toBeNull();

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
