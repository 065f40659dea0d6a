import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { TRACK_LENGTHS_MS, trackPath, type FixtureTrack } from '@/dev/fixtures/tracks';
import type { Change, Draft } from '@/lib/library/change';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { computeSha256 } from './computeSha256';

interface SongOutline {
  title: string;
  artist?: string;
  /** The plain text of each page. */
  pages?: string[];
  /** A stored lyrics body, in place of `pages`, for words with bold or colour. */
  body?: string;
  track?: FixtureTrack;
  /** The song names its track, but the device does not hold the file. */
  trackMissing?: boolean;
  cuesMs?: number[];
}

export interface LibraryOutline {
  songs?: SongOutline[];
  /** A setlist names its songs by title. */
  setlists?: { name: string; gigDate?: string; songs: string[] }[];
}

/** Setlists by name; everything else by its song's title. */
export type SampleIds = Record<
  'songs' | 'lyrics' | 'audio' | 'autoTurns' | 'setlists',
  Record<string, string>
>;

interface SampleLibrary {
  changes: Change[];
  tracksByHash: Map<string, FixtureTrack>;
  ids: SampleIds;
}

function addSong({ changes, tracksByHash, ids }: SampleLibrary, outline: SongOutline): void {
  const { title, artist, pages, track, trackMissing, cuesMs } = outline;
  const newIdIn = (group: keyof SampleIds): string => (ids[group][title] = randomUUID());
  const song: Draft<'song'> = { id: newIdIn('songs'), title, artist };

  const body = outline.body ?? (pages && bodyFromPlainText(pages.join('\n---\n')));
  if (body) {
    song.lyricsId = newIdIn('lyrics');
    changes.push({ kind: 'lyrics', record: { id: song.lyricsId, title, body } });
  }
  if (track) {
    const bytes = readFileSync(trackPath(track));
    const hash = computeSha256(bytes);
    const file = { fileName: track, sizeBytes: bytes.length, durationMs: TRACK_LENGTHS_MS[track] };
    song.audioFileId = newIdIn('audio');
    changes.push({ kind: 'audio', record: { id: song.audioFileId, hash, ...file } });
    if (!trackMissing) tracksByHash.set(hash, track);
  }
  if (cuesMs) {
    song.autoTurnId = newIdIn('autoTurns');
    const record = { id: song.autoTurnId, name: title, songId: song.id, cuesMs };
    changes.push({ kind: 'autoturn', record });
  }
  changes.push({ kind: 'song', record: song });
}

/** Turns an outline into the changes that `Library.save` takes, and the tracks that go with them. */
export function sampleLibrary({ songs = [], setlists = [] }: LibraryOutline): SampleLibrary {
  const ids: SampleIds = { songs: {}, lyrics: {}, audio: {}, autoTurns: {}, setlists: {} };
  const sample: SampleLibrary = { changes: [], tracksByHash: new Map(), ids };
  for (const song of songs) addSong(sample, song);

  for (const { name, gigDate, songs: titles } of setlists) {
    const songIds = titles.map((title) => {
      const songId = ids.songs[title];
      if (!songId) throw new Error(`The setlist "${name}" names "${title}", which is no song.`);
      return songId;
    });
    const id = (ids.setlists[name] = randomUUID());
    sample.changes.push({ kind: 'setlist', record: { id, name, gigDate, songIds } });
  }
  return sample;
}
