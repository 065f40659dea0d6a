import { expect, hold, pressApart, seedLibrary, test } from './support';
import { button, press } from './support/stage';

const pages = ['First page', 'Second page', 'Third page'];
const library = {
  songs: ['Anchor', 'Ballast', 'Capstan'].map((title) => ({ title, pages })),
  setlists: [
    { name: 'Friday', songs: ['Anchor'] },
    { name: 'Saturday', songs: ['Capstan'] },
  ],
};

const highlight = (page, list) => page.getByTestId(list).locator('[aria-current]');

test('the tester shows each key with its action, or why it was ignored', async ({ page }) => {
  await page.getByRole('button', { name: 'Pedal Setup Default keys' }).click();
  const log = page.getByTestId('key-log');
  await expect(log).toContainText('Press a switch');
  await expect(page.getByRole('tab').first()).toHaveText('Computer');

  await press(page, 'Space');
  await pressApart(page, ['ArrowRight', 'ArrowRight'], 40);
  await expect(log).toHaveText(
    /^Right ArrowIgnored: repeat after \d+ msRight ArrowNextSpaceNot mapped$/,
  );
  await expect(page.getByText('Space does nothing yet')).toBeVisible();
  await hold(page, 'PageUp');
  await page.keyboard.up('PageUp');
  await press(page, 'Enter');
  await expect(log).toHaveText(/^EnterPlay\/stopPage UpHeld down: counts oncePage UpPrevious/);
  await expect(log).toBeInViewport();

  await page.getByRole('tab', { name: 'iOS' }).click();
  await expect(page.getByRole('tabpanel')).toContainText('Full Keyboard Access');
});

test('keys are added, moved, removed and reset, and survive a reload', async ({ page }) => {
  await page.goto('/pedal');
  await button(page, 'Next: Page Down, Right Arrow').click();
  await button(page, 'Remove Page Down').click();
  await press(page, 'Space', 'Enter');
  await expect(page.getByText('Enter is already Play/stop.')).toBeVisible();
  await expect(button(page, 'Remove Enter')).toBeHidden();
  await button(page, 'Move Enter to Next').click();
  await button(page, 'Done').click();

  await page.reload();
  await expect(button(page, 'Next: Right Arrow, Space, Enter')).toBeVisible();
  await expect(button(page, 'Play/stop: Down Arrow')).toBeVisible();
  await press(page, 'PageDown', 'Space');
  await expect(page.getByTestId('key-log')).toHaveText('SpaceNextPage DownNot mapped');

  await button(page, 'Reset to defaults').click();
  await button(page, 'Reset').click();
  await expect(page.getByText('Back to the default keys', { exact: true })).toBeVisible();
  await page.reload();
  await expect(button(page, 'Play/stop: Enter, Down Arrow')).toBeVisible();
});

test('a keyboard alone can change a key, and a failed save is shown and made good', async ({
  page,
}) => {
  const activate = async (name) => {
    const control = button(page, name);
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0], timeout: 20_000 });
    await page.keyboard.press('Enter');
  };
  await page.goto('/pedal');
  await page.evaluate(() => {
    localStorage.filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler += 'x'.repeat(size);
      } catch {}
    }
  });
  await activate('Pause the key tester');
  await press(page, 'PageDown');
  await expect(page.getByTestId('key-log')).not.toBeInViewport();

  await activate('Previous: Page Up, Left Arrow');
  await activate('Up');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('storage is full');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Previous: Page Up, Left Arrow, Up Arrow')).toBeFocused();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Try again').click();
  await expect(page.getByText('Pedal saved')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Previous: Page Up, Left Arrow, Up Arrow')).toBeVisible();
});

test('Home invites a device once; its Up/Down pedal then works in lists and on stage', async ({
  page,
}) => {
  await seedLibrary(page, library);
  await page.getByText('Using a pedal?').click();
  const wizard = page.getByRole('dialog');
  await expect(wizard).toContainText('Press and hold');
  await hold(page, 'ArrowDown');
  await page.keyboard.up('ArrowDown');
  await press(page, 'ArrowUp', 'ArrowDown');
  await expect(wizard).toContainText('NextWas Play/stopDown');
  await expect(wizard).toContainText('Your pedal can hold a key');
  await expect(wizard.getByRole('switch', { name: 'Two-switch profile' })).toBeChecked();
  await expect(wizard.getByRole('switch', { name: 'Stage guard' })).not.toBeChecked();
  await wizard.getByRole('switch', { name: 'Stage guard' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Pedal saved')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Pedal Setup Two switches' })).toBeVisible();
  await expect(page.getByText('Using a pedal?')).toBeHidden();
  expect(await page.evaluate(() => Object.values(localStorage).join())).toContain(
    '"stageGuard":true',
  );
  await page.getByText('Start Playback').click();
  await expect(page.getByText('To open by foot, hold Next')).toBeVisible();
  await press(page, 'ArrowDown', 'ArrowDown', 'ArrowUp');
  await hold(page, 'ArrowDown');
  await page.keyboard.up('ArrowDown');
  await expect(page.getByTestId('stage-title')).toContainText('Ballast');
  await press(page, 'ArrowDown', 'ArrowDown', 'ArrowUp');
  await expect(page.getByTestId('page-indicator')).toHaveText('2/3');
});

test('a pedal that cannot hold opens a row by Previous then Next', async ({ page }) => {
  await button(page, 'Dismiss the invitation').click();
  await seedLibrary(page, library);
  await expect(page.getByText('Using a pedal?')).toBeHidden();
  await page.getByText('Pedal Setup').click();

  const wizard = page.getByRole('dialog');
  for (const ending of ['Close', 'Save']) {
    await expect(button(page, 'Play/stop: Enter, Down Arrow')).toBeVisible();
    await button(page, 'Set up my pedal').click();
    await expect(wizard).toContainText('Press and hold');
    await press(page, 'ArrowDown');
    await expect(wizard).toContainText('previous page');
    await press(page, 'ArrowUp');
    await button(page, 'My pedal has two switches').click();
    await expect(wizard).toContainText('Your pedal did not hold its key');
    await button(page, ending).click();
  }
  await button(page, 'Back').click();
  await page.getByText('Execute Setlist').click();
  await expect(page.getByText('press Previous, then quickly Next')).toBeVisible();
  await press(page, 'ArrowDown');
  await expect(highlight(page, 'setlist-list')).toContainText('Saturday');
  await pressApart(page, ['ArrowUp', 'ArrowDown'], 200);
  await expect(page.getByTestId('stage-title')).toContainText('Capstan');
  await expect(page.getByTestId('page-indicator')).toHaveText('1/3');
});
