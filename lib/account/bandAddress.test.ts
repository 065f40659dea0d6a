import * as fc from 'fast-check';

import { bandAddress } from './bandAddress';

// Real accounts depend on these. If one fails, the code is wrong: never edit a value.
// The digests were worked out apart from this code, with Python's unicodedata and hashlib.
const frozenVectors = [
  ['ferries', 'ferries'],
  ['Blink-182', 'blink-182'],
  ['night_ferries', 'night_ferries'],
  ['Low.Tide', 'low.tide'],
  ['Straße', 'strasse'],
  ['ＡＢＢＡ', 'abba'],
  ['a'.repeat(63), 'a'.repeat(63)],
  ['a'.repeat(64), 'ffe054fe7ae0cb6dc65c3af9b61d5209f439851db43d0ba5997337df154668eb'],
  ['The Night Ferries', '6ba6997e2ea4b3eafcfde5131efc5bc566c407efb03a8ebb2dea72da99c245e3'],
  ['AC/DC', 'cacecbbbdfc86c40ac70dbf087b8d3a3362b6ebb50721e4747fe5dc3bc2193c8'],
  ['Guns N’ Roses', '9f2b4e32308a997d3cdb6d5a9d3bb217afbb266149250148b99d7212fb545db4'],
  ['Motörhead', '50469a1e64ae3da56a8c25346ab9a48770db170553f546f272b46a71fc1e43f1'],
  ['Кино', 'fd2a7646dfd3aa898d840a71e7029fefb2b5538db1731017267bc2afb2304156'],
  ['Чайф', '389bfa219173d7eae865e2fb968e4388e51076088b3f547caa5010c77aa07c36'],
  ['R.E.M.', '12d000663572a396d4ecbc4cac4425a200e3a02dd0529bd5a7e72af7dc49484e'],
  ['!!!', 'e84c538e7fe250730ef62de220c40dfa808d3008c0cdb437181564b88b8714b8'],
  ['+44', '23ead39c5af7f86bc6b2466a8ae10442c3663bdc4422723bc54def68caf184f6'],
  ['東京事変', '71c918f17e28f821836759831085b36032fa3dd19cbb329bbe330703fba7874e'],
  ['자우림', '7bd56d5a697ce4f632142ca5b8269ab72bd494a64bd9c127a05f1bf1ffcf0bc8'],
  ['Τρύπες', '86da7d9562fc9e2e7c76a368154a88dda30802fb92fa2bfb71ea2de58a037a00'],
  ['🎸❤️', '2263d519b3884b8d4be7b1ab175b438c100fb0112fc9521f92c8ec5cbef4410e'],
  ['“Low” Tide', '2710269d790e08d4f873742aa4b50146943ecf180ddf0196cbe992439103e7d7'],
];

const seeded = { seed: 20, numRuns: 500 };
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 120, size: 'max' }));
const textOf = (letters) => fc.string({ unit: fc.constantFrom(...letters), minLength: 1 });
const awkwardName = textOf("aAzZ09 .-/&'’´`öÖéßẞıIİiσςΣάΐкКйЙﬁＡ東한🎸\u0301\u0308\u00a0\u200b");

describe('bandAddress', () => {
  it.each(frozenVectors)('maps %s as it always has', (name, localPart) => {
    expect(bandAddress(name)).toBe(`${localPart}@bands.invalid`);
  });

  it.each([
    ['The Night Ferries', ['  the  NIGHT\tferries\n', 'The\u00a0Night\u3000Ferries\u200b']],
    ["Guns N' Roses", ['guns n’ roses', 'Guns N‘ Roses', 'Guns N` Roses', 'Guns Nʼ Roses']],
    ["Salt 'n' Tide", ['Salt ´n´ Tide', 'Salt ‚n‘ Tide']],
    ['Motörhead', ['MOTÖRHEAD', 'Moto\u0308rhead']],
    ['Кино', ['КИНО', '\u202aкино\u202c']],
    ['Kırmızı İp', ['KIRMIZI İP', 'kırmızı ip']],
    ['Τρύπες', ['ΤΡΥΠΕΣ']],
    ['Blink-182', ['Blink–182', 'Blink\u2011182']],
    ['❤', ['❤\ufe0f']],
  ])('knows %s however it is typed', (name, spellings) => {
    expect(spellings.map(bandAddress)).toEqual(spellings.map(() => bandAddress(name)));
  });

  it('keeps names that only look alike apart', () => {
    const digest = bandAddress('AC/DC').split('@')[0];
    const names = ['AC/DC', 'ACDC', 'AC DC', 'AC-DC', 'AC.DC', 'AC_DC', 'AC+DC', digest];
    names.push('Motörhead', 'Motorhead', 'Кино', 'Kino', "We're", 'Were', 'acdc@bands.invalid');
    expect(new Set(names.map(bandAddress)).size).toBe(names.length);
  });

  it('gives different words different addresses', () => {
    const word = textOf("abs0.-_/+@'öкй東🎸");
    const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
    fc.assert(
      fc.property(fc.uniqueArray(name, { minLength: 20 }), (names) => {
        expect(new Set(names.map(bandAddress)).size).toBe(names.length);
      }),
      { ...seeded, numRuns: 50 },
    );
  });

  it('always gives a lower-case ASCII address with a local part of at most 64', () => {
    const address = /^(?=[^@]{1,64}@)[a-z0-9_-]+(\.[a-z0-9_-]+)*@bands\.invalid$/;
    fc.assert(
      fc.property(anyText, (name) => address.test(bandAddress(name))),
      seeded,
    );
  });

  it.each([
    ['upper case', (name) => name.toUpperCase()],
    ['lower case', (name) => name.toLowerCase()],
    ['stray spaces', (name) => `  ${name.replace(/ (?=\w)/g, '  ')} `],
    ...['NFC', 'NFD', 'NFKC', 'NFKD'].map((form) => [form, (name) => name.normalize(form)]),
  ])('is unmoved by %s', (_, respell) => {
    const name = fc.oneof(awkwardName, anyText).map((rest) => `a${rest}`);
    fc.assert(
      fc.property(name, (typed) => bandAddress(respell(typed)) === bandAddress(typed)),
      seeded,
    );
  });
});
