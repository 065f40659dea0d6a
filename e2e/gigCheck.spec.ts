import { expect, seedLibrary, test, trackPath } from './support';

const pages = ['First page', 'Second page'];
const songs = [
  { title: 'Anchor', pages, track: 'tone-3s.mp3', trackMissing: true },
  { title: 'Beacon' },
  { title: 'Compass', pages, track: 'tone-8s.mp3', cuesMs: [1000, 2000] },
];

const getGigCheckButton = (page) => page.getByRole('button', { name: /^Gig check for Friday/ });
const getProblemRow = (page, name) => page.getByRole('dialog').getByRole('button', { name });

async function openSetlists(page, titles) {
  const ids = await seedLibrary(page, { songs, setlists: [{ name: 'Friday', songs: titles }] });
  await page.getByText('Execute Setlist').click();
  return ids;
}

test('each problem opens the editor that fixes it', async ({ page }) => {
  const ids = await openSetlists(page, ['Anchor', 'Beacon', 'Compass']);
  for (const [problem, expectedUrl] of [
    [/Anchor.*Track missing/, `/song/${ids.songs.Anchor}`],
    [/Beacon.*No lyrics/, `/lyrics/new?song=${ids.songs.Beacon}`],
    [/Compass.*Check timing/, `/auto-turn/${ids.autoTurns.Compass}`],
  ]) {
    await getGigCheckButton(page).click();
    await getProblemRow(page, problem).click();
    await expect(page).toHaveURL(expectedUrl);
    await page.goBack();
  }
});

test('a setlist with problems opens in Performance with one tap', async ({ page }) => {
  await openSetlists(page, ['Anchor', 'Beacon']);
  await expect(getGigCheckButton(page)).toHaveText('2 to fix');
  await page.getByRole('button', { name: /^Friday/ }).click();
  await expect(page.getByTestId('stage-title')).toContainText('Anchor');
});

test('a setlist becomes ready when its missing track is attached again', async ({ page }) => {
  await openSetlists(page, ['Anchor']);
  await getGigCheckButton(page).click();
  await getProblemRow(page, /Track missing/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Replace track' }).click();
  await (await fileChooser).setFiles(trackPath('tone-3s.mp3'));
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(getGigCheckButton(page)).toHaveText('Ready');
});

test('the editor checks the songs on screen before they are saved', async ({ page }) => {
  await openSetlists(page, ['Anchor', 'Beacon']);
  await page.getByRole('button', { name: 'Edit Friday' }).click();
  await expect(page.getByRole('button', { name: '2 things to fix' })).toBeVisible();
  await page.getByTestId('setlist-song').first().click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('button', { name: '1 thing to fix' })).toBeVisible();
});
