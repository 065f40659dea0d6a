import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Dimensions } from 'react-native';

import FileManagerScreen from '@/app/(band)/(tabs)/files';
import RecentlyDeletedScreen from '@/app/(band)/recently-deleted';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ConfirmProvider } from '@/contexts/ConfirmContext';
import { PedalProvider } from '@/contexts/PedalContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { createTestLibrary } from '@/dev/testing/createTestLibrary';
import { deleteRecord } from '@/lib/library/deletion';
import { saveSong } from '@/lib/song/saveSong';

let mockLibrary, mockParams, ids;

jest.mock('@/contexts/LibraryContext', () => ({ useLibrary: () => mockLibrary }));
jest.mock('@/hooks/usePackageTask', () => ({ usePackageTask: () => ({}) }));
jest.mock('expo', () => jest.requireActual('@/dev/testing/nativeKeys').expoWithKeyView);
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
  useIsFocused: () => true,
  useLocalSearchParams: () => mockParams,
}));

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

async function renderScreen(element) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <PedalProvider>
        <ToastProvider>
          <ConfirmProvider>
            <OverlayHost>{element}</OverlayHost>
          </ConfirmProvider>
        </ToastProvider>
      </PedalProvider>
    </QueryClientProvider>,
  );
  await flushUpdates();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function chooseAction(itemName, actionLabel) {
  await renderScreen(<FileManagerScreen />);
  await pressButton(`Actions for ${itemName}`);
  await pressButton(actionLabel);
}

beforeEach(async () => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  mockParams = {};
  ({ library: mockLibrary, ids } = await createTestLibrary({
    songs: [
      { title: 'Anchor', pages: ['Déjà vu', 'Two'], track: 'tone-3s.mp3', cuesMs: [500] },
      { title: 'Beacon', artist: 'The Tides' },
    ],
    setlists: [{ name: 'Friday', songs: ['Anchor', 'Beacon'] }],
  }));
});

afterEach(() => jest.useRealTimers());

describe('File Manager', () => {
  test.each([
    ['song', /Anchor.*Track · Lyrics · Cues.*In “Friday”/],
    ['lyrics', /Anchor.*2 pages.*Used by “Anchor”/],
    ['setlist', /Friday.*2 songs/],
    ['autoturn', /Anchor.*1 cue.*Used by “Anchor”/],
  ])('the %s tab describes its records', async (tab, expectedText) => {
    mockParams = { tab };
    await renderScreen(<FileManagerScreen />);
    expect(screen.getAllByTestId('file-row')[0]).toHaveTextContent(expectedText);
  });

  test('search finds a lyric line without its accents', async () => {
    await renderScreen(<FileManagerScreen />);
    await enterText('Search', 'deja');
    expect(screen.getByTestId('file-row')).toHaveTextContent(/“Déjà vu”/);
  });

  test('Edit opens the editor of the row', async () => {
    await chooseAction('Beacon', 'Edit');
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/song/[id]',
      params: { id: ids.songs.Beacon },
    });
  });

  test('Rename saves the name that it offers for a duplicate', async () => {
    await chooseAction('Beacon', 'Rename');
    await enterText('Title', 'Anchor');
    await pressButton('Use “Anchor (The Tides)”');
    await pressButton('Save');
    expect(screen.getByText('Anchor (The Tides)')).toBeOnTheScreen();
  });

  test('Delete removes a song from its setlist once confirmed', async () => {
    await chooseAction('Anchor', 'Delete');
    expect(screen.getByText(/It will be removed from “Friday”/)).toBeOnTheScreen();
    await pressButton('Delete');
    expect(mockLibrary.list('setlist')).toMatchObject([{ songIds: [ids.songs.Beacon] }]);
  });

  test('the hardware Back button cancels a deletion', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await chooseAction('Anchor', 'Delete');
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getAllByTestId('file-row')).toHaveLength(2);
  });
});

describe('Recently deleted', () => {
  test('Restore brings a song back and empties the list', async () => {
    await deleteRecord(mockLibrary, 'song', ids.songs.Anchor);
    await renderScreen(<RecentlyDeletedScreen />);
    await pressButton('Restore Anchor');
    expect(mockLibrary.get('song', ids.songs.Anchor)).toBeDefined();
    expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
  });

  test('lists a track that was removed from its song', async () => {
    await saveSong(mockLibrary, {}, { id: ids.songs.Anchor, edits: { audioFileId: undefined } });
    await renderScreen(<RecentlyDeletedScreen />);
    expect(screen.getByTestId('deleted-row')).toHaveTextContent(
      /tone-3s.mp3.*Track · 30 days left/,
    );
  });
});
