import { openStage } from '@/dev/testing/openStage';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { describePoint, keepResumePoint, openingAt } from './resumePoint';
import { findSet } from './stageSet';
import { openingState } from './visits';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

const edit = (library, kind, id, change) =>
  library.save([{ kind, record: { ...library.get(kind, id), ...change } }]);
const request = ({ stage, library, ids }, title) =>
  stage.dispatch({ type: 'request', song: library.get('song', ids.songs[title]) });

test('requests are played, then the set carries on from the same place, unchanged', async () => {
  const gig = await openStage(['Short', 'Cued']);
  const saved = gig.library.get('setlist', gig.ids.setlists.Friday);
  await gig.pedal('next', 'next');
  request(gig, 'Acoustic');
  request(gig, 'Uncued');
  await gig.pedal('playStop', 'next');
  expect(gig.shown()).toBe('Uncued 2/2 playing');
  await gig.pedal('next');
  expect([gig.shown(), gig.stage.state().index]).toEqual(['Cued 2/3 stopped', 1]);
  expect(gig.library.get('setlist', saved.id)).toBe(saved);
});

test('an encore asked for at the end card returns to the card', async () => {
  const gig = await openStage(['Short']);
  await gig.pedal('next');
  request(gig, 'Wordless');
  expect(gig.shown()).toBe('Wordless 1/1 stopped');
  await gig.pedal('next');
  expect(gig.shown()).toBe('endCard');
});

test('jumping to the song on stage does not cut its track; another opens stopped', async () => {
  const { stage, pedal, shown } = await openStage(['Cued', 'Short', 'Uncued']);
  await pedal('playStop', 'next');
  stage.dispatch({ type: 'jump', index: 0 });
  expect(shown()).toBe('Cued 2/3 playing');
  stage.dispatch({ type: 'jump', index: 2 });
  expect(shown()).toBe('Uncued 1/2 stopped');
});

test('a change to the library leaves the open song and the running order alone', async () => {
  const { library, ids, pedal, shown } = await openStage(['Cued', 'Uncued']);
  const body = bodyFromPlainText('Rewritten');
  await edit(library, 'lyrics', ids.lyrics.Cued, { body });
  await edit(library, 'lyrics', ids.lyrics.Uncued, { body });
  await edit(library, 'setlist', ids.setlists.Friday, { deleted: true });
  await pedal('next', 'next');
  expect(shown()).toBe('Cued 3/3 stopped');
  await pedal('next');
  expect(shown()).toBe('Uncued 1/1 stopped');
});

test('an address with nothing to perform says why', async () => {
  const { library, ids } = await openStage(['Short']);
  await edit(library, 'song', ids.songs.Short, { deleted: true });
  expect(findSet(library, { setlistId: ids.setlists.Friday })).toBe('emptySetlist');
  expect(findSet(library, { setlistId: 'other' })).toBe('unknownSetlist');
  expect(findSet(library, { songId: ids.songs.Short })).toBe('unknownSong');
});

describe('Resume', () => {
  test('is saved after the turn, never by the clock, and reopens there in silence', async () => {
    const gig = await openStage(['Short', 'Cued']);
    const { stage, library, pedal } = gig;
    const save = jest.fn();
    keepResumePoint(stage, save);
    await pedal('next', 'next');
    request(gig, 'Uncued');
    await pedal('playStop', 'next');
    expect(save).not.toHaveBeenCalled();
    await wait(5000);
    expect(save).toHaveBeenCalledTimes(1);

    const [point] = save.mock.lastCall;
    expect(describePoint(library, point)).toBe('Uncued, page 2 · Friday');
    expect(
      openingState(openingAt(library, point), stage.state().settings, stage.read),
    ).toMatchObject({
      song: { title: 'Uncued' },
      page: 1,
      transport: 'stopped',
      index: 1,
      beforeRequest: { page: 1 },
    });
  });

  test('follows its song through edits, and is not offered once the song has gone', async () => {
    const { library, ids, stage } = await openStage(['Cued', 'Short', 'Cued']);
    const point = { setlistId: ids.setlists.Friday, songId: ids.songs.Cued, index: 2, page: 7 };
    expect(openingState(openingAt(library, point), {}, stage.read)).toMatchObject({
      index: 2,
      page: 2,
    });
    await edit(library, 'setlist', point.setlistId, { songIds: [ids.songs.Short, ids.songs.Cued] });
    expect(openingAt(library, point).index).toBe(1);
    await edit(library, 'setlist', point.setlistId, { songIds: [ids.songs.Short] });
    expect(describePoint(library, point)).toBeUndefined();
  });

  test.each([
    ['a set left part-way', ['Short', 'Cued'], ['next'], true],
    ['a set left at its start', ['Short', 'Cued'], [], false],
    ['a finished set', ['Short'], ['next'], false],
    ['a song by itself', 'Cued', ['next'], false],
  ])('after an exit from %s', async (_, titles, presses, isOffered) => {
    const { stage, pedal } = await openStage(titles);
    const save = jest.fn();
    const leave = keepResumePoint(stage, save);
    await pedal(...presses);
    leave();
    await wait(1000);
    expect(save.mock.lastCall[0] !== undefined).toBe(isOffered);
  });
});
