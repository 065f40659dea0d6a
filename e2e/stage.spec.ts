import { expect, seedLibrary, test } from './support';
import { audioOf, button, expectPlace, press, tapCorner, watchAudio } from './support/stage';

const pages = ['Quarter to the hour', '[Chorus]\n[G]Hold the rope', 'Morning finds the engine'];
const MISSING = 'Track missing – lyrics only';

async function openSong(page, song = {}) {
  await watchAudio(page);
  await seedLibrary(page, { songs: [{ title: 'Night Ferry', pages, ...song }] });
  await page.getByRole('button', { name: 'Start Playback' }).click();
  await page.getByTestId('song-list').getByText('Night Ferry').click();
  await expectPlace(page, 'Night Ferry', '1/3');
}

test('acceptance 2: corner zone turns the page', async ({ page }) => {
  await openSong(page);
  await tapCorner(page);
  await expectPlace(page, 'Night Ferry', '2/3');
  await expect(page.getByTestId('stage-lyrics')).toContainText('Hold the rope');

  const { width, height } = page.viewportSize();
  for (const [x, y] of [
    [0.5, 0.5],
    [0.05, 0.95],
    [0.84, 0.95],
    [0.95, 0.84],
  ]) {
    await page.mouse.click(width * x, height * y);
  }
  await expectPlace(page, 'Night Ferry', '2/3');
  await page.mouse.click(width * 0.86, height * 0.86);
  await expectPlace(page, 'Night Ferry', '3/3');
  await button(page, 'Previous page').click();
  await expectPlace(page, 'Night Ferry', '2/3');
});

test('acceptance 3: pedal turns the page', async ({ page }) => {
  await openSong(page);
  await press(page, 'PageDown', 'ArrowRight', 'PageUp');
  await expectPlace(page, 'Night Ferry', '2/3');

  const beforeTheNextFrame = await page.evaluate(async () => {
    window.dispatchEvent(new KeyboardEvent('keydown', { key: 'PageDown' }));
    await Promise.resolve();
    return document.querySelector('[data-testid="stage-lyrics"]').textContent;
  });
  expect(beforeTheNextFrame).toContain('Morning');
});

test('acceptance 4: auto-turn follows the cues', async ({ page }) => {
  await openSong(page, { track: 'tone-25s.mp3', cuesMs: [10_000, 20_000] });
  await page.getByTestId('page-indicator').evaluate((indicator) => {
    window.turns = [];
    new MutationObserver(() => window.turns.push(window.tracks[0].currentTime)).observe(indicator, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await press(page, 'Enter');
  await expect(page.getByTestId('stage-preview')).toHaveText(/^Turns in 0:\d\dHold the rope$/);
  await page.waitForFunction(() => window.tracks[0].currentTime >= 21, null, {
    polling: 200,
    timeout: 45_000,
  });
  await expectPlace(page, 'Night Ferry', '3/3');
  const turns = await page.evaluate(() => window.turns);
  expect(turns.map((seconds) => Math.floor(seconds / 10))).toEqual([1, 2]);

  await expect.poll(() => audioOf(page)).toMatchObject([{ paused: true, currentTime: 0 }]);
  await expectPlace(page, 'Night Ferry', '3/3');
});

test('acceptance 11: missing track, removed from the device', async ({ page }) => {
  await openSong(page, { track: 'tone-8s.mp3', trackMissing: true });
  await expect(page.getByText(MISSING)).toBeVisible();
  await press(page, 'Enter', 'PageDown');
  await expect(page.getByText(MISSING)).toBeVisible();
  await expectPlace(page, 'Night Ferry', '2/3');
});

test('the title plays, an interruption pauses, and leaving a playing track asks first', async ({
  page,
}) => {
  await openSong(page, { track: 'tone-25s.m4a' });
  await page.getByTestId('stage-title').click();
  await press(page, 'PageDown');
  await page.waitForFunction(() => window.tracks[0].currentTime > 0.2);

  await page.evaluate(() => window.tracks[0].pause());
  await expect(page.getByText('Interrupted – press play to carry on')).toBeVisible();
  const [{ currentTime }] = await audioOf(page);
  await press(page, 'Enter');
  await expect.poll(() => audioOf(page)).toMatchObject([{ paused: false, muted: false }]);
  expect((await audioOf(page))[0].currentTime).toBeGreaterThanOrEqual(currentTime);
  await expectPlace(page, 'Night Ferry', '2/3');

  for (const attempt of [1, 2]) {
    await page.evaluate(() => history.back());
    await button(page, 'Keep playing').click();
    await expect(page, `after Back ${attempt}`).toHaveURL(/perform/);
  }
  await press(page, 'PageDown');
  await expectPlace(page, 'Night Ferry', '3/3');
  expect(await audioOf(page)).toMatchObject([{ paused: false }]);

  await button(page, 'Exit').click();
  await button(page, 'Stop and leave').click();
  await expect(page.getByTestId('song-list')).toBeVisible();
  await expect.poll(() => audioOf(page)).toEqual([]);
});

test('a file that will not play says so at once, and the screen is kept awake', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const addressOf = URL.createObjectURL;
    URL.createObjectURL = ({ type }) => addressOf(new Blob(['not audio'], { type }));
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({ count: (window.wakeLocks += 1) });
  });
  await openSong(page, { track: 'tone-8s.mp3' });
  await expect(page.getByText(MISSING)).toBeVisible();
  await page.waitForFunction(() => window.wakeLocks === 1);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.waitForFunction(() => window.wakeLocks === 2);
  await press(page, 'PageDown');
  await expectPlace(page, 'Night Ferry', '2/3');
});

