import { parseSongText } from './parseSongText';

const parseLyrics = (text) => parseSongText(text, 'Song.txt')[0].lines.join('\n').trim();

describe('a word that is also a section name', () => {
  test.each([
    ['within a verse', 'I am flying\nSolo\nOver the bay'],
    ['at the start of a verse', 'Row me home\n\nSolo\nOver the bay'],
    ['at the end of a verse', 'I am flying\nsolo...\n\nRow me home'],
    ['when it is repeated', 'I am flying\nSolo\nSolo\nSolo'],
    ['in upper-case lyrics', 'I AM FLYING\nSOLO\nOVER THE BAY'],
    ['among bracketed labels', '[Verse]\nI am flying\nSolo'],
    ['after a sung line', 'Meet me on the\nBridge\nAt midnight'],
  ])('is sung %s', (_, text) => {
    expect(parseLyrics(text)).toBe(text);
  });

  test.each([
    ['a chord sheet', 'G7\nFlying\nC\nSolo\nD\nHome', '[G7]Flying\n[C]Solo\n[D]Home'],
    ['a ChordPro chorus', '{soc}\nSolo\nOver the bay\n{eoc}', '[Chorus]\nSolo\nOver the bay'],
    ['LRC', '[00:01.00]Flying\n[00:02.00]Solo\n[00:03.00]Home', 'Flying\nSolo\nHome'],
  ])('is sung in %s', (_, text, expected) => {
    expect(parseLyrics(text)).toBe(expected);
  });

  test('does not turn a singer’s line above it into metadata', () => {
    expect(parseLyrics('Title: Low Tide\nAnn: Row\n\nSolo\nHome')).toBe('Ann: Row\n\nSolo\nHome');
  });

  test.each([
    ['between verses', 'Row\n\nSolo\n\nSail', '[Solo]'],
    ['above chords without words', 'Row\nSolo\nG  D  Em\n\nSail', '[Solo]'],
    ['above another label', 'Row\nSolo\nChorus\nSail', '[Solo]'],
    ['above another ambiguous label', 'Row\n\nSolo\nBridge\nSail', '[Solo]\n[Bridge]'],
    ['with a colon', 'Row\nSolo:\nSail', '[Solo]'],
    ['in parentheses', 'Row\n(Solo)\nSail', '[Solo]'],
    ['in upper case among mixed-case lyrics', 'Row\nSOLO\nSail', '[SOLO]'],
    ['in a ChordPro comment', '{t:One}\nRow\n{c:Solo}\nSail', '[Solo]'],
    ['above the verse that it names', 'Row\n\nBridge\nSail', '[Bridge]'],
    ['in a song without blank lines', 'Row\nChorus\nHome\nBridge\nSail', '[Bridge]'],
    ['above a remark', 'Row\n\nSolo\n(same chords as the verse)', '[Solo]'],
    ['above a bar count', 'Row\n\nSolo\n8 bars', '[Solo]'],
    ['above chords and a repeat count', 'Row\n\nSolo\nAm  G\nx4', '[Solo]'],
    ['above inline chords with a remark', '{t:One}\nRow\n\nSolo\n[Am] [G] (twice)', '[Solo]'],
    ['above chords with bar lines', 'Row\nSolo\n| G | D |\nSail', '[Solo]'],
    ['at the start of a verse, among bare labels', 'Chorus\nRow\n\nSolo\nAm  G\nOoh', '[Solo]'],
    ['at the end of a verse, among bare labels', 'Chorus\nRow\nSolo\n\nSail', '[Solo]'],
    ['within a verse, among bare labels', 'Verse\nRow\nBridge\nSail', '[Bridge]'],
    ['without a timestamp in LRC', '[00:01.00]Row\nBridge\n[00:03.00]Sail', '[Bridge]'],
  ])('is a label %s', (_, text, expectedLabel) => {
    expect(parseLyrics(text)).toContain(expectedLabel);
  });

  test('is one label when it repeats the name of its ChordPro section', () => {
    expect(parseLyrics('{start_of_bridge}\nBridge\nSail\n{end_of_bridge}')).toBe('[Bridge]\nSail');
  });
});

describe('a word that is also a chord name', () => {
  const chordVerse = 'G   D7\nRow me home\n\n';

  test.each([
    ['within verses', 'Give me\nA\nReason\n\nHere I\nAm'],
    ['at the start of verses', 'A\nLittle more\n\nHm\nRow me home'],
    ['in a spelled word', 'We like to\nD\nA\nN\nC\nE\nAll night'],
  ])('is sung %s in a song without chords', (_, text) => {
    expect(parseLyrics(text)).toBe(text);
  });

  test.each([
    ['among inline chords', '[G]Give me\nA\n[D]Reason', '[G]Give me\nA\n[D]Reason'],
    ['below its own chord', 'G\nHere I\nC\nAm\nD\nAgain', '[G]Here I\n[C]Am\n[D]Again'],
  ])('is sung %s in a chord sheet', (_, verse, expected) => {
    expect(parseLyrics(chordVerse + verse)).toContain(expected);
  });

  test.each([
    ['above the first line of a verse', 'A\nSail on\nHome', '[A]Sail on\nHome'],
    ['above every line of a verse', 'A\nSail on\nA\nHome', '[A]Sail on\n[A]Home'],
    ['as the only chord change of a verse', 'Well I\nA\nwoke up', 'Well I\n[A]woke up'],
    ['below a remark', '(softly)\nAm\nSail on', '(softly)\n[Am]Sail on'],
    ['as the final chord', 'Sail on\nA', 'Sail on\n[A]'],
    ['as the second of two final chords', 'E\nSail on\nD\nA', '[E]Sail on\n[D]\n[A]'],
    ['when it is indented', 'Home\n     A\nSail on', 'Home\nSail [A]on'],
    ['in a verse without words', 'Outro:\nD\nA', '[Outro]\n[D]\n[A]'],
    ['before the first words of a verse', 'D\nA\nG\nSail', '[D]\n[A]\n[G]Sail'],
    ['at the end of an instrumental passage', 'G\nSail\nG  D\nA', '[G]Sail\n[G] [D]\n[A]'],
  ])('is a chord %s in a chord sheet', (_, verse, expected) => {
    expect(parseLyrics(chordVerse + verse)).toContain(expected);
  });

  test.each([
    ['Am\nRow\nE\nSail', '[Am]Row\n[E]Sail'],
    ['Oh\nAm\nRow\nE\nSail', 'Oh\n[Am]Row\n[E]Sail'],
    ['A\nRow\n\nE\nSail\n\nA\nHome', '[A]Row\n\n[E]Sail\n\n[A]Home'],
    ['Intro\nG\nC\n\nG\nRow', '[Intro]\n[G]\n[C]\n\n[G]Row'],
    ['G\nRow\n\nA\nSail', '[G]Row\n\n[A]Sail'],
  ])('is a chord in %j, which has one chord on each chord line', (text, expected) => {
    expect(parseLyrics(text)).toBe(expected);
  });
});
