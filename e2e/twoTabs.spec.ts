import { expect, seedLibrary, test } from './support';
import { button } from './support/stage';

const library = {
  songs: [{ title: 'Anchor' }, { title: 'Beacon' }, { title: 'Compass' }],
  setlists: [{ name: 'Friday', songs: ['Anchor', 'Beacon', 'Compass'] }],
};

test.use({ viewport: { width: 820, height: 900 } });

async function openTab(context, url) {
  const tab = await context.newPage();
  await tab.goto(url);
  return tab;
}

async function deleteItem(tab, name) {
  await button(tab, `Delete ${name}`).click();
  await button(tab.getByRole('alertdialog'), 'Delete').click();
  await expect(tab.getByText(`Deleted “${name}”`)).toBeVisible();
}

test('the pending count includes a song saved in another tab', async ({ page, context }) => {
  await seedLibrary(page, library);
  await expect(page.getByText(/4 changes/)).toBeVisible();
  const otherTab = await openTab(context, '/song/new');
  await otherTab.getByRole('textbox', { name: 'Title' }).fill('Driftwood');
  await button(otherTab, 'Save').click();
  await expect(page.getByText(/5 changes/)).toBeVisible();
});

test('a tab that missed a notification does not undo the other tab’s write', async ({
  page,
  context,
}) => {
  await context.addInitScript(() => (BroadcastChannel.prototype.postMessage = () => undefined));
  const ids = await seedLibrary(page, library);
  const otherTab = await openTab(context, '/files');
  await deleteItem(otherTab, 'Anchor');
  await page.goto('/recently-deleted');
  const deletedRows = page.getByTestId('deleted-row');
  await expect(deletedRows).toHaveText([/Anchor/]);

  await deleteItem(otherTab, 'Beacon');
  await expect(deletedRows).toHaveText([/Anchor/]);
  await button(page, 'Restore Anchor').click();
  await expect(deletedRows).toHaveText([/Beacon/]);

  await page.goto(`/setlist/${ids.setlists.Friday}`);
  await expect(page.getByTestId('setlist-song')).toHaveText([/Anchor/, /Compass/]);
});

test('an open editor keeps a rename made in another tab', async ({ page, context }) => {
  const ids = await seedLibrary(page, library);
  await page.goto(`/song/${ids.songs.Anchor}`);
  await page.getByRole('textbox', { name: 'Artist' }).fill('The Tides');

  const otherTab = await openTab(context, '/files');
  await button(otherTab, 'Rename Anchor').click();
  await otherTab.getByRole('textbox', { name: 'Title' }).fill('Anchors Away');
  await otherTab.keyboard.press('Enter');
  const row = otherTab.getByTestId('file-row').filter({ hasText: 'Anchors Away' });
  await expect(row).toBeVisible();

  await button(page, 'Save').click();
  await expect(row).toContainText('The Tides');
});

test('two tabs that edit one field keep both versions', async ({ page, context }) => {
  const ids = await seedLibrary(page, library);
  await page.goto(`/setlist/${ids.setlists.Friday}`);
  const otherTab = await openTab(context, `/setlist/${ids.setlists.Friday}`);
  await page.getByRole('textbox', { name: 'Name' }).fill('Early set');
  await otherTab.getByRole('textbox', { name: 'Name' }).fill('Late set');

  for (const tab of [otherTab, page]) {
    await button(tab, 'Save').click();
    await expect(button(tab, 'Save')).toBeHidden();
  }

  await page.goto('/files?tab=setlist');
  await expect(page.getByTestId('file-row')).toHaveText([/^Early set/, /^Late set \(conflict\)/]);
});

test('the Song editor reports a deletion in another tab', async ({ page, context }) => {
  const ids = await seedLibrary(page, library);
  await page.goto(`/song/${ids.songs.Anchor}`);
  await expect(button(page, 'Save')).toBeVisible();
  await deleteItem(await openTab(context, '/files'), 'Anchor');
  await expect(page.getByText('This song was deleted elsewhere')).toBeVisible();
});
