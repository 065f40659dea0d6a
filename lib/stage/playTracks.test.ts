import { LOAD_MS, openStage } from '@/dev/testing/openStage';

import { promptCaption } from './captions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

test('a track that ends rewinds and keeps the page, and one next moves on in silence', async () => {
  const { pedal, shown, players } = await openStage(['Cued', 'Short']);
  await pedal('playStop');
  await wait(60_000);
  expect([shown(), players[0].positionMs()]).toEqual(['Cued 3/3 stopped', 0]);
  await pedal('next');
  await wait(1000);
  expect([shown(), players[1].isPlaying]).toEqual(['Short 1/1 stopped', false]);
});

test('the coming track is loaded ahead, so it starts with no wait', async () => {
  const { pedal, players } = await openStage(['Short', 'Cued']);
  await pedal('next', 'playStop');
  expect(players.map(({ isPlaying }) => isPlaying)).toEqual([false, true]);
});

test('five quick skips leave the title, the lyrics and the track in agreement', async () => {
  const { pedal, shown, players, stage } = await openStage([
    'Short',
    'Wordless',
    'Short',
    'Wordless',
    'Short',
    'Uncued',
  ]);
  await pedal('next', 'next', 'playStop', 'next', 'next', 'next', 'playStop');
  await wait(LOAD_MS);
  expect(shown()).toBe('Uncued 1/2 playing');
  const sounding = players.filter(({ isPlaying }) => isPlaying);
  expect(sounding.map(({ durationMs }) => durationMs)).toEqual([
    stage.state().song.audio.durationMs,
  ]);
});

test('100 song changes hold two players at most, and leaving releases them all', async () => {
  const { stage, players, close } = await openStage(['Short', 'Cued', 'Uncued', 'Cut', 'Wordless']);
  const held = () => players.filter(({ isReleased }) => !isReleased).length;
  for (let change = 1; change <= 100; change += 1) {
    stage.dispatch({ type: 'jump', index: change % 5 });
    await wait((change * 17) % 100);
    expect(held()).toBeLessThanOrEqual(2);
  }
  close();
  await wait(1000);
  expect([held(), jest.getTimerCount()]).toEqual([0, 0]);
});

test('a missing file is reported at once, and no track at all only on play', async () => {
  const { pedal, stage, shown } = await openStage(['Lost', 'Acoustic']);
  expect(stage.state().track).toBe('missing');
  await pedal('playStop', 'next');
  expect(shown()).toBe('Lost 2/2 stopped');
  await pedal('next');
  expect(stage.state().track).toBe('none');
  await pedal('next', 'playStop');
  expect([shown(), stage.state().track]).toEqual(['Acoustic 2/2 stopped', 'missing']);
});

test('a track that fails part-way keeps the page, and is tried afresh on the next visit', async () => {
  const { pedal, stage, shown, players } = await openStage(['Cued', 'Cued']);
  await pedal('playStop');
  await wait(11_000);
  players[0].emit('failed');
  expect([shown(), stage.state().track]).toEqual(['Cued 2/3 stopped', 'missing']);
  await pedal('next', 'next', 'playStop');
  await wait(LOAD_MS);
  expect([players[0].isReleased, players[1].isPlaying]).toEqual([true, true]);
});

test('an interruption keeps page and position, says so, and play carries on', async () => {
  const { pedal, stage, shown, players } = await openStage(['Short', 'Cued']);
  await pedal('next', 'playStop', 'next');
  await wait(3000);
  players[1].emit('interrupted');
  await wait(60_000);
  expect(shown()).toBe('Cued 2/3 interrupted');
  expect(promptCaption(stage.state())).toBe('Interrupted – press play to carry on');
  await pedal('playStop');
  expect([shown(), players[1].positionMs()]).toEqual(['Cued 2/3 playing', 3000]);
});

test('a track plays at its level; muted, it is silent and still turns pages', async () => {
  const { pedal, stage, shown, players, library, ids } = await openStage(['Short', 'Cued']);
  await library.save([
    { kind: 'song', record: { ...library.get('song', ids.songs.Cued), trackLevel: 0.4 } },
  ]);
  await pedal('next', 'playStop');
  expect(players[1].volume).toBe(0.4);
  stage.dispatch({ type: 'settings', settings: { ...stage.state().settings, muted: true } });
  await wait(10_000);
  expect([players[1].volume, shown()]).toEqual([0, 'Cued 2/3 playing']);
});
