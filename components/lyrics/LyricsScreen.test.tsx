import { PortalHost } from '@rn-primitives/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { PedalProvider } from '@/contexts/PedalContext';
import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { keyView, press } from '@/dev/testing/nativeKeys';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { AccountError } from '@/lib/account/accountError';
import { openLibrary } from '@/lib/library/library';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { LyricsScreen } from './LyricsScreen';

const mockPosted = [];
const mockLeave = jest.fn();
const mockShowToast = jest.fn();
const mockCallServer = jest.fn();
let mockLibrary;

jest.mock('@/contexts/AccountContext', () => ({
  useAccount: () => ({ accountStore: { callServer: mockCallServer } }),
}));
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('@/contexts/LibraryContext', () => ({ useLibrary: () => mockLibrary }));
jest.mock('@/hooks/useLeaveGuard', () => ({ useLeaveGuard: () => mockLeave }));
jest.mock('@/services/newId', () => ({
  newId: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-router', () => ({ router: {}, useIsFocused: () => true }));
jest.mock('expo', () => jest.requireActual('@/dev/testing/nativeKeys').expoWithKeyView);
jest.mock('@/contexts/ToastContext', () => ({ useToast: () => mockShowToast }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(
      ref,
      () => ({
        postMessage: (data) => mockPosted.push(JSON.parse(data).payload),
        injectJavaScript: () => {},
      }),
      [],
    );
    return <View testID="webview" {...props} />;
  }
  return { WebView };
});

const words = 'Row  me </script> home';
const webView = () => screen.getByTestId('webview', { includeHiddenElements: true });
const lastPosted = (type) => mockPosted.findLast((message) => message.type === type);
const pageSays = (type, payload) =>
  fireEvent(webView(), 'message', { nativeEvent: { data: JSON.stringify({ type, payload }) } });

function pageReports(text, request) {
  const { channel } = lastPosted('lyrics-open').payload;
  pageSays('lyrics-body', { channel, body: bodyFromPlainText(text), request });
}

function pageStarts() {
  pageSays('lyrics-waiting');
  pageSays('lyrics-body', lastPosted('lyrics-open').payload);
}

async function open(props) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <PedalProvider>
        <LyricsScreen {...props} />
        <PortalHost />
      </PedalProvider>
    </QueryClientProvider>,
  );
  // Waits for the stored pedal map to load.
  await act(async () => {});
}

async function saveWhilePageHolds(text) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(lastPosted('lyrics-read')).toBeDefined());
  pageReports(text, lastPosted('lyrics-read').payload.request);
  await act(() => jest.advanceTimersByTimeAsync(10));
}

let store, song, lyrics;

beforeEach(async () => {
  jest.useFakeTimers();
  mockPosted.length = 0;
  mockLeave.mockClear();
  DeviceEventEmitter.emit('keyboardDidHide');
  store = memoryRecordStore();
  mockLibrary = await openLibrary(store);
  await mockLibrary.save(sampleLibrary({ songs: [{ title: 'Low Tide', pages: [words] }] }).changes);
  [song] = mockLibrary.list('song');
  [lyrics] = mockLibrary.list('lyrics');
});

afterEach(() => jest.useRealTimers());

it('hands the lyrics over by message, never inside a script', async () => {
  await open({ id: lyrics.id });
  expect(screen.getByLabelText('Opening the lyrics')).toBeOnTheScreen();
  pageStarts();
  expect(lastPosted('lyrics-open').payload.body).toBe(bodyFromPlainText(words));
  expect(webView().props.injectedJavaScriptBeforeContentLoaded).not.toContain('Row');
  expect(screen.queryByLabelText('Opening the lyrics')).toBeNull();
});

it.each(['load', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'gives unsaved words back to a page that starts again after %s',
  async (event) => {
    await open({ id: lyrics.id });
    pageStarts();
    pageReports('Not saved yet');
    fireEvent(webView(), event, {});
    pageStarts();
    expect(lastPosted('lyrics-open').payload.body).toBe(bodyFromPlainText('Not saved yet'));
  },
);

it('saves what the page holds now, and links the song in the same write', async () => {
  const write = jest.spyOn(store, 'write');
  await open({ id: 'new', songId: song.id });
  pageStarts();
  pageReports('Lamps along the pi');
  await saveWhilePageHolds('Lamps along the pier');

  expect(mockLibrary.get('lyrics', mockLibrary.get('song', song.id).lyricsId)).toMatchObject({
    title: 'Low Tide (2)',
    body: bodyFromPlainText('Lamps along the pier'),
  });
  expect(write).toHaveBeenCalledTimes(1);
  expect(mockLeave).toHaveBeenCalled();
});

it('stays open and says why when the disk is full', async () => {
  jest.spyOn(store, 'write').mockRejectedValue(new Error('database or disk is full'));
  await open({ id: lyrics.id });
  pageStarts();
  await saveWhilePageHolds('Lamps along the pier');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(mockLeave).not.toHaveBeenCalled();
});

it('sends toolbar presses to the page and shows the state that comes back', async () => {
  await open({ id: lyrics.id });
  pageStarts();
  mockPosted.length = 0;
  for (const name of ['Bold', 'Page break', 'Colour', 'Blue']) {
    fireEvent.press(screen.getByLabelText(name));
  }
  expect(mockPosted).toEqual([
    { type: 'toggle-bold' },
    { type: 'lyrics-page-break' },
    { type: 'lyrics-color', payload: { name: 'blue' } },
  ]);
  pageSays('stateUpdate', { isBoldActive: true });
  expect(screen.getByRole('switch', { name: 'Bold' })).toBeChecked();
});

it('gives the room above the keyboard to the words, unless the title is being typed', async () => {
  await open({ id: lyrics.id });
  fireEvent(screen.getByLabelText('Title'), 'focus');
  for (const event of ['keyboardWillShow', 'keyboardDidShow']) {
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300, screenY: 300 } }));
  }
  fireEvent(screen.getByLabelText('Title'), 'blur');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

