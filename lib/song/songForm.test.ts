import { advanceBase, editsBetween, formOf, songFormSchema } from './songForm';

const saved = formOf({ title: 'Low Tide', note: 'Capo 2', trackLevel: 0.8 });
const problemWith = (edits) =>
  songFormSchema.safeParse({ ...saved, ...edits }).error?.issues[0].message;

test('a new song starts blank at full level, and a silent one stays silent', () => {
  expect(formOf(undefined)).toMatchObject({ title: '', note: '', lyricsId: '', trackLevel: 1 });
  expect(formOf({ title: 'Low Tide', trackLevel: 0 }).trackLevel).toBe(0);
});

test('only changed fields are edits', () => {
  expect(editsBetween(saved, saved)).toStrictEqual({});
  const edits = { artist: 'The Night Ferries', trackLevel: 0.5 };
  expect(editsBetween(saved, { ...saved, ...edits })).toStrictEqual(edits);
});

test('an emptied note and a full level are taken off the song', () => {
  const edits = editsBetween(saved, { ...saved, note: '', trackLevel: 1 });
  expect(edits).toStrictEqual({ note: undefined, trackLevel: undefined });
});

test('a title is required, and a note is one short line', () => {
  expect(problemWith({})).toBeUndefined();
  expect(problemWith({ title: '  ' })).toBe('Enter a title.');
  expect(problemWith({ note: 'a'.repeat(121) })).toBe('Keep the note to 120 characters.');
  expect(songFormSchema.parse({ ...saved, note: 'In G\nCapo 2' }).note).toBe('In G Capo 2');
});

test('the merge base follows the stored song only in unedited fields', () => {
  const stored = { ...saved, artist: 'Other tab', note: 'Other tab' };
  const edited = { ...stored, note: 'This tab' };
  expect(advanceBase(saved, stored, edited)).toEqual({ ...saved, artist: 'Other tab' });
});
