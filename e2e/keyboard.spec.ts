import { expect, seedLibrary, test } from './support';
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