test('stage settings take effect at once, and are kept', async ({ page }) => {
  await openSong(page, { track: 'tone-25s.mp3', cuesMs: [500] });
  await button(page, 'Stage settings').click();
  await button(page, 'Larger text').click();
  for (const name of ['Preview', 'Hide chords', 'Stage guard', 'Mute']) {
    await page.getByRole('switch', { name }).click();
  }
  await button(page, 'Close').click();
  await press(page, 'Enter');
  await expectPlace(page, 'Night Ferry', '2/3');
  await expect(page.getByTestId('stage-lyrics')).not.toContainText('G');
  await expect(page.getByTestId('stage-preview')).toBeHidden();
  await press(page, 'Enter');
  await expect(page.getByText('Press again to stop')).toBeVisible();
  expect(await audioOf(page)).toMatchObject([{ paused: false, muted: true }]);

  await page.getByTestId('stage-title').click();
  await expectPlace(page, 'Night Ferry', '1/3');
  await page.reload();
  await expect(page.getByText('Muted')).toBeVisible();
  await button(page, 'Stage settings').click();
  await expect(page.getByText('1.75×')).toBeVisible();
});

test('every frame of a reload has the stage’s dark background', async ({ page }) => {
  await openSong(page);
  await page.addInitScript(() => {
    window.backgroundColors = new Set();
    requestAnimationFrame(function recordBackground() {
      const color = document
        .elementsFromPoint(2, innerHeight - 2)
        .map((element) => getComputedStyle(element).backgroundColor)
        .find((backgroundColor) => backgroundColor !== 'rgba(0, 0, 0, 0)');
      window.backgroundColors.add(color);
      requestAnimationFrame(recordBackground);
    });
  });
  await page.reload();
  await expect(page.getByTestId('stage-lyrics')).toContainText('Quarter');
  expect(await page.evaluate(() => [...window.backgroundColors])).toEqual(['rgb(10, 10, 10)']);
});

test('the URL stays on Performance throughout a reload', async ({ page }) => {
  await openSong(page);
  const expectedUrl = page.url();
  const urls = new Set();
  page.on('framenavigated', (frame) => urls.add(frame.url()));
  await page.reload();
  await expect(page.getByTestId('stage-lyrics')).toContainText('Quarter');
  expect([...urls]).toEqual([expectedUrl]);
});
