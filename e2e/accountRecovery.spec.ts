import { newTestLogin } from '@/dev/logins';

import { expect } from './support';
import {
  expectSessionEnded,
  getButton,
  getRecoveryCode,
  openBandSheet,
  submitPassword,
  test,
} from './support/account';
import { signOut, submitLogin, usernameField } from './support/signIn';

const newPassword = newTestLogin().password;

async function submitRecovery(page, username, code) {
  await page.getByLabel('Recovery code', { exact: true }).fill(code);
  await usernameField(page).fill(username);
  await page.getByLabel('New password', { exact: true }).fill(newPassword);
  await page.keyboard.press('Enter');
}

test('Home offers the code until the band says it is saved', async ({ page }) => {
  await page.reload();
  await expect(getRecoveryCode(page)).toHaveText(/^([0-9A-Z]{4}-){4}[0-9A-Z]{4}$/);
  const code = await getRecoveryCode(page).innerText();

  await getButton(page, 'It’s saved').click();
  await expect(getRecoveryCode(page)).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);
});

test('Copy writes the code to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, 'Copy').click();
  await expect(page.getByText('Recovery code copied')).toBeVisible();
  await expect(getRecoveryCode(page)).toHaveText(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
});

test('recovery replaces the password and the code, and ends other sessions', async ({
  page,
  login,
  secondDevice,
}) => {
  const code = await getRecoveryCode(page).innerText();
  await signOut(page);
  await getButton(page, 'Use a recovery code').click();
  await submitRecovery(page, login.username, code.toLowerCase().replaceAll('-', ' '));
  await expect(getRecoveryCode(page)).not.toHaveText(code);

  await expectSessionEnded(secondDevice);
  await getButton(secondDevice, 'Sign in again to sync').click();
  await submitPassword(secondDevice, newPassword);
  await expect(secondDevice.getByText('Sign in again to sync')).toBeHidden();
});

test('a code is rejected once it has been replaced', async ({ page, login }) => {
  const oldCode = await getRecoveryCode(page).innerText();
  const sheet = await openBandSheet(page, 'New recovery code');
  await submitPassword(page, login.password);
  await expect(getRecoveryCode(sheet)).toBeVisible();
  await page.goto('/');
  await signOut(page);

  await getButton(page, 'Use a recovery code').click();
  await submitRecovery(page, login.username, oldCode);
  await expect(page.getByRole('alert')).toHaveText(
    'Wrong band username or recovery code. Only the newest code works, and only once.',
  );
});

test('Home offers a new code if the band signed out without saving one', async ({
  page,
  login,
}) => {
  await signOut(page);
  await submitLogin(page, login);
  await getButton(page, 'Get a recovery code').click();
  await submitPassword(page, login.password);
  await expect(getRecoveryCode(page.getByRole('dialog'))).toBeVisible();
});
