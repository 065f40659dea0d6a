import { flushUpdates, renderApp, seedBand } from '@/dev/testing/nativeApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { limits } from '@shared/limits';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createPendingPromise, mockServerApi } from '@/dev/testing/nativeServer';
import { AccountError } from '@/lib/account/accountError';
import { openTrackStore, removeTracks } from '@/services/trackStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const audio = {
  id: '00000000-0000-4000-8000-000000000001',
  fileName: 'tide.mp3',
  hash: 'ab'.repeat(32),
  sizeBytes: 4 * 1024 * 1024,
  updatedAt: '2027-01-01T00:00:00.000Z',
};
const song = {
  id: '00000000-0000-4000-8000-000000000002',
  title: 'Low Tide',
  audioFileId: audio.id,
};
const storedTrack = { name: `${audio.hash}.mp3`, sizeBytes: audio.sizeBytes };
let server;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await removeTracks('ferries');
  await seedBand([]);
  server = mockServerApi({
    listStoredTracks: jest.fn().mockResolvedValue([storedTrack]),
    fetchAudioRecords: async () => [audio],
    fetchSongRecords: async () => [song],
    fetchTrackUsage: async () => ({ trackQuotaBytes: 2 * 1024 ** 3 }),
    removeStoredTracks: jest.fn().mockResolvedValue(undefined),
    writeTrackObject: jest.fn().mockResolvedValue(undefined),
  });
});

// The app's query client outlives a render, and discards an unused query on a timer.
afterEach(async () => {
  await cleanupAsync();
  await flushUpdates();
});

it('lists a track with its name, size and song, and the total', async () => {
  await renderApp('/media');
  expect(screen.getByTestId('media-row')).toHaveTextContent(/tide\.mp3.*4 MB · “Low Tide”/);
  expect(screen.getByTestId('media-usage')).toHaveTextContent(/1 track.*4 MB of 2 GB/);
});

it('lists the tracks on retry after a failed listing', async () => {
  server.listStoredTracks.mockRejectedValue(new AccountError('unreachable'));
  await renderApp('/media');
  expect(screen.getByText('The account’s tracks cannot be listed')).toBeOnTheScreen();

  server.listStoredTracks.mockResolvedValue([storedTrack]);
  await pressButton('Try again');

  expect(screen.getByText('tide.mp3')).toBeOnTheScreen();
});

it('rejects a file over 50 MB without sending it', async () => {
  const file = new File(Paths.cache, 'long.mp3');
  file.write('track');
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(limits.trackBytes + 1);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'long.mp3', uri: file.uri }],
  });
  await renderApp('/media');

  await pressButton('Upload tracks');

  expect(screen.getByTestId('upload-result')).toHaveTextContent(/long\.mp3.*50 MB/);
  expect(server.writeTrackObject).not.toHaveBeenCalled();
});

describe('deleting a track', () => {
  beforeEach(async () => {
    await renderApp('/media');
    await pressButton('Delete tide.mp3');
  });

  it('names the affected song before it deletes', () => {
    expect(screen.getByText(/It is the track of “Low Tide”/)).toBeOnTheScreen();
    expect(server.removeStoredTracks).not.toHaveBeenCalled();
  });

  it('removes the object and its row after confirmation', async () => {
    await pressButton('Delete track');
    expect(server.removeStoredTracks).toHaveBeenCalledWith(expect.anything(), [storedTrack.name]);
    expect(screen.getByText('No tracks in the account yet')).toBeOnTheScreen();
  });

  it('keeps the row if the request fails', async () => {
    server.removeStoredTracks.mockRejectedValue(new AccountError('unreachable'));
    await pressButton('Delete track');
    expect(screen.getByTestId('media-row')).toHaveTextContent(/“Low Tide”/);
  });
});

describe('uploading a track that only this device holds', () => {
  beforeEach(async () => {
    const file = new File(Paths.cache, 'picked.mp3');
    file.write('track');
    await openTrackStore('ferries').keep(audio.hash, 'mp3', file.uri);
    await seedBand([{ kind: 'audio', record: audio }]);
    server.listStoredTracks.mockResolvedValue([]);
    await renderApp('/media');
    fireEvent.press(screen.getByText('Only here (1)'));
  });

  it('adds it to the account’s total', async () => {
    await pressButton('Upload tide.mp3');
    expect(screen.getByTestId('upload-result')).toHaveTextContent(/tide\.mp3.*Uploaded/);
    expect(screen.getByTestId('media-usage')).toHaveTextContent(/1 track/);
  });

  it('shows progress until it is cancelled', async () => {
    server.writeTrackObject.mockImplementation(createPendingPromise);
    await pressButton('Upload tide.mp3');
    expect(screen.getByText('Uploading tide.mp3')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByTestId('upload-result')).toHaveTextContent(/tide\.mp3.*Cancelled/);
  });
});
