import type { Song } from '@shared/records';

import { formatNameList } from '@/lib/format';
import { planSongCascade } from '@/lib/library/deletion';
import type { Library } from '@/lib/library/library';
import { RETENTION_DAYS } from '@/lib/library/retention';

import { findLinkedNames, type FileItem } from './links';

const MAX_NAME_COUNT = 20;

function describeCascade(library: Library, song: Song): string[] {
  const deletedKinds = planSongCascade(library, song)
    .filter(({ record }) => record.deleted)
    .map(({ kind }) => kind);
  const deletesCues = deletedKinds.includes('autoturn');
  const deletesTrack = deletedKinds.includes('audio');

  const sentences: string[] = [];
  if (deletesCues && deletesTrack) sentences.push('Its auto-turn and track go with it.');
  else if (deletesCues) sentences.push('Its auto-turn goes with it.');
  else if (deletesTrack) sentences.push('Its track goes with it.');
  if (!deletesTrack && library.get('audio', song.audioFileId)) {
    sentences.push('Its track stays, because another song uses it.');
  }
  if (library.get('lyrics', song.lyricsId)) sentences.push('Its lyrics stay.');
  return sentences;
}

function describeEffects(library: Library, item: FileItem): string[] {
  const linkedKind = item.kind === 'song' ? 'setlist' : 'song';
  const names = formatNameList(findLinkedNames(library, item, linkedKind), MAX_NAME_COUNT);
  switch (item.kind) {
    case 'song': {
      const song = library.get('song', item.id);
      const removal = names ? `It will be removed from ${names}.` : 'It is not in a setlist.';
      return [removal, ...(song ? describeCascade(library, song) : [])];
    }
    case 'lyrics':
      return [names ? `${names} will have no lyrics.` : 'No song uses these lyrics.'];
    case 'autoturn':
      return [
        names
          ? `The pages of ${names} will no longer turn by themselves.`
          : 'No song uses these cues.',
      ];
    case 'setlist':
      return [names ? 'Its songs stay in your library.' : 'It has no songs.'];
  }
}

/** The confirmation message: what else changes when `item` is deleted. */
export function describeDeletion(library: Library, item: FileItem): string {
  const effects = describeEffects(library, item).join(' ');
  return `${effects}\n\nYou can restore it from Recently deleted for ${RETENTION_DAYS} days.`;
}
