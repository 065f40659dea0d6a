import { lyricColors } from '@/constants/colors';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';
import { lyricsBodyProblem } from '@shared/lyricsBodyProblem';
import { documentOf, lyricColorNames } from '@shared/lyricsDocument';

const problemWith = (text) => lyricsBodyProblem(bodyFromPlainText(text));
const bodyOf = (...content) => JSON.stringify({ type: 'doc', content });
const marked = (mark) =>
  bodyOf({ type: 'paragraph', content: [{ type: 'text', text: 'la', marks: [mark] }] });

// Bands hold bodies in this shape, so every release must read it whole.
const storedBody =
  '{"type":"doc","content":[{"type":"paragraph","content":[{"type":"text","marks":[{"type":"lyricColor","attrs":{"name":"blue"}},{"type":"bold"},{"type":"italic"},{"type":"underline"}],"text":"Row"}]},{"type":"pageBreak"},{"type":"paragraph"}]}';

it('reads the stored format whole', () => {
  expect(documentOf(storedBody)).toEqual(JSON.parse(storedBody));
  expect(lyricsBodyProblem(storedBody)).toBeUndefined();
});

it('has a shade for every colour that can be stored', () => {
  expect(lyricColorNames).toEqual(Object.keys(lyricColors));
});

it.each([
  ['plain text', 'Row the boat'],
  ['cut-off JSON', storedBody.slice(0, -5)],
  ['no blocks', bodyOf()],
  ['an unknown block', bodyOf({ type: 'image' })],
  ['an unknown attribute', bodyOf({ type: 'paragraph', attrs: { align: 'right' } })],
  ['an empty text', bodyOf({ type: 'paragraph', content: [{ type: 'text', text: '' }] })],
  ['an unknown mark', marked({ type: 'link' })],
  ['a colour by value', marked({ type: 'lyricColor', attrs: { name: lyricColors.red.editor } })],
])('refuses %s, which the editor could not open whole', (_name, body) => {
  expect(lyricsBodyProblem(body)).toMatch(/Update the app/);
});

it('takes 100,000 characters, counting line ends and each emoji once', () => {
  expect(problemWith('🎸'.repeat(100_000))).toBeUndefined();
  expect(problemWith(`${'a'.repeat(100_000)}\n`)).toMatch(
    'These lyrics have 100,001 characters, and the limit is 100,000.',
  );
});

it('takes 200 pages, not counting empty ones', () => {
  expect(problemWith('la\n---\n---\n'.repeat(200))).toBeUndefined();
  expect(problemWith('la\n---\n'.repeat(201))).toMatch(
    'These lyrics have 201 pages, and the limit is 200.',
  );
});

it('rejects a body over 4 MB, measured with the escaping that the server stores', () => {
  const boldText = { type: 'text', text: 'a', marks: [{ type: 'bold' }] };
  const body = bodyOf({ type: 'paragraph', content: Array(65_000).fill(boldText) });
  expect(body.length).toBeLessThan(4_000_000);
  expect(lyricsBodyProblem(body)).toMatch('over the 4 MB limit');
});

it('accepts the largest unformatted body', () => {
  expect(problemWith('🎸\n'.repeat(50_000))).toBeUndefined();
});
