import { act, renderHook, waitFor } from '@testing-library/react-native';

import { observeTrackStore } from '@/lib/audio/observableTrackStore';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { useGigCheck } from './useGigCheck';

const records = {
  song: { id: 'song', lyricsId: 'lyrics', audioFileId: 'audio' },
  lyrics: { body: bodyFromPlainText('Hold the rope') },
  audio: { hash: 'hash' },
};
const songIds = ['song'];
const storedHashes = new Set();
const mockLibrary = { get: (kind) => records[kind], subscribe: () => () => undefined };
const mockTrackStore = observeTrackStore({
  has: async (hash) => storedHashes.has(hash),
  keep: async (hash) => void storedHashes.add(hash),
});

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('@/contexts/LibraryContext', () => ({ useLibrary: () => mockLibrary }));
jest.mock('@/contexts/TrackContext', () => ({ useTracks: () => ({ trackStore: mockTrackStore }) }));

test('the result updates when a track file arrives and no record changes', async () => {
  const { result } = renderHook(() => useGigCheck(songIds));
  await waitFor(() => expect(result.current).toMatchObject([{ type: 'missingTrack' }]));
  await act(() => mockTrackStore.keep('hash'));
  await waitFor(() => expect(result.current).toEqual([]));
});
