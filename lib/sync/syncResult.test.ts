import { addResults, selectFirstResults, sortResults } from './syncResult';

const createSongResult = (name, outcome = 'downloaded') => ({ key: `song/${name}`, name, outcome });

const results = [
  createSongResult('Take 10'),
  createSongResult('Zenith', 'conflict'),
  createSongResult('Take 2', 'uploaded'),
  createSongResult('Yonder', 'rejected'),
  createSongResult('Été'),
  createSongResult('Breakers', 'conflict'),
  createSongResult('anchor'),
];

test('results sort by priority, then alphabetically', () => {
  const expectedNames = ['Yonder', 'Breakers', 'Zenith', 'anchor', 'Été', 'Take 2', 'Take 10'];
  expect(sortResults(results).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([1, 4, 7, 12])('the first %i results are a prefix of the sorted list', (maxCount) => {
  expect(selectFirstResults(results, maxCount)).toEqual(sortResults(results).slice(0, maxCount));
});

test('a routine result does not replace a conflict for the same record', () => {
  const conflict = createSongResult('Zenith', 'conflict');
  expect(addResults([conflict], [createSongResult('Zenith', 'uploaded')])).toEqual([conflict]);
});
