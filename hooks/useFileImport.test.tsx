import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import { getSongFilePath } from '@/dev/fixtures/songFiles';
import { trackPath } from '@/dev/fixtures/tracks';
import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { fakePlayer } from '@/dev/testing/fakePlayer';
import { planImport } from '@/lib/import/planImport';
import { newId } from '@/services/newId';
import '@/services/textDecoderPolyfill';
import { openPlayerAt } from '@/services/trackPlayer';
import { openTrackStore } from '@/services/trackStore';
import { readTrackTags } from '@/services/trackTags';

import { useFileImport } from './useFileImport';

// The library selects its Node code path if `Buffer` exists, which it does not on Hermes.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const actual = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return actual;
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));
jest.mock('@/contexts/LibraryContext', () => ({ useLibrary: jest.fn() }));
jest.mock('@/contexts/TrackContext', () => ({ useTracks: jest.fn() }));
jest.mock('@/services/newId', () => ({ newId: jest.fn() }));
jest.mock('@/services/trackPlayer', () => ({ openPlayerAt: jest.fn() }));
jest.mock('@/services/trackTags', () => ({ readTrackTags: jest.fn() }));

const contentsByName = {
  'night-ferry.lrc': readFileSync(getSongFilePath('lrc')),
  '01 Night Ferry.mp3': readFileSync(trackPath('tone-8s.mp3')),
  'cover.jpg': Buffer.from('JFIF'),
};

/** Like the native picker: a copy of each file in the cache, under a generated name. */
function mockPicker(contents = contentsByName) {
  const assets = Object.entries(contents).map(([name, content]) => {
    const copy = new File(Paths.cache, 'DocumentPicker', randomUUID());
    copy.create({ intermediates: true });
    copy.write(new Uint8Array(content));
    return { name, uri: copy.uri };
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return () => assets.filter(({ uri }) => new File(uri).exists).map(({ name }) => name);
}

async function renderImport() {
  const { library } = await createTestLibrary({ songs: [] });
  const trackStore = openTrackStore(randomUUID());
  useLibrary.mockReturnValue(library);
  useTracks.mockReturnValue({ trackStore });
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  return { library, trackStore, ...renderHook(useFileImport, { wrapper }) };
}

async function pickFiles(result) {
  const listCachedNames = mockPicker();
  act(() => result.current.pickFiles());
  await waitFor(() => expect(result.current.sources).toHaveLength(3));
  return listCachedNames;
}

beforeEach(() => {
  digest.mockImplementation(async (algorithm, bytes) =>
    createHash(algorithm).update(bytes).digest(),
  );
  newId.mockImplementation(() => randomUUID());
  openPlayerAt.mockImplementation(async () => fakePlayer(8000));
  readTrackTags.mockRejectedValue(new Error('Corrupt tag'));
});

test('the screen stays awake while files are being read', async () => {
  const { result } = await renderImport();
  mockPicker();
  openPlayerAt.mockReturnValue(new Promise(() => undefined));
  act(() => result.current.pickFiles());
  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledWith('file-import'));
});

test('picked lyrics and a track become one song with a stored file and cues', async () => {
  const { result, library, trackStore } = await renderImport();
  await pickFiles(result);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: true,
  });

  act(() =>
    result.current.startImport(planImport(library, { ...result.current, storedHashes: new Set() })),
  );
  await waitFor(() => expect(result.current.outcomes).toBeDefined());

  const [song] = library.list('song');
  expect(library.get('autoturn', song.autoTurnId).cuesMs).toHaveLength(3);
  expect(await trackStore.has(library.get('audio', song.audioFileId).hash)).toBe(true);
});

test.each([
  ['UTF-8', Buffer.from('Café’s')],
  ['UTF-16', Buffer.from('\uFEFFCafé’s', 'utf16le')],
  ['Windows-1252', Buffer.from('Caf\xE9\x92s', 'latin1')],
])('%s is decoded without a native decoder', async (_, content) => {
  const { result } = await renderImport();
  mockPicker({ 'Song.txt': content });
  act(() => result.current.pickFiles());
  await waitFor(() => expect(result.current.sources[0]?.body).toContain('Café’s'));
});

test('only the copies of tracks outlast reading, until the screen is left', async () => {
  const { result, unmount } = await renderImport();
  const listCachedNames = await pickFiles(result);
  expect(listCachedNames()).toEqual(['01 Night Ferry.mp3']);
  unmount();
  expect(listCachedNames()).toEqual([]);
});

test('clearing the list deletes the copies', async () => {
  const { result } = await renderImport();
  const listCachedNames = await pickFiles(result);
  act(() => result.current.clearFiles());
  expect(listCachedNames()).toEqual([]);
});

test('files that arrive after the screen is left are deleted', async () => {
  const { result, unmount } = await renderImport();
  const listCachedNames = mockPicker();
  act(() => result.current.pickFiles());
  unmount();
  await waitFor(() => expect(listCachedNames()).toEqual([]));
});

test('cancelling while reading adds nothing and deletes the copies', async () => {
  const { result } = await renderImport();
  const listCachedNames = mockPicker();
  openPlayerAt.mockImplementationOnce(async () => {
    result.current.cancelTask();
    return fakePlayer(8000);
  });
  act(() => result.current.pickFiles());
  await waitFor(() => expect(listCachedNames()).toEqual([]));
  expect(result.current.sources).toEqual([]);
});

test('a picker failure is explained', async () => {
  const { result } = await renderImport();
  getDocumentAsync.mockRejectedValueOnce(new Error('java.io.FileNotFoundException'));
  act(() => result.current.pickFiles());
  await waitFor(() => expect(result.current.errorMessage).toContain('could not be opened'));
});
