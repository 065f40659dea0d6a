import { openStage } from '@/dev/testing/openStage';

import { previewLabel, previewLine, timeLeftCaption } from './captions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

test('pages turn on the very millisecond of each cue', async () => {
  const { pedal, shown } = await openStage(['Cued']);
  await pedal('next', 'playStop');
  for (const [ms, page] of [
    [0, 1],
    [9999, 1],
    [1, 2],
    [9999, 2],
    [1, 3],
  ]) {
    await wait(ms);
    expect(shown()).toBe(`Cued ${page}/3 playing`);
  }
});

test('a manual turn holds until the next cue, where the formula takes over', async () => {
  const { pedal, shown } = await openStage(['Cued']);
  await pedal('playStop', 'next', 'next');
  await wait(9999);
  expect(shown()).toBe('Cued 3/3 playing');
  await wait(1);
  expect(shown()).toBe('Cued 2/3 playing');
  await pedal('prev');
  await wait(9999);
  expect(shown()).toBe('Cued 1/3 playing');
  await wait(1);
  expect(shown()).toBe('Cued 3/3 playing');
});

test('cues left over after a lyric edit show no page that does not exist', async () => {
  const { pedal, shown } = await openStage(['Cut', 'Cued']);
  await pedal('playStop');
  await wait(5000);
  expect(shown()).toBe('Cut 2/2 playing');
});

test('auto-turn can be off, and catches up when it is turned on', async () => {
  const { pedal, shown, stage } = await openStage(['Cued'], { autoTurnEnabled: false });
  await pedal('playStop');
  await wait(21_000);
  expect(shown()).toBe('Cued 1/3 playing');
  stage.dispatch({
    type: 'settings',
    settings: { ...stage.state().settings, autoTurnEnabled: true },
  });
  expect(shown()).toBe('Cued 3/3 playing');
});

test('a long page’s steps are spread over its time, the last page’s up to the end', async () => {
  const { pedal, stage, measure } = await openStage(['Cued']);
  measure([4, 1, 2]);
  await pedal('playStop');
  const firstSeenAt = {};
  stage.subscribe(() => {
    const { page, step, positionMs } = stage.state();
    firstSeenAt[`${page}.${step}`] ??= positionMs;
  });
  await wait(24_000);
  const lastStepMs = Math.ceil((20_000 + stage.state().durationMs) / 2);
  expect(firstSeenAt).toMatchObject({
    '0.1': 2500,
    '0.2': 5000,
    '0.3': 7500,
    '1.0': 10_000,
    '2.0': 20_000,
    '2.1': lastStepMs,
  });
});

test('a timed step never pulls back a singer who is ahead', async () => {
  const { pedal, stage, measure } = await openStage(['Cued']);
  measure([2, 3, 1]);
  await pedal('playStop', 'next', 'next', 'next');
  await wait(6000);
  expect(stage.state()).toMatchObject({ page: 1, step: 1 });
  await wait(8000);
  expect(stage.state()).toMatchObject({ page: 1, step: 1 });
  await wait(3000);
  expect(stage.state()).toMatchObject({ page: 1, step: 2 });
});

test('the page is right after timers have slept behind a locked screen', async () => {
  const { pedal, shown, players } = await openStage(['Cued']);
  await pedal('playStop');
  jest.setSystemTime(Date.now() + 11_000);
  jest.advanceTimersToNextTimer();
  expect(shown()).toBe('Cued 2/3 playing');
  jest.setSystemTime(Date.now() + 20_000);
  players[0].emit('ended');
  expect(shown()).toBe('Cued 3/3 stopped');
});

test('a clock that slips back passes no cue twice, but a real seek is followed', async () => {
  const { pedal, shown, players } = await openStage(['Cued']);
  await pedal('playStop');
  await wait(10_000);
  await pedal('next');
  await players[0].seekTo(9300);
  await wait(2000);
  expect(shown()).toBe('Cued 3/3 playing');
  await players[0].seekTo(2000);
  await wait(500);
  expect(shown()).toBe('Cued 1/3 playing');
});

test('the foot counts down to the coming line, then names the next song', async () => {
  const { pedal, stage } = await openStage(['Cued', 'Short']);
  const captions = () =>
    [previewLabel, previewLine, timeLeftCaption].map((of) => of(stage.state()));
  expect(captions()).toEqual(['Next page', 'Two', '0:25']);
  await pedal('playStop');
  await wait(4000);
  expect(captions()).toEqual(['Turns in 0:06', 'Two', '−0:21']);
  await pedal('next');
  expect(captions()).toEqual(['Turns in 0:16', 'Three', '−0:21']);
  await wait(16_000);
  expect(captions()).toEqual(['Next song', 'Short', '−0:05']);
});

test('on a long page the countdown targets the next step, then the cue', async () => {
  const { pedal, stage, measure } = await openStage(['Cued']);
  measure([2, 1, 1]);
  await pedal('playStop');
  expect(previewLabel(stage.state())).toBe('Turns in 0:05');
  await pedal('next');
  expect(previewLabel(stage.state())).toBe('Turns in 0:10');
});
