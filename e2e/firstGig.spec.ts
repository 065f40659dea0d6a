import { expect, test, trackPath } from './support';
import { typePages } from './support/lyricsEditor';
import { attachTrack } from './support/songEditor';
import { button, expectPlace, press, watchAudio } from './support/stage';

const harbour = {
  title: 'Harbour Lights',
  track: 'tone-25s.mp3',
  pages: ['Lamps along the pier', 'Nets hung out to dry', 'Row me home'],
};
const tide = { title: 'Low Tide', track: 'tone-25s.m4a', pages: ['Mud and moon', 'Boats asleep'] };
const kite = { title: 'Red Kite', track: 'tone-8s.mp3', pages: ['Over the ridge', 'And away'] };
const runningOrder = [kite, harbour, tide];

const secondsOf = (time) => Number(time.slice(3));
const clock = async (page) => secondsOf(await page.getByRole('timer').innerText());

/** Marks each turn by pedal as the track plays, and returns the cues in seconds. */
async function recordCues(page, pageCount) {
  await expect(button(page, 'Play')).toBeEnabled();
  await press(page, 'Enter');
  const cues = [];
  for (let number = 2; number <= pageCount; number++) {
    await expect
      .poll(() => clock(page), { intervals: [100] })
      .toBeGreaterThan((cues.at(-1) ?? 0) + 2);
    await press(page, 'PageDown');
    cues.push(secondsOf(await page.getByLabel(`Cue time for page ${number}`).inputValue()));
  }
  return cues;
}

async function addSong(page, { title, track, pages }) {
  await button(page, 'New').click();
  await page.getByRole('button', { name: /^New song/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Note' }).fill(`Drums count in ${title}`);
  await attachTrack(page, trackPath(track));
  await button(page, 'Write lyrics').click();
  await typePages(page, pages);
  await button(page, 'Save').click();
  await button(page, 'Record cues').click();
  const cues = await recordCues(page, pages.length);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit cues')).toBeVisible();
  await button(page, 'Save').click();
  return cues;
}

/** From now on, notes the playing track's time as each page comes up. */
function watchTurns(page) {
  return page.getByTestId('page-indicator').evaluateHandle((indicator) => {
    const turns = [];
    new MutationObserver(() => {
      turns.push(window.tracks.find(({ paused }) => !paused)?.currentTime);
    }).observe(indicator, { characterData: true, childList: true, subtree: true });
    return turns;
  });
}

async function playThrough(page, { title, pages }, cues) {
  await expectPlace(page, title, `1/${pages.length}`);
  await expect(page.getByText(`Drums count in ${title}`)).toBeVisible();
  await expect(page.getByTestId('stage-lyrics')).toContainText(pages[0]);
  const watched = await watchTurns(page);
  await press(page, 'Enter');
  await expect(page.getByTestId('stage-lyrics')).toHaveText(pages.at(-1), { timeout: 30_000 });

  const turns = await watched.jsonValue();
  const cuesPassed = turns.map((time) => cues.filter((cue) => cue <= time).length);
  expect(cuesPassed).toEqual(cues.map((_, index) => index + 1));
  await press(page, 'PageDown');
}

test('a new band adds three songs, plays them as a setlist, and keeps it all', async ({ page }) => {
  test.slow();
  await watchAudio(page);
  await page.reload();
  const cues = new Map();
  for (const song of [harbour, tide, kite]) cues.set(song, await addSong(page, song));

  await page.getByText('Create/Edit Setlist').click();
  await button(page, 'New setlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('The Old Mill');
  await button(page, 'Add songs').click();
  for (const { title } of runningOrder) await page.getByRole('checkbox', { name: title }).click();
  await button(page, 'Add 3 songs').click();
  await button(page, 'Save').click();
  await expect(button(page, 'New setlist')).toBeVisible();
  await button(page, 'Back').click();

  async function playSet() {
    for (const song of runningOrder) await playThrough(page, song, cues.get(song));
    await expect(page.getByRole('heading', { name: 'End of set' })).toBeVisible();
  }

  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await page.locator(':focus').allInnerTexts()).toEqual([
      expect.stringMatching(/^Execute Setlist/),
    ]);
  }).toPass({ intervals: [50], timeout: 20_000 });
  await press(page, 'Enter');
  await expect(page.getByRole('button', { name: /^The Old Mill/ })).toBeVisible();
  await press(page, 'Enter');
  await playSet();

  await page.goto('/');
  await page.getByTestId('setlist-toolbar').press('Enter');
  await playSet();
});
