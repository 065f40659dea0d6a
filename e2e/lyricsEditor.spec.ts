import { CLIPBOARD_LINES, CLIPBOARDS } from '@/dev/fixtures/clipboards';

import { expect, fillDisk, seedLibrary, test } from './support';
import { lyricsText, pressTool, saveLyrics, typePages } from './support/lyricsEditor';
import { button } from './support/stage';

const lines = (page) => lyricsText(page).locator('p').allTextContents();
const breakLabels = (page) =>
  lyricsText(page)
    .getByRole('separator')
    .evaluateAll((breaks) => breaks.map(({ ariaLabel }) => ariaLabel));

const getPreview = (page) => page.getByRole('region', { name: 'On stage' });

async function visitLyrics(page, song) {
  const ids = await seedLibrary(page, { songs: [{ title: 'Low Tide', ...song }] });
  await page.goto(`/lyrics/${ids.lyrics['Low Tide']}`);
  return ids;
}

async function openLyrics(page, pages = ['']) {
  await visitLyrics(page, { pages });
  await lyricsText(page).click();
}

async function saveAndReopen(page) {
  const address = page.url();
  await saveLyrics(page);
  await page.goto(address);
  await lyricsText(page).click();
}

function paste(page, formats) {
  return lyricsText(page).evaluate((text, entries) => {
    const clipboardData = new DataTransfer();
    entries.forEach(([type, data]) => clipboardData.setData(type, data));
    text.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, Object.entries(formats));
}

test('new lyrics take the title of their song and reach its stage in one save', async ({
  page,
}) => {
  const { songs } = await seedLibrary(page, { songs: [{ title: 'Low Tide' }] });
  await page.goto(`/lyrics/new?song=${songs['Low Tide']}`);
  await expect(page.getByLabel('Title')).toHaveValue('Low Tide');
  await expect(lyricsText(page)).toBeFocused();
  await typePages(page, ['Lamps along the pier\nNets hung out to dry', 'Row me home']);
  await saveLyrics(page);

  await page.goto(`/perform?song=${songs['Low Tide']}`);
  await expect(page.getByTestId('page-indicator')).toHaveText('1/2');
  await page.keyboard.press('PageDown');
  await expect(page.getByTestId('stage-lyrics')).toHaveText('Row me home');
});

test('styles, colours, spaces, right-to-left text and markup survive a save', async ({ page }) => {
  const awkward = ['  G     D  ', 'שיר של ערב', '', '</script><b>la</b> *clap* `${la}` \\n'];
  await openLyrics(page);
  await typePages(page, [awkward.join('\n'), '']);
  for (const style of ['Bold', 'Italic', 'Underline']) {
    await pressTool(page, style);
    await expect(page.getByRole('switch', { name: style })).toBeChecked();
    await page.keyboard.type(style);
    await pressTool(page, style);
  }
  await button(page, 'Colour').click();
  await pressTool(page, 'Gold');
  await page.keyboard.type('Gold');
  await button(page, 'Colour').click();
  await pressTool(page, 'No colour');
  await page.keyboard.type('Plain');
  await saveAndReopen(page);

  expect(await lines(page)).toEqual([...awkward, 'BoldItalicUnderlineGoldPlain']);
  expect(await breakLabels(page)).toEqual(['Page 2']);
  await expect(lyricsText(page).locator('strong')).toHaveText('Bold');
  await expect(lyricsText(page).locator('em')).toHaveText('Italic');
  await expect(lyricsText(page).locator('u')).toHaveText('Underline');
  await expect(lyricsText(page).locator('[data-lyric-color=gold]')).toHaveText('Gold');
});

test('stray breaks get no number, and the preview follows the caret', async ({ page }) => {
  const empty = 'Empty page, not shown';
  await page.setViewportSize({ width: 1440, height: 900 });
  await openLyrics(page);
  await typePages(page, ['', 'First verse', '', 'Second verse', '']);
  await expect.poll(() => breakLabels(page)).toEqual(['Page 1', empty, 'Page 2', empty]);

  const preview = page.getByRole('region', { name: 'On stage' });
  await expect(preview).toContainText(/2\/2.*Second verse/);
  await lyricsText(page).getByText('First verse').click();
  await expect(preview).toContainText(/1\/2.*First verse/);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1440, height: 900 },
]) {
  test(`the pedal and the corner zone page the preview at width ${viewport.width}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await visitLyrics(page, { pages: ['First verse', 'Second verse', 'Third verse'] });
    await expect(lyricsText(page)).toContainText('Third verse');
    await page.keyboard.press('PageDown');
    await expect(getPreview(page)).toContainText(/2\/3.*Second verse/);
    await page.mouse.click(viewport.width - 30, viewport.height - 60);
    await expect(getPreview(page)).toContainText(/3\/3.*Third verse/);
    await page.keyboard.press('ArrowLeft');
    await expect(getPreview(page)).toContainText(/2\/3.*Second verse/);
  });
}

test('arrow keys move the caret while typing, and turn pages again after Preview', async ({
  page,
}) => {
  await openLyrics(page, ['Row', 'Home']);
  await lyricsText(page).getByText('Row').click();
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.type('o');
  await button(page, 'Preview').click();
  await expect(getPreview(page)).toContainText(/1\/2Pedal or corner.*Roow/);
  await page.keyboard.press('ArrowRight');
  await expect(getPreview(page)).toContainText(/2\/2.*Home/);
  await button(page, 'Edit').click();
  await expect(button(page, 'Undo')).toBeEnabled();
});

test('Split at verses is one undo step', async ({ page }) => {
  await openLyrics(page);
  await page.keyboard.type('One\nTwo\n\nThree\n[Chorus]\nFour');
  await pressTool(page, 'Split at verses');
  await expect.poll(() => breakLabels(page)).toEqual(['Page 2', 'Page 3']);
  await pressTool(page, 'Undo');
  expect(await breakLabels(page)).toEqual([]);
  expect(await lines(page)).toEqual(['One', 'Two', '', 'Three', '[Chorus]', 'Four']);
});

test('Duplicate page copies the page at the caret with its marks, as one undo step', async ({
  page,
}) => {
  await openLyrics(page, ['Row', 'Home']);
  await lyricsText(page).getByText('Row').click();
  await page.keyboard.press('ControlOrMeta+b');
  await page.keyboard.type(' on');
  await pressTool(page, 'Duplicate page');
  await page.keyboard.type('Oh ');
  expect(await lines(page)).toEqual(['Row on', 'Oh Row on', 'Home']);
  await expect(lyricsText(page).locator('strong')).toHaveCount(2);

  await page.keyboard.press('ControlOrMeta+z');
  await page.keyboard.press('ControlOrMeta+z');
  expect(await lines(page)).toEqual(['Row on', 'Home']);
});

test('an added page marks the cues "Check timing" until they are saved again', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const ids = await visitLyrics(page, {
    pages: ['Row', 'Home'],
    track: 'tone-8s.mp3',
    cuesMs: [2000],
  });
  await expect(getPreview(page)).toContainText('2 pages and 1 cue match');
  await lyricsText(page).getByText('Row').click();
  await pressTool(page, 'Duplicate page');
  await expect(getPreview(page)).toContainText('Check timing');
  await saveLyrics(page);
  await expect(page.getByText('Saved, but check timing')).toBeVisible();

  const warning = page.getByRole('status').filter({ hasText: 'timed for 2 pages' });
  await page.goto(`/song/${ids.songs['Low Tide']}`);
  await expect(warning).toContainText('Check timing');
  await button(page, 'Edit cues').click();
  await expect(warning).toContainText('Save once the turns are right');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit cues')).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('pasting from a word processor or a web page keeps only the lines', async ({ page }) => {
  await openLyrics(page);
  for (const [source, { html, text }] of Object.entries(CLIPBOARDS)) {
    for (const formats of [{ 'text/html': html, 'text/plain': text }, { 'text/html': html }]) {
      await test.step(`${source}: ${Object.keys(formats)}`, async () => {
        await page.keyboard.press('ControlOrMeta+a');
        await paste(page, formats);
        expect.soft((await lines(page)).map((line) => line.trimEnd())).toEqual(CLIPBOARD_LINES);
        await expect(lyricsText(page).locator('a, strong, em, u')).toHaveCount(0);
      });
    }
  }
});

test('text dropped from another app keeps only the lines', async ({ page }) => {
  await openLyrics(page);
  await lyricsText(page).evaluate((element, html) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.setData('text/html', html);
    element.dispatchEvent(
      new DragEvent('drop', { dataTransfer, clientX: 30, clientY: 20, cancelable: true }),
    );
  }, CLIPBOARDS['a web page'].html);
  expect(await lines(page)).toEqual(CLIPBOARD_LINES);
});

test('a duplicate title is rejected, and the suggested one saves', async ({ page }) => {
  await seedLibrary(page, { songs: [{ title: 'Low Tide', pages: ['Row'] }] });
  await page.goto('/lyrics/new');
  await page.getByLabel('Title').fill('low tide ');
  await expect(page.getByText('You already have lyrics called')).toBeVisible();
  await button(page, 'Use “low tide (2)”').click();
  await saveLyrics(page);
});

test('a page break splits a line, keeps selected words and goes with Backspace', async ({
  page,
}) => {
  await openLyrics(page, ['Row home']);
  await page.keyboard.press('End');
  // The editor redraws the selection asynchronously, which can overwrite a press sent before it.
  for (const expectedSelection of ['e', 'me', 'ome', 'home']) {
    await page.keyboard.press('Shift+ArrowLeft');
    await expect(lyricsText(page).locator('.highlight-background')).toHaveText(expectedSelection);
  }
  await pressTool(page, 'Page break');
  expect(await lines(page)).toEqual(['Row ', 'home']);
  expect(await breakLabels(page)).toEqual(['Page 2']);

  await page.keyboard.press('Backspace');
  expect(await breakLabels(page)).toEqual([]);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+Enter');
  expect(await breakLabels(page)).toEqual(['Page 1']);
  expect(await lines(page)).toEqual(['Row ', 'home']);
});

test('undo stops at the lyrics as opened, and only a real change asks before leaving', async ({
  page,
}) => {
  await openLyrics(page, ['Row']);
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.keyboard.type('s');
  await pressTool(page, 'Undo');
  await page.keyboard.press('ControlOrMeta+z');
  expect(await lines(page)).toEqual(['Row']);

  await pressTool(page, 'Redo');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect(await lines(page)).toEqual(['Rows']);

  await pressTool(page, 'Undo');
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/lyrics/);
});

test('a paste keeps only lines from elsewhere, and everything from this editor', async ({
  page,
}) => {
  await openLyrics(page);
  await paste(page, {
    'text/html': '<h1><a href="/la">One</a><br><b>Two</b></h1><p>Three</p>',
    'text/plain': 'One\r\nTwo\r\n\r\n---\r\nThree',
  });
  expect(await lines(page)).toEqual(['One', 'Two', '', 'Three']);
  await expect(lyricsText(page).locator('a, strong')).toHaveCount(0);

  for (const key of ['a', 'b', 'x', 'v']) await page.keyboard.press(`ControlOrMeta+${key}`);
  await saveAndReopen(page);
  expect(await lines(page)).toEqual(['One', 'Two', '', 'Three']);
  expect(await breakLabels(page)).toEqual(['Page 2']);
  await expect(lyricsText(page).locator('strong')).toHaveText(['One', 'Two', 'Three']);
});

test('a missing title and too many pages are refused with the reason', async ({ page }) => {
  await page.goto('/lyrics/new');
  await lyricsText(page).click();
  await paste(page, { 'text/plain': 'la\n---\n'.repeat(200) + 'la' });
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();

  await page.getByLabel('Title').fill('The Long One');
  await button(page, 'Save').click();
  await expect(page.getByText('These lyrics have 201 pages, and the limit is 200.')).toBeVisible();
  expect(await lines(page)).toHaveLength(201);
});

test('a title of one long word leaves Save on the screen', async ({ page }) => {
  const title = 'La'.repeat(60);
  const { lyrics } = await seedLibrary(page, { songs: [{ title, pages: ['la'] }] });
  await page.goto(`/lyrics/${lyrics[title]}`);
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a failed write keeps the text, and the next save stores it', async ({ page }) => {
  await openLyrics(page);
  await typePages(page, ['Lamps along the pier', 'Row me home']);
  const freeSpace = await fillDisk(page);
  await button(page, 'Save').click();
  await expect(page.getByText('storage is full')).toBeVisible();
  expect(await lines(page)).toEqual(['Lamps along the pier', 'Row me home']);

  await freeSpace();
  await saveAndReopen(page);
  expect(await lines(page)).toEqual(['Lamps along the pier', 'Row me home']);
});

test('the caret stays in view when a keyboard takes most of the screen', async ({ page }) => {
  await openLyrics(page);
  await page.keyboard.type(`${'la\n'.repeat(30)}Last line`);
  for (const [width, height] of [
    [390, 480],
    [320, 290],
    [844, 150],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(lyricsText(page).getByText('Last line')).toBeInViewport({ ratio: 0.7 });
  }
});
