import { expect, seedLibrary, test } from './support';
import { button, tapCorner } from './support/stage';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));

// No two rows are alike, so a row that a step repeats can be told from a new one.
const AWKWARD_PAGES = [
  'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogochmw',
  times(250, (n) => `WAVE${n},`).join(' '),
  times(200, (n) => `Rope${n}.`).join('\n'),
  [
    '[A label long enough to wrap on a narrow telephone]',
    '[Cmaj7]I [F#m7b5]saw the har[Bbsus4]bour burning [G] [D/F#]',
    '[Am]החזיקי בחבל ותני לנמל ללכת',
    'أمسك الحبل ودع الميناء يذهب بعيداً',
    '夜のフェリーよ、私を向こう岸へ運んでおくれ。',
    'रात की नाव मुझे उस पार ले चलो',
    'Sing 👩‍👩‍👧‍👦🎸🇬🇧 along',
  ].join('\n'),
];

async function perform(page, song) {
  const ids = await seedLibrary(page, { songs: [{ title: 'Night Ferry', ...song }] });
  await page.goto(`/perform?song=${ids.songs['Night Ferry']}`);
  const lyrics = page.getByTestId('stage-lyrics');
  await expect(lyrics).not.toBeEmpty();
  return lyrics;
}

/** Each piece of text on show, as the browser drew it. */
function drawnText(lyrics) {
  return lyrics.evaluate((area) => {
    const room = area.getBoundingClientRect();
    const mark = document.querySelector('[data-testid="more-mark"]')?.getBoundingClientRect();
    const walker = document.createTreeWalker(area, NodeFilter.SHOW_TEXT);
    const pieces = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const range = new Range();
      range.setStart(node, 0);
      range.setEnd(node, node.data.trimEnd().length);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      const size = parseFloat(getComputedStyle(node.parentElement).fontSize);
      // Some fonts' boxes are twice their size, with the excess left blank.
      const blank = Math.max(0, bottom - top - size * 1.2) / 2;
      const isWhole =
        left >= Math.max(0, room.left) &&
        right <= Math.min(innerWidth, room.right) &&
        top + blank >= room.top &&
        bottom - blank <= Math.min(innerHeight, mark?.top ?? room.bottom);
      pieces.push({ text: node.data.trim(), left, right, top, size, isWhole });
    }
    return pieces;
  });
}

for (const [width, height, isLargest] of [
  [320, 568, false],
  [844, 390, false],
  [390, 844, true],
  [1440, 900, true],
]) {
  const scale = isLargest ? 'largest' : 'default';
  test(`no word is cut off at ${width}×${height}, at the ${scale} scale`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    const lyrics = await perform(page, { pages: [...AWKWARD_PAGES, 'The end'] });
    if (isLargest) {
      await button(page, 'Stage settings').click();
      const larger = button(page, 'Larger text');
      await expect(async () => {
        await larger.click({ force: true });
        expect(await larger.isDisabled()).toBe(true);
      }).toPass({ intervals: [50] });
      await page.keyboard.press('Escape');
      await expect(larger).toBeHidden();
    }

    for (const typed of AWKWARD_PAGES) {
      const seen = new Set();
      for (let hasMore = true; hasMore;) {
        const pieces = await drawnText(lyrics);
        expect(pieces.filter(({ isWhole, size }) => !isWhole || size < 12)).toEqual([]);
        expect(Math.max(...pieces.map(({ size }) => size))).toBeGreaterThanOrEqual(20);
        if (seen.size > 0) expect(seen).toContain(pieces[0].text);
        for (const { text } of pieces) seen.add(text);

        hasMore = await page.getByTestId('more-mark').isVisible();
        const before = await lyrics.textContent();
        await tapCorner(page);
        await expect(lyrics).not.toHaveText(before);
      }
      const shown = [...seen].join('');
      const words = typed.match(/[^\s[\]]+/g);
      expect(words.filter((word) => !shown.includes(word))).toEqual([]);
    }
    await expect(page.getByTestId('page-indicator')).toHaveText('5/5');
  });
}

test('styles, labels, chords and direction are drawn, and a turn needs one frame', async ({
  page,
}) => {
  const text = (words, mark) => ({ type: 'text', text: words, marks: mark && [mark] });
  const line = (...content) => ({ type: 'paragraph', content });
  const content = [
    line(text('[Chorus]')),
    line(text('[G] [D]')),
    line(text('Row [Am7]'), text('home', { type: 'bold' })),
    line(text('soft ', { type: 'italic' }), text('slow', { type: 'underline' }), text(' [laughs]')),
    line(text('gold', { type: 'lyricColor', attrs: { name: 'gold' } })),
    line(text('הנמל')),
    { type: 'pageBreak' },
    ...times(15, (n) => line(text(`Rope${n}`))),
  ];
  const lyrics = await perform(page, { body: JSON.stringify({ type: 'doc', content }) });

  await expect(lyrics.getByText('home')).toHaveCSS('font-weight', '800');
  await expect(lyrics.getByText('soft')).toHaveCSS('font-style', 'italic');
  await expect(lyrics.getByText('slow')).toHaveCSS('text-decoration-line', 'underline');
  await expect(lyrics.getByText('gold')).toHaveCSS('color', 'rgb(255, 214, 10)');
  const drawn = Object.fromEntries((await drawnText(lyrics)).map((piece) => [piece.text, piece]));
  expect(drawn.Chorus.size).toBeLessThan(drawn.Row.size * 0.6);
  expect(drawn.Am7.size).toBeLessThan(drawn.Row.size * 0.6);
  expect(Math.abs(drawn.Am7.left - drawn.home.left)).toBeLessThan(2);
  expect(drawn.Am7.top).toBeLessThan(drawn.home.top);
  expect(390 - drawn['הנמל'].right).toBeCloseTo(drawn.Row.left, 0);

  await page.mouse.dblclick(drawn.Row.left + 10, drawn.Row.top + 20);
  expect(await page.evaluate(() => getSelection().toString())).toBe('');
  await expect(page.getByTestId('page-indicator')).toHaveText('1/2');

  await button(page, 'Stage settings').click();
  await page.getByRole('switch', { name: 'Hide chords' }).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(lyrics).toHaveText('CHORUS Row home soft slow [laughs] gold הנמל', {
    useInnerText: true,
  });

  await page.evaluate(() => {
    const getLyricsHtml = () => document.querySelector('[data-testid="stage-lyrics"]').outerHTML;
    const record = () => requestAnimationFrame(() => (window.firstFrame ??= getLyricsHtml()));
    new MutationObserver(record).observe(document.querySelector('[data-testid="page-indicator"]'), {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await page.keyboard.press('PageDown');
  await expect(lyrics).toContainText('Rope15');
  const firstFrame = await (await page.waitForFunction(() => window.firstFrame)).jsonValue();
  expect((await drawnText(lyrics))[0].size).toBeLessThan(drawn.Row.size);
  expect(await lyrics.evaluate((area) => area.outerHTML)).toBe(firstFrame);
});
