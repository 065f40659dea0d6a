import { openStage } from '@/dev/testing/openStage';

import { promptCaption } from './captions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

describe('turning', () => {
  test('next on the last page opens the next song, stopped, and previous goes back', async () => {
    const { pedal, shown, players } = await openStage(['Uncued', 'Cued']);
    await pedal('playStop', 'next', 'next');
    expect(shown()).toBe('Cued 1/3 stopped');
    expect(players.filter((player) => player.isPlaying)).toEqual([]);
    await pedal('prev', 'prev');
    expect(shown()).toBe('Uncued 1/2 stopped');
  });

  test('previous on page 1 does nothing while a track plays', async () => {
    const { pedal, shown } = await openStage(['Short', 'Cued']);
    await pedal('next', 'playStop', 'prev', 'prev');
    expect(shown()).toBe('Cued 1/3 playing');
  });

  test('stopping rewinds the track and shows page 1', async () => {
    const { pedal, shown, players } = await openStage(['Cued']);
    await pedal('playStop');
    await wait(12_000);
    await pedal('playStop');
    expect(shown()).toBe('Cued 1/3 stopped');
    expect([players[0].isPlaying, players[0].positionMs()]).toEqual([false, 0]);
  });

  test('the set ends on a card and never wraps; previous returns and play leaves', async () => {
    const { pedal, shown, players } = await openStage(['Uncued']);
    await pedal('playStop', 'next', 'next', 'next', 'next');
    expect([shown(), players[0].isPlaying]).toEqual(['endCard', false]);
    await pedal('prev');
    expect(shown()).toBe('Uncued 2/2 stopped');
    await pedal('next', 'playStop');
    expect(shown()).toBe('exit');
  });

  test('a song by itself is not cut short by one next too many', async () => {
    const { pedal, shown } = await openStage('Short');
    await pedal('playStop', 'next');
    expect(shown()).toBe('Short 1/1 playing');
    await wait(4000);
    await pedal('next');
    expect(shown()).toBe('endCard');
  });

  test('a song may be in a set twice', async () => {
    const { pedal, shown, stage, players } = await openStage(['Short', 'Short']);
    await pedal('playStop');
    await wait(1000);
    await pedal('next');
    expect([shown(), stage.state().index]).toEqual(['Short 1/1 stopped', 1]);
    await pedal('playStop');
    expect([players[0].isPlaying, players[0].positionMs()]).toEqual([true, 0]);
  });

  test('next and previous step through a long page, whose number stays the same', async () => {
    const { pedal, stage, measure } = await openStage(['Cued']);
    measure([3, 1, 1]);
    const places = [];
    for (const action of ['next', 'next', 'next', 'prev', 'prev']) {
      await pedal(action);
      places.push(`${stage.state().page}.${stage.state().step}`);
    }
    expect(places).toEqual(['0.1', '0.2', '1.0', '0.2', '0.1']);
    measure([1, 1, 1]);
    expect(stage.state()).toMatchObject({ page: 0, step: 0 });
  });

  test('a late measurement of the song before is ignored', async () => {
    const { pedal, stage, shown } = await openStage(['Short', 'Cued']);
    const { pages } = stage.state().song;
    await pedal('next');
    stage.dispatch({ type: 'measured', pages, stepCounts: [4] });
    await pedal('next');
    expect(shown()).toBe('Cued 2/3 stopped');
  });
});

