import type { Song } from '@shared/records';

import type { Library } from '@/lib/library/library';
import { appendNameSuffix } from '@/lib/library/names';
import { memoizeByRecord } from '@/lib/memoizeByRecord';

import type { CandidateName } from './candidateNames';
import type { SourcePair } from './importItem';
import { MultiMap } from './multiMap';
import { getNameKey, isDifferentArtist } from './nameKey';
import type { SongName } from './parseFileName';

/** A song as it will be once the items planned so far are imported. */
export interface IndexedSong extends SongName {
  /** Undefined for a song that the import creates. */
  id?: string;
  body?: string;
  trackHash?: string;
  durationMs?: number;
  hasCues: boolean;
  /** The file that the import creates the song from. */
  fileName?: string;
}

const getTitleKey = memoizeByRecord(({ title }: Song) => getNameKey(title));

/** Library songs and planned songs, by title, lyrics and track. */
export class SongIndex {
  private readonly songsById = new Map<string, IndexedSong>();
  private readonly songsByTitle = new MultiMap<IndexedSong>();
  private readonly songsByBody = new MultiMap<IndexedSong>();
  private readonly songsByTrackHash = new MultiMap<IndexedSong>();

  constructor(library: Library) {
    for (const record of library.list('song')) {
      const audio = library.get('audio', record.audioFileId);
      const song: IndexedSong = {
        id: record.id,
        title: record.title,
        artist: record.artist,
        body: library.get('lyrics', record.lyricsId)?.body,
        trackHash: audio?.hash,
        durationMs: audio?.durationMs,
        hasCues: library.get('autoturn', record.autoTurnId) !== undefined,
      };
      this.songsById.set(record.id, song);
      this.songsByTitle.add(getTitleKey(record), song);
      this.songsByBody.add(song.body, song);
      this.songsByTrackHash.add(song.trackHash, song);
    }
  }

  findById(id: string): IndexedSong | undefined {
    return this.songsById.get(id);
  }

  /** Like the library's `createUniqueName`, but it also avoids the titles of planned songs. */
  createUniqueTitle({ title, artist }: SongName): string {
    let uniqueTitle = title;
    for (let number = 2; this.songsByTitle.get(getNameKey(uniqueTitle)).length > 0; number += 1) {
      uniqueTitle = appendNameSuffix('song', title, number === 2 && artist ? artist : `${number}`);
    }
    return uniqueTitle;
  }

  /** Content finds a song that was renamed since its import, and `names` one that was edited. */
  findMatch(
    { lyrics, track }: SourcePair,
    names: readonly CandidateName[],
  ): IndexedSong | undefined {
    const hasOtherTrack = ({ trackHash }: IndexedSong): boolean =>
      trackHash !== undefined && trackHash !== track?.file.facts.hash;
    const nameMatches = names.flatMap((name) =>
      this.findByName(name).filter((song) => !name.isGuess || !hasOtherTrack(song)),
    );
    const bodyMatches = this.songsByBody.get(lyrics?.body);
    const trackMatches = this.songsByTrackHash.get(track?.file.facts.hash);
    const findNamed = (songs: readonly IndexedSong[]): IndexedSong | undefined =>
      nameMatches.find((song) => songs.includes(song));

    // Songs can share a track, such as a click, so a track's name counts before its content.
    if (!lyrics) return findNamed(trackMatches) ?? nameMatches[0] ?? trackMatches[0];

    // The same lyrics with another track are another version, such as one in a lower key.
    const identical = bodyMatches.filter(
      (song) => !track || song.trackHash === track.file.facts.hash,
    );
    const trackless = bodyMatches.filter((song) => song.trackHash === undefined);
    return (
      findNamed(identical) ?? identical[0] ?? findNamed(trackless) ?? nameMatches[0] ?? trackless[0]
    );
  }

  addSong(name: SongName, pair: SourcePair): void {
    const song = { ...name, hasCues: false, fileName: (pair.lyrics ?? pair.track)?.fileName };
    this.songsByTitle.add(getNameKey(name.title), song);
    this.addParts(song, pair);
  }

  /** Gives `song` the parts of `pair` that it lacks. */
  addParts(song: IndexedSong, { lyrics, track }: SourcePair): void {
    if (lyrics && song.body === undefined) {
      song.body = lyrics.body;
      this.songsByBody.add(song.body, song);
    }
    if (track && song.trackHash === undefined) {
      song.trackHash = track.file.facts.hash;
      song.durationMs = track.file.facts.durationMs;
      this.songsByTrackHash.add(song.trackHash, song);
    }
    if (lyrics && song.body === lyrics.body) song.hasCues ||= lyrics.cuesMs.length > 0;
  }

  private findByName({ titleKey, artist }: CandidateName): IndexedSong[] {
    // The second song of one title is stored as "Title (Artist)".
    const suffixed = artist ? this.songsByTitle.get(titleKey + getNameKey(artist)) : [];
    return [...suffixed, ...this.songsByTitle.get(titleKey)].filter(
      (song) => !isDifferentArtist(song.artist, artist),
    );
  }
}
