import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { StageLyrics } from '@/components/reading/StageLyrics';
import { device } from '@/dev/testing/fakeExpoAudio';
import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { openLibrary } from '@/lib/library/library';
import { createPedal } from '@/lib/pedal/pedal';
import { pedalMapSchema } from '@/lib/pedal/pedalMap';
import { prefsSchema } from '@/lib/prefs';
import { findSet } from '@/lib/stage/stageSet';
import { openPlayerAt } from '@/services/trackPlayer';

import { StageScreen } from './StageScreen';

const mockApp = {};
jest.mock('expo-audio', () => jest.requireActual('@/dev/testing/fakeExpoAudio'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/components/reading/StageLyrics', () => ({ StageLyrics: jest.fn(() => null) }));
jest.mock('@/hooks/useLeaveGuard', () => ({ useLeaveGuard: jest.fn() }));
jest.mock('@/contexts/LibraryContext', () => ({ useLibrary: () => mockApp.library }));
jest.mock('@/contexts/PedalContext', () => ({ usePedalDevice: () => mockApp }));
jest.mock('@/contexts/PrefsContext', () => ({ usePrefs: () => mockApp }));
jest.mock('@/contexts/ResumeContext', () => ({ useResume: () => mockApp }));
jest.mock('@/contexts/TrackContext', () => ({ useTracks: () => mockApp }));

jest.useFakeTimers();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (key) => act(() => void mockApp.pedal.keyDown({ key, isRepeat: false }));
const indicator = () => screen.getByTestId('page-indicator');

beforeEach(async () => {
  jest.clearAllMocks();
  const { changes, ids } = sampleLibrary({
    songs: [
      {
        title: 'Low Tide',
        pages: ['One', 'Two', 'Three'],
        track: 'tone-25s.mp3',
        cuesMs: [10_000],
      },
    ],
  });
  changes.at(-1).record.note = 'Capo 2';
  const library = await openLibrary(memoryRecordStore(new Map()));
  await library.save(changes);
  Object.assign(mockApp, {
    library,
    pedal: createPedal(),
    keys: { reclaim() {} },
    map: pedalMapSchema.parse({}),
    prefs: prefsSchema.parse({}),
    save() {},
    openPlayer: ({ fileName }) => openPlayerAt({ uri: fileName }, fileName),
  });
  const set = findSet(library, { songId: ids.songs['Low Tide'] });
  render(<StageScreen opening={{ set, index: 0, page: 0 }} />);
  await wait(100);
});

test('the title plays, the clock leaves the lyrics alone, and a cue draws them once', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Play Low Tide' }));
  StageLyrics.mockClear();
  await wait(9100);
  expect(screen.getByText('Turns in 0:01')).toBeOnTheScreen();
  expect(StageLyrics).not.toHaveBeenCalled();
  await wait(900);
  expect(indicator()).toHaveTextContent('2/3');
  expect(StageLyrics).toHaveBeenCalledTimes(1);
});

test('the song’s note shows on page 1 only', () => {
  expect(screen.getByText('Capo 2')).toBeOnTheScreen();
  press('PageDown');
  expect(screen.queryByText('Capo 2')).toBeNull();
});

test('a call pauses and says so, and the pedal carries on from there', async () => {
  const native = device.players.at(-1);
  press('Enter');
  await wait(12_000);
  native.pause();
  await wait(5000);
  expect(screen.getByText('Interrupted – press play to carry on')).toBeOnTheScreen();
  press('Enter');
  expect([native.loudness, native.currentTime]).toEqual([1, 12]);
  expect(indicator()).toHaveTextContent('2/3');
});

test('leaving is guarded only while the track plays, and frees the player', async () => {
  expect(useLeaveGuard.mock.lastCall[0]).toBe(false);
  press('Enter');
  expect(useLeaveGuard.mock.lastCall[0]).toBe(true);
  screen.unmount();
  await wait(0);
  expect(device.players.at(-1)).toMatchObject({ paused: true, isReleased: true });
});

test('the screen stays awake when stopped, again on return, and not after leaving', async () => {
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('background');
  onAppState('active');
  await wait(0);
  const lastCallOf = ({ mock }) => mock.invocationCallOrder.at(-1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(lastCallOf(activateKeepAwakeAsync)).toBeGreaterThan(lastCallOf(deactivateKeepAwake));
  screen.unmount();
  await wait(0);
  expect(lastCallOf(deactivateKeepAwake)).toBeGreaterThan(lastCallOf(activateKeepAwakeAsync));
});