it('opens no editor for a song that is gone', async () => {
  await open({ id: 'new', songId: 'gone' });
  expect(screen.getByText('Song not found')).toBeOnTheScreen();
});

it('opens the preview and turns its page on a pedal press', async () => {
  await open({ id: lyrics.id });
  pageStarts();
  pageReports('One\n---\nTwo');
  press('pageDown');
  expect(lastPosted('lyrics-turn-page').payload).toEqual({ offset: 1 });
  pageSays('stateUpdate', { caret: { pageIndex: 1 } });
  expect(screen.getByTestId('page-indicator')).toHaveTextContent('2/2');
});

it('ignores the pedal and removes the corner zone while the lyrics have focus', async () => {
  await open({ id: lyrics.id });
  pageStarts();
  pageReports('One\n---\nTwo');
  expect(screen.getByLabelText('Turn the preview’s page')).toBeOnTheScreen();
  pageSays('stateUpdate', { isFocused: true });
  press('pageDown');
  expect(lastPosted('lyrics-turn-page')).toBeUndefined();
  expect(screen.queryByLabelText('Turn the preview’s page')).toBeNull();
});

it('reclaims key focus from the WebView when typing ends', async () => {
  await open({ id: lyrics.id });
  pageStarts();
  pageSays('stateUpdate', { isFocused: true });
  keyView.hasFocus = false;
  pageSays('stateUpdate', { isFocused: false });
  press('pageUp');
  expect(lastPosted('lyrics-turn-page').payload).toEqual({ offset: -1 });
});

it('explains Split at verses when there is nothing to split', async () => {
  await open({ id: lyrics.id });
  pageStarts();
  fireEvent.press(screen.getByLabelText('Split at verses'));
  expect(mockShowToast).toHaveBeenCalledWith({ message: expect.stringMatching('No verses') });
});

describe('Import from web', () => {
  const page = {
    url: 'https://lyrics.example/song',
    text: 'Menu\n\nOne\n\nTwo',
    lyricLineIndexes: [2, 4],
  };

  async function submitAddress(address = 'lyrics.example/song') {
    await open({ id: lyrics.id });
    pageStarts();
    fireEvent.press(screen.getByRole('button', { name: 'Import from web' }));
    fireEvent.changeText(screen.getByLabelText('Web address'), address);
    fireEvent.press(screen.getByLabelText('Find lyrics'));
    await act(() => jest.advanceTimersByTimeAsync(10));
  }

  beforeEach(() => {
    mockCallServer.mockReset().mockResolvedValue(page);
  });

  it('sends only the selected lines to the editor', async () => {
    await submitAddress();
    fireEvent.press(screen.getByRole('checkbox', { name: 'One' }));
    fireEvent.press(screen.getByLabelText('Insert 1 line as 1 page'));
    expect(lastPosted('lyrics-append-pages').payload.blocks).toEqual([
      { type: 'paragraph', content: [{ type: 'text', text: 'Two' }] },
    ]);
  });

  it('saves sourceUrl', async () => {
    await submitAddress();
    fireEvent.press(screen.getByLabelText('Insert 2 lines as 2 pages'));
    pageReports('One');
    await saveWhilePageHolds('One');
    expect(mockLibrary.get('lyrics', lyrics.id).sourceUrl).toBe(page.url);
  });

  it('rejects a song title without calling the server', async () => {
    await submitAddress('Rowing Home');
    expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
    expect(mockCallServer).not.toHaveBeenCalled();
  });

  it('suggests pasting when the session has ended', async () => {
    mockCallServer.mockRejectedValue(new AccountError('sessionEnded'));
    await submitAddress();
    expect(screen.getByText(/To import, sign in again/)).toBeOnTheScreen();
    expect(screen.getByText(/paste them/)).toBeOnTheScreen();
  });

  it('aborts the request when the sheet closes', async () => {
    mockCallServer.mockReturnValue(new Promise(() => {}));
    await submitAddress();
    fireEvent.press(screen.getByLabelText('Close'));
    const [, signal] = mockCallServer.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });
});
