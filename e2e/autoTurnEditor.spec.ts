import { expect, seedLibrary, test, trackPath } from './support';
import { attachTrack } from './support/songEditor';
import { button, press } from './support/stage';

const pages = [
  'Lamps along the towpath',
  '[Chorus]\nRow me past the weir',
  'Morning on the lock gates',
];

async function openEditor(page, song = {}) {
  const ids = await seedLibrary(page, {
    songs: [{ title: 'Towpath', pages, track: 'tone-25s.mp3', ...song }],
  });
  const address = `/auto-turn/new?song=${ids.songs.Towpath}`;
  await page.goto(address);
  return { address, ids };
}

const cueTime = (page, number) => page.getByLabel(`Cue time for page ${number}`);
const cueRows = (page) => page.getByTestId('cue-row');
const seconds = (text) => Number(text.slice(3));
const clock = async (page) => seconds(await page.getByRole('timer').innerText());
const playsPast = (page, time) =>
  expect.poll(() => clock(page), { intervals: [50] }).toBeGreaterThan(time);

async function addCue(page, text) {
  await button(page, 'Add cue').click();
  await page.keyboard.type(text);
}

async function saveAndReopen(page, address) {
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/auto-turn/);
  await page.goto(address);
}

test('acceptance 5: invalid cues are rejected', async ({ page }) => {
  const { address } = await openEditor(page);
  await addCue(page, '20');
  await addCue(page, '10');
  await button(page, 'Save').click();

  await expect(cueRows(page).nth(1).getByRole('alert')).toContainText('increasing order');
  await expect(cueRows(page).nth(0).getByRole('alert')).toHaveCount(0);
  await expect(page.getByText('Not saved. Check the cue for page 3.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(page).not.toHaveURL(/auto-turn/);
  await page.goto(address);
  await expect(page.getByText('No cues yet')).toBeVisible();
});

test('each other fault shows at its row, and mended cues save', async ({ page }) => {
  const { address } = await openEditor(page);
  for (const text of ['soon', '1:05', '22']) await addCue(page, text);
  await button(page, 'Save').click();
  await expect(cueRows(page).getByRole('alert')).toHaveText([
    /Type a time/,
    /within the track/,
    /Too many cues/,
  ]);

  await cueTime(page, 2).fill('0:05,3');
  await button(page, 'Remove the cue for page 3').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveAndReopen(page, address);
  await expect(cueTime(page, 2)).toHaveValue('00:05.3');
  await expect(cueTime(page, 3)).toHaveValue('00:22.0');
});

test('the pedal and the corner stamp the playing track', async ({ page }) => {
  const { address } = await openEditor(page, { track: 'tone-25s.m4a' });
  await expect(button(page, 'Play')).toBeEnabled();
  await page.keyboard.press('Enter');

  async function stampAfter(time, number, mark) {
    await playsPast(page, time);
    const before = await clock(page);
    await mark();
    const stamped = seconds(await cueTime(page, number).inputValue());
    expect(stamped).toBeGreaterThanOrEqual(before);
    expect(stamped).toBeLessThan((await clock(page)) + 0.25);
    await expect(page.getByText(`${number}/3`)).toBeVisible();
    return stamped;
  }

  const first = await stampAfter(0.5, 2, () => page.keyboard.press('PageDown'));
  const undone = await stampAfter(first + 0.4, 3, () => page.keyboard.press('ArrowRight'));
  await page.keyboard.press('PageUp');
  await expect(cueRows(page)).toHaveCount(1);
  await expect(page.getByText('2/3')).toBeVisible();
  const second = await stampAfter(undone + 0.4, 3, () => page.mouse.click(370, 800));

  await page.keyboard.press('PageDown');
  await expect(page.getByText('no turn left to mark')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Play')).toBeVisible();
  expect(await clock(page)).toBeGreaterThanOrEqual(second);

  await saveAndReopen(page, address);
  expect(seconds(await cueTime(page, 2).inputValue())).toBe(first);
  expect(seconds(await cueTime(page, 3).inputValue())).toBe(second);
});

test('two switches play, mark, pause and take a mark again', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('footlines/pedal-map', '{"isTwoSwitch":true}'));
  await openEditor(page);
  await expect(button(page, 'Play')).toBeEnabled();
  await expect(page.getByText('Pedal plays, then marks page 2')).toBeVisible();
  await page.keyboard.press('PageDown');
  for (const number of [2, 3]) {
    await playsPast(page, (await clock(page)) + 0.5);
    await expect(page.getByText(`Pedal or corner marks page ${number}`)).toBeVisible();
    await page.keyboard.press('PageDown');
  }
  await expect(cueRows(page)).toHaveCount(2);

  await press(page, 'PageUp');
  await expect(button(page, 'Play')).toBeVisible();
  await expect(cueRows(page)).toHaveCount(2);
  await page.keyboard.press('PageUp');
  await expect(cueRows(page)).toHaveCount(1);
  await expect(page.getByRole('timer')).toHaveText(await cueTime(page, 2).inputValue());
  await expect(page.getByText('Pedal plays, then marks page 3')).toBeVisible();
});

test('the timeline seeks, a cue plays, and the end rewinds', async ({ page }) => {
  await openEditor(page, { cuesMs: [10_000, 23_000] });
  await expect(button(page, 'Play')).toBeEnabled();
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.click(x + width / 2, y + 22);
  await expect(page.getByRole('timer')).toHaveText(/00:12\.[45]/);
  await expect(page.getByText('2/3')).toBeVisible();

  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + 22, { steps: 8 });
  await expect(page.getByRole('timer')).toHaveText(/00:06\.[23]/);
  await page.mouse.up();
  await expect(page.getByText('1/3')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(cueTime(page, 2)).toHaveValue(/00:06\.[23]/);

  await button(page, 'Play from page 3').click();
  await playsPast(page, 23);
  await expect(page.getByRole('timer')).toHaveText('00:00.0');
  await button(page, 'Play').click();
  await playsPast(page, 0.2);
  await expect(page.getByText('1/3')).toBeVisible();
});

test('cues are nudged, shifted, cleared and brought back', async ({ page }) => {
  const { ids } = await openEditor(page, { cuesMs: [10_000, 20_000] });
  await button(page, 'Turn to page 2 0.1 s later').click();
  await button(page, 'Turn to page 3 0.1 s earlier').click();
  await button(page, 'Shift all').click();
  await page.getByLabel('Seconds').fill('11');
  await button(page, 'Earlier').click();
  await expect(page.getByText('cannot move that much earlier')).toBeVisible();
  await page.getByLabel('Seconds').fill('1,5');
  await button(page, 'Earlier').click();
  await button(page, 'Clear all').click();
  await expect(cueRows(page)).toHaveCount(0);
  await button(page, 'Undo last').click();

  await saveAndReopen(page, `/auto-turn/${ids.autoTurns.Towpath}`);
  await expect(cueTime(page, 2)).toHaveValue('00:08.6');
  await expect(cueTime(page, 3)).toHaveValue('00:18.4');
});

test('a nudge that turns the page leaves its button under the finger', async ({ page }) => {
  await openEditor(page, { pages: ['One line', 'la\n'.repeat(5)], cuesMs: [100] });
  await expect(page.getByTestId('stage-lyrics')).toHaveText('One line');
  const earlier = button(page, 'Turn to page 2 0.1 s earlier');
  const top = async () => (await cueRows(page).boundingBox()).y;
  const topBefore = await top();
  await earlier.click();
  await expect(page.getByTestId('stage-lyrics')).toContainText('la');
  expect(await top()).toBe(topBefore);
});

test('asks which song, and opens the cues that it has', async ({ page }) => {
  await openEditor(page, { cuesMs: [10_000] });
  await page.goto('/auto-turn/new');
  await expect(page.getByText('Which song?')).toBeVisible();
  await page.getByRole('button', { name: /Towpath/ }).click();
  await expect(cueTime(page, 2)).toHaveValue('00:10.0');

  await page.goto('/auto-turn/deleted-cues');
  await expect(page.getByText('Auto-turn not found')).toBeVisible();
});

for (const [song, explanation, fix, address] of [
  [{ track: undefined }, 'No track yet', 'Attach a track', /\/song\//],
  [{ trackMissing: true }, 'Track missing', 'Attach a track', /\/song\//],
  [{ pages: ['One verse'] }, 'Only one page', 'Add page breaks', /\/lyrics\/[\da-f]/],
  [{ pages: undefined }, 'No lyrics to turn', 'Write lyrics', /\/lyrics\/new\?song=/],
]) {
  test(`"${explanation}" leads to its fix`, async ({ page }) => {
    await openEditor(page, song);
    await expect(page.getByText(explanation, { exact: true })).toBeVisible();
    await button(page, fix).click();
    await expect(page).toHaveURL(address);
  });
}

test('an unedited editor shows the cues that a stacked editor saved', async ({ page }) => {
  await openEditor(page, { track: undefined });
  await button(page, 'Attach a track').click();
  await attachTrack(page, trackPath('tone-8s.mp3'));
  await button(page, 'Record cues').click();
  await addCue(page, '2');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit cues')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cueTime(page, 2)).toHaveValue('00:02.0');
});

test('a long page leaves the cues in view until it is expanded', async ({ page }) => {
  const longPage = Array.from({ length: 12 }, (_, index) => `Line ${index + 1}`).join('\n');
  await openEditor(page, { pages: [longPage, 'Two', 'Three'], cuesMs: [5000, 9000] });
  await expect(page.getByText('Line 12')).toBeAttached();
  await expect(cueRows(page).last()).toBeInViewport({ ratio: 1 });
  await button(page, 'Show the whole page').click();
  await expect(page.getByText('Line 12')).toBeInViewport();
});
