import * as fc from 'fast-check';

import { createSongPage, LYRICS_HTML, LYRICS_TEXT, VERSES } from '@/dev/fixtures/webPages';
import { getSelectedText } from '@/lib/import/web/lineSelection';

import { extractText } from './extractText';

const getText = (source) => extractText({ source, isHtml: true }).text;

function getLyrics(source, isHtml = true) {
  const { text, lyricLineIndexes } = extractText({ source, isHtml });
  return getSelectedText(text.split('\n'), lyricLineIndexes);
}

const wrapEach = (tag, items) =>
  items.map((item) => `<${tag}>${item}</${tag.split(' ')[0]}>`).join('\n');
const versesHtml = VERSES.map((verse) => verse.join('<br>'));
const [firstVerse, chorus, lastVerse] = versesHtml;

describe('plain text', () => {
  test.each([
    ['<br> ends a line', 'One<br>\nTwo<BR/>Three</br>Four', 'One\nTwo\nThree\nFour'],
    ['repeated <br> ends a verse', 'One<br><br> <br>Two', 'One\n\nTwo'],
    ['a multi-line block is a verse', '<p>One<br>Two<br></p><p>Three</p>', 'One\nTwo\n\nThree'],
    ['a single-line block is a line', '<p>One<p>Two<p>&nbsp;<p>Three', 'One\nTwo\n\nThree'],
    ['inline tags join', '<b>Row</b> <i>me</i>\n  ho<a href="/">me</a>', 'Row me home'],
    ['a bold caption is a line', '<strong>Lyrics</strong>\n Row me home', 'Lyrics\nRow me home'],
    ['entities are decoded once', '&eacute;&#8217;&#x1F3B5;&#146; &amp;lt;', 'é’🎵’ &lt;'],
    ['escaped markup stays text', '&lt;script&gt;go()&lt;/script&gt;', '<script>go()</script>'],
    ['code and comments are dropped', 'A<script>"<p>B"</script><style>C</style><!-- D -->', 'A'],
    ['<pre> keeps chord alignment', '<pre>  G    D\r\nRow me home</pre>', '  G    D\nRow me home'],
  ])('%s', (_, html, expectedText) => {
    expect(getText(html)).toBe(expectedText);
  });

  test('a text/plain page is not parsed as HTML', () => {
    const source = '<b>One</b> &amp;\n\nTwo';
    expect(extractText({ source, isHtml: false }).text).toBe(source);
  });

  test.each([
    ['deep nesting', '<div>'.repeat(2000)],
    ['too many elements', '<img>'.repeat(200_001)],
    ['too many lines', 'a<br>'.repeat(100_001)],
  ])('rejects %s', (_, html) => {
    expect(() => getText(html)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
  });
});

describe('likely lyrics', () => {
  test.each([
    ['one block', `<div>${LYRICS_HTML}</div>`],
    ['no block of their own', LYRICS_HTML],
    ['a paragraph per verse', `<div>${wrapEach('p', versesHtml)}</div>`],
    [
      'an element per line',
      wrapEach(
        'div',
        VERSES.map((verse) => wrapEach('p', verse)),
      ),
    ],
    ['a numbered list', `<ol>${wrapEach('li', versesHtml)}</ol>`],
    ['<pre>', `<pre>${LYRICS_TEXT}</pre>`],
    ['source line breaks', `<div class="text">${LYRICS_TEXT}</div>`],
    [
      'annotation links',
      `<div>${versesHtml.map((verse) => `<a href="/note">${verse}</a>`).join('<br><br>')}</div>`,
    ],
    [
      'an indented chorus',
      `<p>${firstVerse}</p><blockquote>${chorus}</blockquote><p>${lastVerse}</p>`,
    ],
    ['a nested chorus', `<div>${firstVerse}<blockquote>${chorus}</blockquote>${lastVerse}</div>`],
    [
      'an advert between verses',
      `<p>${firstVerse}</p><div>Buy your tickets now</div>${wrapEach('p', [chorus, lastVerse])}`,
    ],
    [
      'a caption in their block',
      `<div><h4>Watch the video</h4>${LYRICS_HTML}<p>Thanks for reading</p></div>`,
    ],
    [
      'a comment that quotes a verse',
      `<div>${LYRICS_HTML}</div><div class="comment">${chorus}</div>`,
    ],
    [
      'credits in their block',
      `<div>Album: Low Tide<br>Views: 2898<br><br>${LYRICS_HTML}<br><br>Words and music by the band<br>© Example Music</div>`,
    ],
  ])('are selected exactly, with %s', (_, html) => {
    expect(getLyrics(createSongPage(html))).toBe(LYRICS_TEXT);
  });

  test('include labels and one-line verses', () => {
    const html = `<div><h3>Verse 1</h3>${wrapEach('p', [...versesHtml, 'Rowing home'])}</div>`;
    expect(getLyrics(createSongPage(html))).toBe(`Verse 1\n\n${LYRICS_TEXT}\n\nRowing home`);
  });

  test('include an inner verse that looks like metadata', () => {
    const html = wrapEach('p', [firstVerse, '1, 2, 3, 4<br>It’s 1999', chorus]);
    expect(getLyrics(createSongPage(html))).toContain('1, 2, 3, 4\nIt’s 1999');
  });

  test('are found in a script without spaces', () => {
    const lines = [
      '港の灯りが消える',
      '小舟を漕いで帰ろう',
      '波の音だけ残る',
      '朝まで歌っていよう',
    ];
    expect(getLyrics(createSongPage(`<p>${lines.join('<br>')}</p>`))).toBe(lines.join('\n'));
  });

  test('are found in a duet with a name before each line', () => {
    const lines = VERSES[0].map((line, index) => `${index % 2 ? 'Tenor' : 'Alto'}: ${line}`);
    expect(getLyrics(createSongPage(`<p>${lines.join('<br>')}</p>`))).toBe(lines.join('\n'));
  });

  test('are found in a text/plain page', () => {
    expect(getLyrics(LYRICS_TEXT, false)).toBe(LYRICS_TEXT);
  });

  test.each([
    ['an instrumental', '<p>This song is an instrumental.</p>'],
    [
      'a list of links',
      VERSES.flat()
        .map((line) => `<a href="/song">${line}</a><br>`)
        .join(''),
    ],
    [
      'an article',
      wrapEach(
        'p',
        VERSES.map((verse) => verse.join(', ')),
      ),
    ],
  ])('are not found in %s', (_, html) => {
    expect(getLyrics(createSongPage(html))).toBe('');
  });
});

describe('for any markup', () => {
  const tagName = fc.constantFrom(
    'a href=x',
    'b',
    'br',
    'div',
    'li',
    'nav',
    'p',
    'pre',
    'svg',
    'td',
  );
  const fragment = fc.oneof(
    tagName.map((name) => `<${name}>`),
    tagName.map((name) => `</${name}>`),
    fc.constantFrom(
      ...versesHtml,
      LYRICS_TEXT,
      '[Chorus]',
      '&nbsp;',
      '&#10;',
      '&#xD800;',
      '\r',
      '<',
      '&',
    ),
    fc.string({ unit: 'binary' }),
  );
  const page = fc.record({
    source: fc.array(fragment, { maxLength: 80, size: 'max' }).map((parts) => parts.join('')),
    isHtml: fc.boolean(),
  });
  const options = { seed: 7, numRuns: 300 };

  test('every lyric index refers to a non-blank line', () => {
    fc.assert(
      fc.property(page, (content) => {
        const { text, lyricLineIndexes } = extractText(content);
        const lines = text.split('\n');
        expect(lyricLineIndexes.filter((index) => !lines[index]?.trim())).toEqual([]);
      }),
      options,
    );
  });

  test('the text has no leading, trailing or repeated blank line', () => {
    fc.assert(
      fc.property(page, (content) => {
        expect(extractText(content).text).not.toMatch(/^\n|\n$|\n{3}/);
      }),
      options,
    );
  });
});
