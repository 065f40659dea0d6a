import { expect, seedLibrary, test } from './support';

test.use({ viewport: { width: 1440, height: 900 } });

const library = {
  songs: [{ title: 'Anchor', pages: ['One', 'Two'], track: 'tone-8s.mp3', cuesMs: [2000] }],
  setlists: [{ name: 'Friday', songs: ['Anchor'] }],
};

const clickRailLink = (page, name) =>
  page.getByRole('navigation').getByRole('button', { name, exact: true }).click();

test('every screen loads from its address, with its own tab title', async ({ page }) => {
  const ids = await seedLibrary(page, library);
  for (const [url, expectedTitle] of [
    ['/songs', 'Songs · Footlines'],
    ['/setlists', 'Setlists · Footlines'],
    ['/edit-setlists', 'Create/Edit Setlist · Footlines'],
    ['/files', 'File Manager · Footlines'],
    ['/recently-deleted', 'Recently deleted · Footlines'],
    ['/band', 'Band · Footlines'],
    ['/pedal', 'Pedal Setup · Footlines'],
    [`/setlist/${ids.setlists.Friday}`, 'Friday · Edit Setlist · Footlines'],
    [`/song/${ids.songs.Anchor}`, /Song · Footlines$/],
    [`/lyrics/${ids.lyrics.Anchor}`, /Lyrics · Footlines$/],
    [`/auto-turn/${ids.autoTurns.Anchor}`, /Auto-turn · Footlines$/],
    [`/perform?setlist=${ids.setlists.Friday}`, 'Performance · Footlines'],
    ['/no/such/page', 'Page not found · Footlines'],
  ]) {
    await page.goto(url);
    await expect(page).toHaveTitle(expectedTitle);
  }
});

test('Back and Forward retrace the screens that were visited', async ({ page }) => {
  await seedLibrary(page, library);
  const titles = ['Footlines', 'Songs · Footlines', 'Setlists · Footlines', /^Friday/];
  await clickRailLink(page, 'Songs');
  await clickRailLink(page, 'Setlists');
  await page.getByRole('button', { name: 'Edit Friday' }).click();
  await expect(page).toHaveTitle(titles.at(-1));

  for (const title of titles.slice(0, -1).reverse()) {
    await page.goBack();
    await expect(page).toHaveTitle(title);
  }
  for (const title of titles.slice(1)) {
    await page.goForward();
    await expect(page).toHaveTitle(title);
  }
});

test('the header’s Back leads Home from a screen opened by its address', async ({ page }) => {
  await page.goto('/setlist/new');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('Back returns to the tab that the site was opened at', async ({ page }) => {
  const newPage = await page.context().newPage();
  await newPage.goto('/files?tab=setlist');
  await clickRailLink(newPage, 'Songs');
  await expect(newPage).toHaveURL('/songs');
  await newPage.goBack();
  await expect(newPage).toHaveURL('/files?tab=setlist');
});

for (const linkName of ['Songs', 'Band']) {
  test(`Back returns from ${linkName} to a screen opened by its address`, async ({ page }) => {
    const newPage = await page.context().newPage();
    await newPage.goto('/pedal');
    await clickRailLink(newPage, linkName);
    await expect(newPage).toHaveTitle(`${linkName} · Footlines`);
    await newPage.goBack();
    await expect(newPage).toHaveTitle('Pedal Setup · Footlines');
    await newPage.goForward();
    await expect(newPage).toHaveTitle(`${linkName} · Footlines`);
  });
}

test('Back returns to the previous tab after a rail link closes a screen', async ({ page }) => {
  const newPage = await page.context().newPage();
  await newPage.goto('/setlists');
  await clickRailLink(newPage, 'Pedal');
  await expect(newPage).toHaveURL('/pedal');
  await clickRailLink(newPage, 'Songs');
  await expect(newPage).toHaveURL('/songs');
  await newPage.goBack();
  await expect(newPage).toHaveTitle('Setlists · Footlines');
});

test('Back closes the dialog of the tab that it leaves', async ({ page }) => {
  await seedLibrary(page, { songs: [{ title: 'Driftwood' }] });
  await clickRailLink(page, 'Files');
  await page.getByRole('button', { name: 'Delete Driftwood' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('alertdialog')).toBeHidden();
});
