import { getSongFilePath } from '@/dev/fixtures/songFiles';

import { expect, seedLibrary, test, trackPath } from './support';
import {
  getButton,
  getRecoveryCode,
  openBandSheet,
  submitPassword,
  submitPasswordChange,
} from './support/account';
import { chooseImportFiles } from './support/importFiles';
import { lyricsText } from './support/lyricsEditor';
import { button } from './support/stage';

const MAX_TAB_COUNT = 40;
const library = { songs: [{ title: 'Anchor', pages: ['One', 'Two', 'Three'] }] };

async function tabTo(control) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await control.page().keyboard.press('Tab');
    if (await control.evaluate((element) => element.matches(':focus'))) return;
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_COUNT} Tab presses.`);
}

async function tabToAndPress(control, key) {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

/** Returns the label of each Tab stop, in order, for one cycle that starts at `firstControl`. */
async function getTabOrder(firstControl) {
  const page = firstControl.page();
  await tabTo(firstControl);
  const labels = [];
  do {
    labels.push(await page.evaluate(() => document.activeElement.ariaLabel));
    await page.keyboard.press('Tab');
  } while (!(await firstControl.evaluate((element) => element === document.activeElement)));
  // The cycle passes through the document's body, which has no label.
  return labels.filter(Boolean);
}

async function openPerformance(page) {
  const ids = await seedLibrary(page, library);
  await page.goto(`/perform?song=${ids.songs.Anchor}`);
}

/** A sheet's focus target is the layer that contains its dialog. */
async function expectSheetFocused(page, title) {
  await expect(page.locator(':focus').getByRole('dialog', { name: title })).toBeVisible();
}

async function openImportPreview(page) {
  await page.goto('/import');
  await chooseImportFiles(page, [getSongFilePath('lrc'), trackPath('tone-8s.mp3')]);
}

/** Deletes a song in File Manager, then focuses a list row while the Undo toast is open. */
async function openUndoToast(page) {
  await seedLibrary(page, { songs: ['Anchor', 'Beacon', 'Current'].map((title) => ({ title })) });
  await button(page, 'Files').click();
  await button(page, 'Actions for Current').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await button(page, 'Undo').waitFor();
  await button(page, 'Actions for Anchor').focus();
}

test('a control reached by Tab has a focus ring', async ({ page }) => {
  await tabTo(button(page, 'Band account'));
  await expect(button(page, 'Band account')).not.toHaveCSS('outline-style', 'none');
});

test('Tab skips the tabs that are not selected', async ({ page }) => {
  await seedLibrary(page, library);
  await tabToAndPress(button(page, 'Songs'), 'Enter');
  expect(await getTabOrder(button(page, 'Edit Anchor'))).not.toContain('Band account');
});

test('Tab skips a covered screen', async ({ page }) => {
  await tabToAndPress(button(page, 'Band account'), 'Enter');
  expect(await getTabOrder(button(page, 'Back'))).not.toContain('Band account');
});

test('closing a screen returns focus to the button that opened it', async ({ page }) => {
  await seedLibrary(page, library);
  await tabToAndPress(button(page, 'Songs'), 'Enter');
  await tabToAndPress(button(page, 'Edit Anchor'), 'Enter');
  await tabToAndPress(button(page, 'Back'), 'Space');
  await expect(button(page, 'Edit Anchor')).toBeFocused();
});

test('Tab stays inside a sheet', async ({ page }) => {
  await openPerformance(page);
  await tabToAndPress(button(page, 'Stage settings'), 'Enter');
  expect(await getTabOrder(button(page, 'Close'))).toEqual([
    'Close',
    'Smaller text',
    'Larger text',
    'Auto-turn',
    'Preview',
    'Hide chords',
    'Stage guard',
    'Mute',
  ]);
});

test('Escape closes a sheet and returns focus to its opener', async ({ page }) => {
  await tabToAndPress(button(page, 'New'), 'Space');
  await tabToAndPress(button(page, 'Close'), 'Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'New')).toBeFocused();
});

test('Enter and Space each press the focused corner zone once', async ({ page }) => {
  await openPerformance(page);
  await tabToAndPress(button(page, 'Next page'), 'Enter');
  await expect(page.getByTestId('page-indicator')).toHaveText('2/3');
  await tabToAndPress(button(page, 'Next page'), 'Space');
  await expect(page.getByTestId('page-indicator')).toHaveText('3/3');
});

test('the pedal turns the page while a control has focus', async ({ page }) => {
  await openPerformance(page);
  await tabToAndPress(button(page, 'Exit'), 'PageDown');
  await expect(page.getByTestId('page-indicator')).toHaveText('2/3');
});

test('Tab enters and leaves the lyrics editor’s frame', async ({ page }) => {
  await page.goto('/lyrics/new');
  await tabToAndPress(lyricsText(page), 'Tab');
  await expect(button(page, 'Import from web')).toBeFocused();
});

test('the "Password changed" sheet takes focus', async ({ page, login }) => {
  await submitPasswordChange(page, login.password);
  await expectSheetFocused(page, 'Password changed');
});

test('a new recovery code is acknowledged by keyboard', async ({ page, login }) => {
  const sheet = await openBandSheet(page, 'New recovery code');
  await submitPassword(page, login.password);
  await expectSheetFocused(page, 'Your new recovery code');
  await tabToAndPress(button(sheet, 'It’s saved'), 'Enter');
  await expect(getRecoveryCode(page)).toHaveCount(0);
});

test('imported lyrics are paired with a track by keyboard', async ({ page }) => {
  await openImportPreview(page);
  await tabToAndPress(getButton(page, /^Night Ferry/), 'Enter');
  await tabToAndPress(getButton(page, 'Change the track'), 'Enter');
  await expectSheetFocused(page, 'Choose a track');
  await tabToAndPress(getButton(page.getByRole('dialog'), 'tone-8s.mp3'), 'Enter');
  await tabToAndPress(button(page, 'Done'), 'Enter');
  await expect(getButton(page, /^Night Ferry/)).toContainText('Track 0:08');
});

test('an imported track is paired with a song by keyboard', async ({ page }) => {
  await seedLibrary(page, library);
  await openImportPreview(page);
  await tabToAndPress(getButton(page, 'tone-8s.mp3'), 'Enter');
  await tabToAndPress(getButton(page, 'Choose the song'), 'Enter');
  await expectSheetFocused(page, 'Add the track to');
  await tabToAndPress(getButton(page, /^Anchor/), 'Enter');
  await tabToAndPress(button(page, 'Done'), 'Enter');
  await expect(page.getByText('New track for your song “Anchor”')).toBeVisible();
});

test('a toast’s button is the next Tab stop', async ({ page }) => {
  await openUndoToast(page);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Undo')).toBeFocused();
});

test('a toast does not time out while its button has focus', async ({ page }) => {
  await page.clock.install();
  await openUndoToast(page);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Undo')).toBeFocused();

  await page.clock.fastForward(60_000);
  await page.keyboard.press('Enter');

  await expect(button(page, 'Actions for Current')).toBeVisible();
});

test('Tab returns from a toast’s button to the previous control', async ({ page }) => {
  await openUndoToast(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Actions for Anchor')).toBeFocused();
});

test('pressing a toast’s button returns focus to the previous control', async ({ page }) => {
  await openUndoToast(page);
  await tabToAndPress(button(page, 'Undo'), 'Enter');
  await button(page, 'Actions for Current').waitFor();
  await expect(button(page, 'Actions for Anchor')).toBeFocused();
});