describe('Stage guard', () => {
  test.each([
    ['playStop', 'Press again to stop', 'Wordless 1/1 stopped'],
    ['next', 'Press again for the next song', 'Cued 1/3 stopped'],
  ])('%s cuts a track only on a second press within 3 s', async (action, prompt, outcome) => {
    const { pedal, shown, stage } = await openStage(['Wordless', 'Cued'], { stageGuard: true });
    await pedal('playStop', action);
    expect(promptCaption(stage.state())).toBe(prompt);
    await wait(3600);
    expect(promptCaption(stage.state())).toBe('');
    await pedal(action, 'prev', action);
    expect(shown()).toBe('Wordless 1/1 playing');
    await wait(2900);
    await pedal(action);
    expect(shown()).toBe(outcome);
  });

  test('a tap, and a press with no track playing, act at once', async () => {
    const { pedal, shown, stage } = await openStage(['Short', 'Cued'], { stageGuard: true });
    await pedal('next', 'playStop');
    stage.press('playStop', 'hand');
    expect(shown()).toBe('Cued 1/3 stopped');
  });

  test.each([
    [true, 700, ['next'], '2/3'],
    [true, 701, ['next'], '3/3'],
    [true, 300, ['next', 'next'], '3/3'],
    [true, 300, ['prev'], '1/3'],
    [false, 100, ['next'], '3/3'],
  ])('on: %s; %i ms after an auto-turn, %j shows %s', async (stageGuard, ms, presses, page) => {
    const { pedal, shown } = await openStage(['Cued'], { stageGuard });
    await pedal('playStop');
    await wait(10_000 + ms);
    await pedal(...presses);
    expect(shown()).toBe(`Cued ${page} playing`);
  });
});

describe('a two-switch pedal', () => {
  const twoSwitch = { isTwoSwitch: true };

  test('next starts the track on page 1, then turns, then moves on', async () => {
    const { pedal, shown } = await openStage(['Uncued', 'Short'], twoSwitch);
    for (const then of ['Uncued 1/2 playing', 'Uncued 2/2 playing', 'Short 1/1 stopped']) {
      await pedal('next');
      expect(shown()).toBe(then);
    }
  });

  test('a finished one-page song can be left, and plays again on a new visit', async () => {
    const { pedal, shown } = await openStage(['Short', 'Cued'], twoSwitch);
    await pedal('next');
    await wait(4000);
    await pedal('next');
    expect(shown()).toBe('Cued 1/3 stopped');
    await pedal('prev', 'next');
    expect(shown()).toBe('Short 1/1 playing');
  });

  test.each(['Lost', 'Acoustic'])('next turns at once in %s, which cannot play', async (title) => {
    const { pedal, shown } = await openStage([title], twoSwitch);
    await pedal('next');
    expect(shown()).toBe(`${title} 2/2 stopped`);
  });

  test.each([
    [3000, 'exit'],
    [3001, 'endCard'],
  ])('two presses of next %i ms apart on the end-of-set card give %s', async (gapMs, expected) => {
    const { pedal, shown } = await openStage(['Acoustic'], twoSwitch);
    await pedal('next', 'next', 'next');
    expect(shown()).toBe('endCard');
    await wait(gapMs);
    await pedal('next');
    expect(shown()).toBe(expected);
  });

  test('the corner still only turns', async () => {
    const { stage, shown } = await openStage(['Cued'], twoSwitch);
    stage.press('next', 'hand');
    expect(shown()).toBe('Cued 2/3 stopped');
  });

  test('next resumes an interrupted track on any page', async () => {
    const { pedal, shown, players } = await openStage(['Cued'], twoSwitch);
    await pedal('next');
    await wait(11_000);
    players[0].emit('interrupted');
    await pedal('next');
    expect([shown(), players[0].positionMs()]).toEqual(['Cued 2/3 playing', 11_000]);
  });

  test('previous twice on page 1 stops; the press that turns back to it does not count', async () => {
    const { pedal, shown } = await openStage(['Cued'], twoSwitch);
    await pedal('next', 'next', 'prev', 'prev');
    expect(shown()).toBe('Cued 1/3 playing');
    await pedal('prev');
    expect(shown()).toBe('Cued 1/3 stopped');
  });

  test.each([
    [true, 'Cued 1/3 stopped'],
    [false, 'Cued 2/3 playing'],
  ])('holding previous stops from any page (profile on: %s)', async (isTwoSwitch, outcome) => {
    const { pedal, shown, stage } = await openStage(['Cued'], { isTwoSwitch, stageGuard: true });
    await pedal('playStop', 'next', 'next', 'prev');
    stage.dispatch({ type: 'hold', action: 'prev' });
    expect(shown()).toBe(outcome);
  });
});
