import { runSimulation } from './simulation';

test('five devices converge without losing an edit, despite faults and skewed clocks', async () => {
  const { errors, eventCounts } = await runSimulation({ seed: 1, operationCount: 250 });

  expect(errors).toEqual([]);
  for (const event of [
    'conflictCopies',
    'droppedMessages',
    'kills',
    'overlappingSyncs',
    'purges',
  ]) {
    expect(eventCounts[event]).toBeGreaterThan(0);
  }
});

test('five devices converge without losing an edit when the server is restored', async () => {
  const options = { seed: 2, operationCount: 150, restoresServer: true };
  const { errors, eventCounts } = await runSimulation(options);

  expect(errors).toEqual([]);
  expect(eventCounts.serverRestores).toBeGreaterThan(0);
});
