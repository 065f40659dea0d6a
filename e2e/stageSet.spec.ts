import { expect, seedLibrary, test } from './support';
import { audioOf, button, expectPlace, press, watchAudio } from './support/stage';

const library = {
  songs: [
    { title: 'Low Tide', pages: ['Mud', 'Sand'], track: 'tone-25s.mp3' },
    { title: 'Red Kite', pages: ['Wing'], track: 'tone-3s.mp3' },
    { title: 'Slow Signal', pages: ['Amber', 'Green'], track: 'tone-25s.m4a', cuesMs: [1500] },
    { title: 'Winter Fair', pages: ['Chestnuts', 'Lanterns'] },
  ],
  setlists: [
    { name: 'Empty', songs: [] },
    { name: 'Friday', songs: ['Low Tide', 'Red Kite', 'Slow Signal'] },
  ],
};

const sounding = async (page) => (await audioOf(page)).filter(({ paused }) => !paused).length;
const savedPlace = (page) =>
  page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/resume'));
    return JSON.parse(localStorage.getItem(key))?.point;
  });

test('two keys pick a setlist and play its three songs', async ({ page }) => {
  await watchAudio(page);
  await page.evaluate(() => {
    const map = { next: ['ArrowDown'], prev: ['ArrowUp'], playStop: [], isTwoSwitch: true };
    localStorage.setItem('footlines/pedal-map', JSON.stringify(map));
  });
  await seedLibrary(page, library);
  await page.getByRole('button', { name: 'Execute Setlist' }).click();
  await expect(page.getByText('Friday')).toBeVisible();

  await press(page, 'ArrowDown');
  await page.keyboard.down('ArrowDown');
  await expectPlace(page, 'Low Tide', '1/2');
  await page.keyboard.up('ArrowDown');
  expect(await sounding(page)).toBe(0);

  await press(page, 'ArrowDown');
  await expect.poll(() => sounding(page)).toBe(1);
  await press(page, 'ArrowDown');
  await expectPlace(page, 'Low Tide', '2/2');
  await page.keyboard.down('ArrowUp');
  await expect.poll(() => sounding(page)).toBe(0);
  await page.keyboard.up('ArrowUp');
  await press(page, 'ArrowDown', 'ArrowDown', 'ArrowDown');
  await expectPlace(page, 'Red Kite', '1/1');
  await expect(page.getByText('Song 2 of 3')).toBeVisible();
  expect(await sounding(page)).toBe(0);

  await press(page, 'ArrowDown');
  await expect(button(page, 'Stop Red Kite')).toBeVisible();
  await expect(button(page, 'Play Red Kite')).toBeVisible();
  await press(page, 'ArrowDown', 'ArrowDown');
  await expectPlace(page, 'Slow Signal', '2/2');
  expect(await sounding(page)).toBe(1);

  await press(page, 'ArrowDown', 'ArrowDown');
  await expect(page.getByRole('heading', { name: 'End of set' })).toBeVisible();
  expect(await sounding(page)).toBe(0);
});

test('a jump, a request and a restart all come back to the same place', async ({ page }) => {
  await seedLibrary(page, library);
  await page.getByRole('button', { name: 'Execute Setlist' }).click();
  await page.getByText('Friday').click();
  const sheet = page.getByRole('dialog');
  await button(page, 'Jump list').click();
  await sheet.getByText('Slow Signal').click();
  await press(page, 'PageDown');
  await expectPlace(page, 'Slow Signal', '2/2');

  await button(page, 'Jump list').click();
  await sheet.getByRole('textbox', { name: 'Search' }).fill('lanterns');
  await sheet.getByText('Winter Fair').click();
  await press(page, 'Enter', 'PageDown');
  await expectPlace(page, 'Winter Fair', '2/2');
  await expect(page.getByText('Track missing – lyrics only')).toBeVisible();
  await expect.poll(() => savedPlace(page)).toHaveProperty('request');
  await press(page, 'PageDown');
  await expectPlace(page, 'Slow Signal', '2/2');

  await expect.poll(() => savedPlace(page)).not.toHaveProperty('request');
  await page.reload();
  await expectPlace(page, 'Slow Signal', '2/2');
  await page.goto('/');
  await page.getByRole('button', { name: /Resume.*Slow Signal, page 2/ }).click();
  await expectPlace(page, 'Slow Signal', '2/2');
  await expect(button(page, 'Play Slow Signal')).toBeVisible();
  await button(page, 'Exit').click();
  await page.getByTestId('setlist-toolbar').click();
  await expectPlace(page, 'Low Tide', '1/2');
  await expect(page.getByText('Song 1 of 3')).toBeVisible();
});

test('an empty setlist, a song without lyrics and a dead link are explained', async ({ page }) => {
  const ids = await seedLibrary(page, {
    songs: [{ title: 'Intro' }],
    setlists: [{ name: 'Empty', songs: [] }],
  });
  for (const [query, heading] of [
    [`setlist=${ids.setlists.Empty}`, 'This setlist has no songs yet'],
    [`song=${ids.songs.Intro}`, 'This song has no lyrics'],
    ['song=gone', 'Song not found'],
  ]) {
    await page.goto(`/perform?${query}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  }
});
