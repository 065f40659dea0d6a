import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { trackPath } from '@/dev/fixtures/tracks';
import { fakePlayer } from '@/dev/testing/fakePlayer';
import { explain } from '@/lib/refusal';

import { chooseTrack, pickTrackFiles } from './chooseTrack';
import { openPlayerAt } from './trackPlayer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));
jest.mock('./trackPlayer', () => ({ openPlayerAt: jest.fn() }));

const mp3 = new Uint8Array(readFileSync(trackPath('tone-3s.mp3')));

/** As both phones do: a copy in the cache under a made-up name, and the real name beside it. */
function pick(name) {
  const copy = new File(Paths.cache, 'DocumentPicker', '5F1C.mp3');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(mp3);
  // Android has no size for a file whose provider gives none.
  const assets = [{ uri: copy.uri, name, size: null, mimeType: 'audio/mpeg' }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return copy;
}

beforeEach(() => {
  digest.mockImplementation(async (algorithm, bytes) =>
    createHash(algorithm).update(bytes).digest(),
  );
});

test('a picked file is played to find its length, and its copy lasts until released', async () => {
  const copy = pick('Low Tide #2.mp3');
  const player = fakePlayer(3000);
  openPlayerAt.mockResolvedValueOnce(player);

  const track = await chooseTrack();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'audio/*',
    copyToCacheDirectory: true,
    multiple: false,
  });
  expect(track.facts).toEqual({
    fileName: 'Low Tide #2.mp3',
    sizeBytes: mp3.length,
    durationMs: 3000,
    hash: createHash('sha256').update(mp3).digest('hex'),
  });
  expect([track.uri, copy.exists, player.isReleased]).toEqual([copy.uri, true, true]);

  track.release();
  expect(copy.exists).toBe(false);
  expect(track.release).not.toThrow();
});

test('a file that does not play is refused, and its copy is deleted', async () => {
  const copy = pick('Low Tide.mp3');
  openPlayerAt.mockResolvedValueOnce(null);
  expect(await chooseTrack().catch(explain)).toContain('“Low Tide.mp3” does not play');
  expect(copy.exists).toBe(false);
});

test('cancelling chooses nothing', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await chooseTrack()).toBeNull();
});

test('a file that the picker cannot copy is explained', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('java.io.FileNotFoundException'));
  expect(await chooseTrack().catch(explain)).toContain('could not be opened');
});

test('picking multiple files returns each by its real name', async () => {
  const names = ['Low Tide.mp3', 'Red Kite.m4a'];
  const assets = names.map((name, index) => ({ name, uri: new File(Paths.cache, `${index}`).uri }));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });

  const files = await pickTrackFiles({ multiple: true });
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ multiple: true }));
  expect(files.map(({ name }) => name)).toEqual(names);
});
