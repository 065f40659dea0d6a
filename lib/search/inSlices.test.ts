import { visitInSlices } from './inSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSlowVisit() {
  const visited = [];
  const visit = (item) => {
    visited.push(item);
    jest.setSystemTime(Date.now() + 2);
  };
  const stop = visitInSlices([1, 2, 3, 4, 5], visit, () => visited.push('done'));
  return { visited, stop };
}

test('visits nothing at once, and everything in the end', () => {
  const { visited } = startSlowVisit();
  expect(visited).toEqual([]);
  jest.runAllTimers();
  expect(visited).toEqual([1, 2, 3, 4, 5, 'done']);
});

test('gives way between slices, where it can be stopped', () => {
  const { visited, stop } = startSlowVisit();
  jest.runOnlyPendingTimers();
  stop();
  jest.runAllTimers();
  expect(visited).toEqual([1, 2]);
});
