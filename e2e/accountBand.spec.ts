import { newTestLogin } from '@/dev/logins';

import { createBand, expect, seedLibrary } from './support';
import {
  expectHome,
  expectSessionEnded,
  expectSignIn,
  getButton,
  getRecoveryCode,
  openBandSheet,
  submitPassword,
  submitPasswordChange,
  test,
} from './support/account';
import { expectNoViolations } from './support/axe';
import { signOut, submitLogin } from './support/signIn';

const library = { songs: [{ title: 'Low Tide', pages: ['One'], track: 'tone-3s.mp3' }] };
const newPassword = newTestLogin().password;

async function deleteAccount(page, password) {
  await openBandSheet(page, 'Delete the account');
  await submitPassword(page, password);
  await getButton(page, 'Delete for good').click();
  await expectSignIn(page);
}

const loadIdbKeyval = (page) =>
  page.addScriptTag({ path: require.resolve('idb-keyval/dist/umd.js') });

async function countStoredItems(page) {
  await loadIdbKeyval(page);
  return page.evaluate(async () => {
    const itemCounts = { records: 0, tracks: 0 };
    for (const { name } of await indexedDB.databases()) {
      const storeName = name.match(/^footlines-(records|tracks)-/)?.[1];
      if (!storeName) continue;
      const keys = await idbKeyval.keys(idbKeyval.createStore(name, storeName));
      itemCounts[storeName] += keys.length;
    }
    return itemCounts;
  });
}

async function markRecordsSynced(page) {
  await loadIdbKeyval(page);
  await page.evaluate(async () => {
    const databases = await indexedDB.databases();
    const database = databases.find(({ name }) => name.startsWith('footlines-records-'));
    const store = idbKeyval.createStore(database.name, 'records');
    for (const [key, text] of await idbKeyval.entries(store)) {
      const entry = JSON.parse(text);
      await idbKeyval.set(key, JSON.stringify({ ...entry, syncedHash: entry.hash }), store);
    }
  });
}

test('changing the password requires the current one', async ({ page }) => {
  const sheet = await submitPasswordChange(page, newTestLogin().password);
  await expect(sheet.getByRole('alert')).toHaveText('That is not the band’s current password.');
});

test('changing the password replaces the recovery code', async ({ page, login }) => {
  const oldCode = await getRecoveryCode(page).innerText();
  const sheet = await submitPasswordChange(page, login.password);
  await expect(getRecoveryCode(sheet)).not.toHaveText(oldCode);
});

test('after a password change, other devices need the new password', async ({
  page,
  login,
  secondDevice,
}) => {
  const sheet = await submitPasswordChange(page, login.password, newPassword);
  await expect(sheet).toContainText('Password changed');

  await expectSessionEnded(secondDevice);
  await getButton(secondDevice, 'Sign in again to sync').click();
  await submitPassword(secondDevice, login.password);
  await expect(secondDevice.getByRole('alert')).toContainText('Wrong band username or password');
  await submitPassword(secondDevice, newPassword);
  await expect(secondDevice.getByText('Sign in again to sync')).toBeHidden();
});

test('a deleted account’s songs reach a new account only with the old password', async ({
  page,
  login,
}) => {
  await seedLibrary(page, library);
  await deleteAccount(page, login.password);
  await createBand(page, { ...login, password: newPassword });
  await expect(page.getByText('0 changes pending')).toBeVisible();
  await expectNoViolations(page, 'Orphaned library notice');

  await getButton(page, 'Had this username before?').click();
  const oldPasswordField = page.getByLabel('Old password', { exact: true });
  await oldPasswordField.fill(newPassword);
  await oldPasswordField.press('Enter');
  await expect(page.getByRole('alert')).toContainText('holds no deleted account’s songs');
  await expectNoViolations(page, 'Orphaned library error');
  await oldPasswordField.fill(login.password);
  await oldPasswordField.press('Enter');
  await expect(page.getByText('The songs were added to this account')).toBeVisible();
  await expect(page.getByText('3 changes pending')).toBeVisible();
  expect((await countStoredItems(page)).tracks).toBe(1);
});

test('after a band is deleted and recreated, another device’s records are all pending', async ({
  page,
  login,
  secondDevice,
}) => {
  await secondDevice.goto('/');
  await expectHome(secondDevice);
  await seedLibrary(secondDevice, library);
  await markRecordsSynced(secondDevice);
  await deleteAccount(page, login.password);
  await createBand(page, login);

  await expectSessionEnded(secondDevice);
  await expect(secondDevice.getByText('0 changes pending')).toBeVisible();
  await getButton(secondDevice, 'Sign in again to sync').click();
  await submitPassword(secondDevice, login.password);
  await expect(secondDevice.getByText('3 changes pending')).toBeVisible();
  expect((await countStoredItems(secondDevice)).tracks).toBe(1);
});

test('unsynced changes survive an offline sign-out', async ({ page, context, login }) => {
  await seedLibrary(page, library);
  await expectHome(page);
  await context.setOffline(true);
  const sheet = await openBandSheet(page, 'Sign out this device');
  await expect(sheet).toContainText('This device has 3 unsynced changes');
  await getButton(sheet, 'Sign out').click();
  await expectSignIn(page);

  await context.setOffline(false);
  await submitLogin(page, login);
  await expect(page.getByText('3 changes pending')).toBeVisible();
});

test('sign-out removes even fully synced data only after confirmation', async ({ page }) => {
  await seedLibrary(page, library);
  await markRecordsSynced(page);
  await page.reload();
  const sheet = await openBandSheet(page, 'Sign out this device');
  await sheet.getByRole('switch').click();
  await getButton(sheet, 'Sign out and remove data').click();
  await page.getByRole('alertdialog').waitFor();
  await expectNoViolations(page, 'Confirmation over a sheet');
  await getButton(page.getByRole('alertdialog'), 'Cancel').click();
  expect((await countStoredItems(page)).tracks).toBe(1);

  await getButton(sheet, 'Sign out and remove data').click();
  await getButton(page, 'Remove and sign out').click();
  await expectSignIn(page);
  expect(await countStoredItems(page)).toEqual({ records: 0, tracks: 0 });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /footlines\/band\/|bands\.invalid/,
  );
});

test('sign-out with data removal first cancels a sync in another tab', async ({
  page,
  context,
}) => {
  await seedLibrary(page, library);
  const syncingTab = await context.newPage();
  await syncingTab.route('**/storage/v1/object/**', () => undefined);
  await syncingTab.goto('/sync');
  await getButton(syncingTab, 'Sync now').click();
  await expect(syncingTab.getByRole('progressbar', { name: /^Uploading/ })).toBeVisible();

  const sheet = await openBandSheet(page, 'Sign out this device');
  await sheet.getByRole('switch').click();
  await getButton(sheet, 'Sign out and remove data').click();
  await getButton(page, 'Remove and sign out').click();

  await expectSignIn(syncingTab);
  expect(await countStoredItems(page)).toEqual({ records: 0, tracks: 0 });
});

test('sign-out applies to every tab', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await signOut(secondTab);
  await expectSignIn(page);
});
