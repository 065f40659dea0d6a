import { isChord, isChordLine } from '@/lib/reading/chords';
import { labelOf } from '@/lib/reading/labels';
import { sungText } from '@/lib/reading/sungText';

describe('isChord', () => {
  const chords =
    'G Am7 F#m7b5/C Bb E♭maj7 Dsus4 Cadd9 C6/9 AmM7 Ammaj7 E7(#9,b13) Bdim G+ Cø H7 N.C. (D) A*';
  test.each(chords.split(' '))('%s is a chord', (name) => expect(isChord(name)).toBe(true));

  const words = 'laughs Chorus Bridge Bass All End Ah Go Add Dad Amen Coda Hmm Hmmm Ano A, am x2';
  test.each(words.split(' '))('%s is not', (name) => expect(isChord(name)).toBe(false));
});

describe('isChordLine', () => {
  test.each(['[G]', '[G] [D]', '| [G] / / | [D] (x2)', 'Am F C G', 'G    C', '| G |', 'G7', 'F#m'])(
    '%s has nothing to sing',
    (line) => expect(isChordLine(line)).toBe(true),
  );

  test.each(['', '...', 'A', 'Am', 'A B C', 'A, B, C', 'Hm Hm', 'Ami, Ami', 'Am I', '[G]A'])(
    '"%s" is kept as words',
    (line) => expect(isChordLine(line)).toBe(false),
  );
});

test.each([
  ['[G]Row me [Am7]home', 'Row me home'],
  ['[G] Row [C] [D] me home [G]', 'Row me home'],
  ['har[D]bour[G] lights', 'harbour lights'],
  ['har[D][G] [C] bour', 'har bour'],
  ['Row  me [laughs] home', 'Row  me [laughs] home'],
  ['Row [me [G]home', 'Row [me home'],
  ['[Chorus]', '[Chorus]'],
  ['[G] | [D] x2', ''],
])('sungText of "%s" is "%s"', (line, sung) => expect(sungText(line)).toBe(sung));

test.each([
  ['[Chorus]', { name: 'Chorus' }],
  ['  [ Verse 2 ]: ', { name: 'Verse 2' }],
  ['[Chorus] x2', { name: 'Chorus x2' }],
  ['[פזמון]', { name: 'פזמון' }],
  ['[Intro] [G] [D]', { name: 'Intro', chords: '[G] [D]' }],
  ['[Am7]', undefined],
  ['[ ]', undefined],
  ['[All] Row me home', undefined],
])('labelOf "%s"', (line, label) => expect(labelOf(line)).toEqual(label));
