import { expect, test } from '@playwright/test';

import { newTestLogin } from '@/dev/logins';
import { TestDevice } from '@/dev/testing/testDevice';

import { blockSdkDownload, respondWithPortal } from './support/account';
import { passwordField, submitLogin } from './support/signIn';

test('a wrong password, an unknown band and a taken name are explained', async ({ page }) => {
  const { bandName, password } = (await TestDevice.createBand()).credentials;
  const login = { username: bandName, password };

  for (const wrong of [{ ...login, password: newTestLogin().password }, newTestLogin()]) {
    await page.goto('/sign-in');
    await submitLogin(page, wrong);
    await expect(page.getByRole('alert')).toContainText('Wrong band username or password');
  }
  await page.goto('/create-account');
  await submitLogin(page, { ...login, username: login.username.toUpperCase() });
  await expect(page.getByRole('alert')).toContainText('already taken');

  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
});

test('offline, the service cannot be reached; back online, a retry works', async ({ page }) => {
  await page.goto('/create-account');
  await expect(passwordField(page)).toBeVisible();
  await page.context().setOffline(true);
  await submitLogin(page, newTestLogin());
  await expect(page.getByRole('alert')).toContainText('cannot be reached');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Create band account' }).click();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
});

test('sign-in times out if the SDK download hangs', async ({ page }) => {
  await page.clock.install();
  await blockSdkDownload(page);
  await page.goto('/sign-in');
  await submitLogin(page, newTestLogin());
  await expect(page.getByRole('button', { name: 'Create band account' })).toBeDisabled();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
});

test('a device too full to keep the sign-in says so', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await page.goto('/create-account');
  await submitLogin(page, newTestLogin());
  await expect(page.getByRole('alert')).toContainText('storage is full');
});

// lib/account/authentication.test.ts covers the message for each HTTP status.
test('behind a captive portal the form shows an error and keeps its text', async ({ page }) => {
  const login = newTestLogin();
  await page.route('**/auth/v1/**', respondWithPortal);
  await page.goto('/create-account');
  await submitLogin(page, login);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(passwordField(page)).toHaveValue(login.password);
  await expect(page.getByRole('button', { name: 'Create band account' })).toBeEnabled();
});

test('a request that gets no response times out within 10 seconds', async ({ page }) => {
  await page.clock.install();
  await page.route('**/auth/v1/**', () => undefined);
  await page.goto('/sign-in');
  await Promise.all([page.waitForRequest('**/auth/v1/**'), submitLogin(page, newTestLogin())]);
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
});
