import { expect, test } from '@playwright/test';

import { newTestLogin } from '@/dev/logins';

import { createBand } from './support';
import { blockSdkDownload } from './support/account';
import { passwordField, signOut, submitLogin } from './support/signIn';

test('a wrong password, an unknown band and a taken name are explained', async ({ page }) => {
  const login = newTestLogin();
  await createBand(page, login);
  await signOut(page);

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
  await blockSdkDownload(page);
  await page.goto('/sign-in');
  await submitLogin(page, newTestLogin());
  await expect(page.getByRole('alert')).toContainText('cannot be reached', { timeout: 30_000 });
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

const answer = (status, json) => (route) => route.fulfill({ status, json });
const webPage = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Pub Wi-Fi</h1>' });

const faults = [
  ['a network that never answers', () => undefined, 'cannot be reached'],
  ['a captive portal', webPage, 'cannot be reached'],
  ['an outage', answer(503, {}), 'cannot be reached'],
  ['a rate limit', answer(429, { error_code: 'over_request_rate_limit' }), 'Too many tries'],
  ['a paused project', answer(540, {}), 'The server is paused'],
  ['a wrong key', answer(401, { message: 'Invalid API key' }), 'set up wrongly'],
  ['closed sign-ups', answer(422, { error_code: 'signup_disabled' }), 'not taking new accounts'],
  ['a stricter password rule', answer(422, { error_code: 'weak_password' }), 'too easy to guess'],
  ['a refused address', answer(400, { error_code: 'email_address_invalid' }), 'Confirm email'],
  ['a sign-up with no token', answer(200, { id: 'unconfirmed' }), 'Confirm email'],
];

for (const [fault, respond, message] of faults) {
  test(`${fault} gets a plain message, and the form keeps its text`, async ({ page }) => {
    const login = newTestLogin();
    await page.route('**/auth/v1/**', respond);
    await page.goto('/create-account');
    await submitLogin(page, login);
    await expect(page.getByRole('alert')).toContainText(message, { timeout: 30_000 });
    await expect(passwordField(page)).toHaveValue(login.password);
    await expect(page.getByRole('button', { name: 'Create band account' })).toBeEnabled();
  });
}
