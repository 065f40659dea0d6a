import { expect, fillDisk, seedLibrary, test } from './support';

const songs = ['Anchor', 'Beacon', 'Compass'].map((title) => ({
  title,
  pages: [`${title} begins`, `${title} ends`],
}));
const friday = { name: 'Friday', songs: ['Anchor', 'Beacon', 'Compass'] };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const nameField = (page) => page.getByRole('textbox', { name: 'Name' });
const expectOrder = (page, titles) =>
  expect(page.getByTestId('setlist-song')).toHaveText(titles.map((title) => new RegExp(title)));

async function editFriday(page) {
  await seedLibrary(page, { songs, setlists: [friday] });
  await page.getByText('Create/Edit Setlist').click();
  await page.getByRole('button', { name: /Friday/ }).click();
  await expectOrder(page, friday.songs);
}

async function drag(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  const [fromX, fromY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  for (let step = 1; step <= 12; step += 1) {
    await page.mouse.move(fromX + (x * step) / 12, fromY + (y * step) / 12);
    await page.waitForTimeout(30);
  }
  await page.mouse.up();
}

test('acceptance 6: setlist order and advance', async ({ page }) => {
  await seedLibrary(page, { songs });
  await page.getByText('Create/Edit Setlist').click();
  await button(page, 'New setlist').click();
  await nameField(page).fill('The Old Mill');
  await button(page, 'Add songs').click();
  await page.getByRole('checkbox', { name: /Compass/ }).click();
  await page.getByRole('checkbox', { name: /Anchor/ }).click();
  await button(page, 'Add 2 songs').click();
  await expectOrder(page, ['Compass', 'Anchor']);

  // The list takes drags once it has measured its rows and placed them itself.
  await expect(
    page
      .getByTestId('setlist-songs')
      .locator('[style*="position: absolute"]')
      .getByTestId('drag-grip'),
  ).toHaveCount(2);
  await drag(page, page.getByTestId('drag-grip').nth(1), { y: -90 });
  await expect(page.getByTestId('setlist-song').filter({ hasText: 'Anchor' })).toContainText('1');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /The Old Mill/ })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByText('Execute Setlist').click();
  await page.getByRole('button', { name: /^The Old Mill/ }).click();

  await expect(page.getByTestId('stage-title')).toContainText('Anchor');
  await page.keyboard.press('ArrowRight', { delay: 270 });
  await expect(page.getByTestId('page-indicator')).toHaveText('2/2');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('stage-title')).toContainText('Compass');
});

test('acceptance 7: toolbar reloads the last setlist', async ({ page }) => {
  await seedLibrary(page, { songs, setlists: [friday] });
  await page.getByText('Execute Setlist').click();
  await page.getByRole('button', { name: /^Friday/ }).click();
  await expect(page.getByTestId('stage-title')).toContainText('Anchor');
  await page.keyboard.press('ArrowRight', { delay: 270 });
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('stage-title')).toContainText('Beacon');

  await page.goto('/');
  await expect(page.getByTestId('setlist-toolbar')).toContainText('Friday');
  await page.getByTestId('setlist-toolbar').click();
  await expect(page.getByTestId('stage-title')).toContainText('Anchor');
  await expect(page.getByTestId('page-indicator')).toHaveText('1/2');
});

test('a swipe removes a song, Undo puts it back, and the pedal moves one', async ({ page }) => {
  await editFriday(page);
  await drag(page, page.getByTestId('setlist-song').nth(1), { x: -170 });
  await expectOrder(page, ['Anchor', 'Compass']);
  await button(page, 'Undo').click();
  await expectOrder(page, friday.songs);

  await page.getByTestId('setlist-song').first().click();
  for (const key of ['Enter', 'ArrowRight', 'ArrowRight', 'Enter']) {
    await page.keyboard.press(key, { delay: 270 });
  }
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /Friday/ }).click();
  await expectOrder(page, ['Beacon', 'Compass', 'Anchor']);
});

test('a full disk is reported, and the edit stays to be saved again', async ({ page }) => {
  await editFriday(page);
  await nameField(page).fill('Friday, late');
  const freeDisk = await fillDisk(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(nameField(page)).toHaveValue('Friday, late');

  await freeDisk();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Friday, late/ })).toBeVisible();
});

test('the header, the rail and Back each ask before an edit is lost', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await editFriday(page);
  const editorUrl = page.url();
  await nameField(page).fill('Friday, late');

  for (const leave of [
    () => button(page, 'Back').click(),
    () => button(page, 'Songs').click(),
    () => page.evaluate(() => history.back()),
    () => page.evaluate(() => history.back()),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(nameField(page)).toHaveValue('Friday, late');
    await expect(page).toHaveURL(editorUrl);
  }
  await page.evaluate(() => history.back());
  await button(page, 'Discard changes').click();
  await expect(page).toHaveURL(/edit-setlists$/);
  await expect(page.getByText('Friday, late')).toBeHidden();
});
