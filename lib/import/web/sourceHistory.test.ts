import { applyBodyChange, createSourceHistory } from './sourceHistory';

const [STORED_URL, IMPORTED_URL] = ['https://old.example/', 'https://new.example/'];

test.each([
  ['an import sets sourceUrl', ['imported'], IMPORTED_URL],
  ['an edit keeps it', ['imported', 'edited'], IMPORTED_URL],
  ['an undo reverts it', ['imported', 'original'], STORED_URL],
  ['typing after an undo leaves it reverted', ['imported', 'original', 'typed'], STORED_URL],
  ['a redo restores it', ['imported', 'original', 'imported'], IMPORTED_URL],
])('%s', (_, bodies, expectedUrl) => {
  const history = { ...createSourceHistory('original', STORED_URL), pendingUrl: IMPORTED_URL };
  expect(bodies.reduce(applyBodyChange, history).sourceUrl).toBe(expectedUrl);
});
