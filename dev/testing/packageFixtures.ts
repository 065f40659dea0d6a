import { readFileSync } from 'node:fs';

import { trackPath } from '@/dev/fixtures/tracks';

import { computeSha256 } from './computeSha256';

/** File contents by path. An object is written as JSON, and `undefined` omits the file. */
export type PackageFiles = Record<string, object | string | Uint8Array | undefined>;

export const createFixtureId = (number: number): string =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const fixtureIds = {
  ferrySong: createFixtureId(1),
  ferryLyrics: createFixtureId(2),
  ferryAudio: createFixtureId(3),
  ferryAutoTurn: createFixtureId(4),
  kiteSong: createFixtureId(5),
  kiteLyrics: createFixtureId(6),
  setlist: createFixtureId(7),
};

export const fixtureTrack = new Uint8Array(readFileSync(trackPath('tone-3s.mp3')));

const stamp = { updatedAt: '2026-05-01T20:00:00Z', deleted: false };

/** Two songs, as a person would write them: arbitrary file names and plain-text lyrics. */
export const handWrittenPackage = {
  'songs/ferry.json': {
    ...stamp,
    id: fixtureIds.ferrySong,
    title: 'Night Ferry',
    artist: 'The Harbour Lights',
    lyricsId: fixtureIds.ferryLyrics,
    audioFileId: fixtureIds.ferryAudio,
    autoTurnId: fixtureIds.ferryAutoTurn,
  },
  'songs/kite.json': {
    ...stamp,
    id: fixtureIds.kiteSong,
    title: 'Red Kite',
    lyricsId: fixtureIds.kiteLyrics,
  },
  'lyrics/ferry.json': {
    ...stamp,
    id: fixtureIds.ferryLyrics,
    title: 'Night Ferry',
    body: 'Lamps along the quay\n---\nCarry us to sea',
    pages: ['Lamps along the quay', 'Carry us to sea'],
  },
  'lyrics/kite.json': {
    ...stamp,
    id: fixtureIds.kiteLyrics,
    title: 'Red Kite',
    body: 'High above the café roof',
  },
  'setlists/friday.json': {
    ...stamp,
    id: fixtureIds.setlist,
    name: 'Friday',
    gigDate: '2027-01-15',
    songIds: [fixtureIds.kiteSong, fixtureIds.ferrySong],
  },
  'autoturn/ferry.json': {
    ...stamp,
    id: fixtureIds.ferryAutoTurn,
    songId: fixtureIds.ferrySong,
    cuesMs: [1000],
  },
  'audio/ferry.json': {
    id: fixtureIds.ferryAudio,
    updatedAt: stamp.updatedAt,
    fileName: 'Night Ferry.mp3',
    localUri: 'file:///music/Night%20Ferry.mp3',
    sizeBytes: fixtureTrack.length,
    durationMs: 3000,
    hash: computeSha256(fixtureTrack),
  },
  'audio/Night Ferry.mp3': fixtureTrack,
} satisfies PackageFiles;

/** Maps each path of `files`. Returning undefined drops the file. */
export function mapPaths(
  files: PackageFiles,
  mapPath: (path: string) => string | undefined,
): PackageFiles {
  return Object.fromEntries(
    Object.entries(files).flatMap(([path, content]) => {
      const mappedPath = mapPath(path);
      return mappedPath === undefined ? [] : [[mappedPath, content]];
    }),
  );
}

export function encodeContent(content: object | string): Uint8Array {
  if (ArrayBuffer.isView(content)) return new Uint8Array(content as Uint8Array);
  return new Uint8Array(
    Buffer.from(typeof content === 'string' ? content : JSON.stringify(content, null, 2)),
  );
}
