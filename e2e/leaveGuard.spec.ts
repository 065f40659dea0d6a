import { expect, seedLibrary, test } from './support';
import { button } from './support/stage';

test.use({ viewport: { width: 1440, height: 900 } });

const library = {
  songs: [
    { title: 'Anchor', pages: ['One', 'Two'], track: 'tone-8s.mp3', cuesMs: [2000] },
    { title: 'Beacon' },
  ],
  setlists: [{ name: 'Friday', songs: ['Anchor', 'Beacon'] }],
};

const getFirstField = (page) => page.getByRole('textbox').first();
const moveInHistory = (page, delta) => page.evaluate((steps) => history.go(steps), delta);

async function editFriday(page) {
  await seedLibrary(page, library);
  await page.getByText('Create/Edit Setlist').click();
  await page.getByRole('button', { name: /^Friday/ }).click();
  await getFirstField(page).fill('Friday, late');
}

async function openNewItem(page, name) {
  await button(page, 'New').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

for (const editor of ['song', 'lyrics', 'setlist', 'auto-turn']) {
  test(`every way out of a changed ${editor} editor asks first`, async ({ page }) => {
    await seedLibrary(page, library);
    await openNewItem(page, `New ${editor}`);
    if (editor === 'auto-turn') await page.getByRole('button', { name: /^Anchor/ }).click();
    // Valid both as a name and as a cue time.
    await getFirstField(page).fill('00:03.0');
    const editorUrl = page.url();

    for (const leave of [
      () => button(page, 'Back').click(),
      () => button(page, 'Songs').click(),
      () => button(page, 'Pedal').click(),
      () => moveInHistory(page, -1),
      () => moveInHistory(page, -1),
    ]) {
      await leave();
      await button(page, 'Keep editing').click();
      await expect(getFirstField(page)).toHaveValue('00:03.0');
      await expect(page).toHaveURL(editorUrl);
    }

    const dialog = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await dialog).type()).toBe('beforeunload');
    await (await dialog).dismiss();
  });
}

test('discarding after the browser’s Back returns to the previous screen', async ({ page }) => {
  await editFriday(page);
  await moveInHistory(page, -1);
  await button(page, 'Discard changes').click();
  await expect(page).toHaveURL('/edit-setlists');
  await expect(page.getByText('Friday, late')).toBeHidden();
});

test('discarding after a rail link follows the link', async ({ page }) => {
  await editFriday(page);
  await button(page, 'Songs').click();
  await button(page, 'Discard changes').click();
  await expect(page).toHaveURL('/songs');
  await expect(page.getByTestId('song-list')).toContainText('Anchor');
});

test('the browser’s Back asks in a reloaded editor', async ({ page }) => {
  await openNewItem(page, 'New setlist');
  await expect(page).toHaveURL('/setlist/new');
  await page.reload();
  await getFirstField(page).fill('Saturday');
  await moveInHistory(page, -1);
  await button(page, 'Keep editing').click();
  await expect(getFirstField(page)).toHaveValue('Saturday');
});

test('a history jump stops at a changed editor under the current screen', async ({ page }) => {
  await editFriday(page);
  const editorUrl = page.url();
  await openNewItem(page, 'New song');
  await expect(page).toHaveURL('/song/new');
  await moveInHistory(page, -2);
  await expect(getFirstField(page)).toHaveValue('Friday, late');
  await expect(page).toHaveURL(editorUrl);
});

test('the browser’s Back asks between two editors with the same address', async ({ page }) => {
  await openNewItem(page, 'New setlist');
  await openNewItem(page, 'New setlist');
  await getFirstField(page).fill('Saturday');
  await moveInHistory(page, -1);
  await button(page, 'Keep editing').click();
  await expect(getFirstField(page)).toHaveValue('Saturday');
});
