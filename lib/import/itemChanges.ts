import type { AudioFile } from '@shared/records';

import { createChange, type Change, type Draft } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { createUniqueName, validateName } from '@/lib/library/nameRule';
import { Refusal } from '@/lib/refusal';

import { clipCues, type ImportItem } from './importItem';

/** Sync or another tab can change the library after the preview, so the plan is checked again. */
function getTargetSong(library: Library, item: ImportItem, createId: () => string): Draft<'song'> {
  if (item.action.type === 'update') {
    const song = library.get('song', item.action.songId);
    if (!song) throw new Refusal(`“${item.action.songTitle}” has been deleted.`);
    return { ...song };
  }
  const nameError = validateName(library, 'song', { name: item.title });
  if (nameError) throw new Refusal(nameError.message);
  return { id: createId(), title: item.title };
}

/** Lyrics outlive a deleted song, so identical lyrics of the same title are reused. */
function findOrCreateLyrics(
  library: Library,
  song: Draft<'song'>,
  body: string,
  createId: () => string,
): Draft<'lyrics'> {
  const identical = library
    .findIdsByName('lyrics', song.title)
    .map((id) => library.get('lyrics', id))
    .find((lyrics) => lyrics?.body === body);
  if (identical) return identical;
  const title = createUniqueName(library, 'lyrics', { name: song.title, artist: song.artist });
  return { id: createId(), title, body };
}

/**
 * The song, lyrics and cues that import `item`, whose track has `trackRecord`.
 * Only the fields and links that the song lacks are set.
 */
export function createItemChanges(
  library: Library,
  item: ImportItem,
  createId: () => string,
  trackRecord?: AudioFile,
): Change[] {
  const changes: Change[] = [];
  const song = getTargetSong(library, item, createId);
  song.artist ||= item.artist;
  song.note ||= item.lyrics?.note;

  const audio = library.get('audio', song.audioFileId) ?? trackRecord;
  if (audio) song.audioFileId = audio.id;

  let lyrics: Draft<'lyrics'> | undefined = library.get('lyrics', song.lyricsId);
  if (item.lyrics && !lyrics) {
    lyrics = findOrCreateLyrics(library, song, item.lyrics.body, createId);
    song.lyricsId = lyrics.id;
    changes.push(createChange('lyrics', lyrics));
  }

  const cuesMs = clipCues(item.lyrics, audio?.durationMs);
  const hasCues = library.get('autoturn', song.autoTurnId) !== undefined;
  if (cuesMs.length > 0 && !hasCues && lyrics?.body === item.lyrics?.body) {
    song.autoTurnId = createId();
    changes.push(
      createChange('autoturn', {
        id: song.autoTurnId,
        name: createUniqueName(library, 'autoturn', { name: song.title }),
        songId: song.id,
        cuesMs,
        pageCount: item.lyrics?.pageCount,
      }),
    );
  }
  return [...changes, createChange('song', song)];
}
