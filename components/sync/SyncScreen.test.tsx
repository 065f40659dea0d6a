import { flushUpdates, renderApp, seedBand } from '@/dev/testing/nativeApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';

import { createPendingPromise, mockServerApi } from '@/dev/testing/nativeServer';
import { AccountError } from '@/lib/account/accountError';
import { recordHash } from '@/lib/library/recordHash';

const localSong = { id: '00000000-0000-4000-8000-000000000001', title: 'Low Tide' };
const remoteSong = { id: '00000000-0000-4000-8000-000000000002', title: 'Red Kite' };
const emptyManifestPage = {
  entries: [],
  more: false,
  revision: 0,
  purgeRevision: 0,
  restoredRevision: null,
  liveCount: 0,
};

/** A server that holds `song` at revision 1, and accepts every upload. */
function mockServerWithSong(song) {
  const record = { ...song, deleted: false, updatedAt: '2020-01-01T00:00:00Z' };
  const entry = { kind: 'song', id: song.id, deleted: false, revision: 1, sizeBytes: 512 };
  return mockServerApi({
    readChanges: jest.fn().mockResolvedValue({
      ...emptyManifestPage,
      entries: [{ ...entry, hash: recordHash(record) }],
      revision: 1,
      liveCount: 1,
    }),
    readRecords: jest.fn().mockResolvedValue([{ revision: 1, record, history: null }]),
    saveRecords: jest.fn(async (_band, uploads) => ({
      results: uploads.map((_, index) => ({ outcome: 'saved', revision: 2 + index })),
      previousRevision: 1,
      revision: 1 + uploads.length,
    })),
  });
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

const getCounts = () =>
  ['download', 'upload', 'conflict'].map(
    (name) => screen.getByTestId(`sync-${name}-count`).props.children,
  );

beforeEach(async () => {
  await AsyncStorage.clear();
  await seedBand([{ kind: 'song', record: localSong }]);
});

// The app's query client outlives a render, and discards an unused query on a timer.
afterEach(async () => {
  await cleanupAsync();
  await flushUpdates();
});

it('shows the counts without uploading', async () => {
  const server = mockServerWithSong(remoteSong);
  await renderApp('/sync');
  expect(getCounts()).toEqual(['1', '1', '0']);
  expect(server.saveRecords).not.toHaveBeenCalled();
});

it('lists the results by name and resets the counts', async () => {
  mockServerWithSong(remoteSong);
  await renderApp('/sync');
  await pressButton('Sync now');

  const [uploadRow, downloadRow] = screen.getAllByTestId('sync-result');
  expect(downloadRow).toHaveTextContent(/Red Kite.*Song downloaded/);
  expect(uploadRow).toHaveTextContent(/Low Tide.*Song uploaded/);
  expect(getCounts()).toEqual(['0', '0', '0']);
  expect(screen.getByText('This device is up to date')).toBeOnTheScreen();
});

it('says that there is nothing to sync for a new band', async () => {
  await AsyncStorage.clear();
  await seedBand([]);
  mockServerApi({ readChanges: jest.fn().mockResolvedValue(emptyManifestPage) });
  await renderApp('/sync');
  expect(screen.getByText('There is nothing to sync')).toBeOnTheScreen();
});

it('is not up to date while a change that the server already has is pending', async () => {
  mockServerWithSong(localSong);
  await renderApp('/sync');
  expect(screen.getByText('Ready to sync')).toBeOnTheScreen();
});

it('counts a conflict, then offers its copy', async () => {
  mockServerWithSong({ ...localSong, title: 'Ebb' });
  await renderApp('/sync');
  expect(getCounts()).toEqual(['0', '0', '1']);

  await pressButton('Sync now');

  expect(screen.getByText('Ebb (conflict)')).toBeOnTheScreen();
  expect(screen.getByText('Use this one')).toBeOnTheScreen();
});

it('keeps the change pending when a running upload is cancelled', async () => {
  mockServerWithSong(remoteSong).saveRecords.mockImplementation(createPendingPromise);
  await renderApp('/sync');
  await pressButton('Sync now');
  expect(screen.getByText('Uploading changes')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(screen.getByText('Sync cancelled')).toBeOnTheScreen();
  expect(getCounts()).toEqual(['0', '1', '0']);
});

it('says that it is offline, and syncs once the network returns', async () => {
  const server = mockServerWithSong(remoteSong);
  server.readChanges.mockRejectedValueOnce(new AccountError('unreachable'));
  await renderApp('/sync');
  expect(screen.getByText('Offline – changes saved locally')).toBeOnTheScreen();
  expect(getCounts()).toEqual(['–', '1', '–']);

  await pressButton('Sync now');

  expect(screen.getByText('This device is up to date')).toBeOnTheScreen();
});
