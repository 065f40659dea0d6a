import type { Library } from '@/lib/library/library';
import type { NamedKind } from '@/lib/library/nameRule';
import { nameOf } from '@/lib/library/names';
import { findSetlistsWithSong, findSongsUsing } from '@/lib/library/references';

/** A record as File Manager lists it. */
export interface FileItem {
  kind: NamedKind;
  id: string;
  name: string;
}

type RecordReference = readonly [kind: NamedKind, id: string | undefined];

function findReferences(library: Library, { kind, id }: FileItem): RecordReference[] {
  switch (kind) {
    case 'song':
      return [
        ['lyrics', library.get(kind, id)?.lyricsId],
        ['autoturn', library.get(kind, id)?.autoTurnId],
        ...findSetlistsWithSong(library, id).map((setlist) => ['setlist', setlist.id] as const),
      ];
    case 'setlist':
      return [...new Set(library.get(kind, id)?.songIds)].map((songId) => ['song', songId]);
    default:
      return findSongsUsing(library, kind, id).map((song) => ['song', song.id]);
  }
}

/** The live records that `item` links to, and those that link to it. */
export function findLinkedItems(library: Library, item: FileItem): FileItem[] {
  return findReferences(library, item).flatMap(([kind, id]) => {
    const record = library.get(kind, id);
    return record ? [{ kind, id: record.id, name: nameOf(kind, record) }] : [];
  });
}

export function findLinkedNames(library: Library, item: FileItem, kind: NamedKind): string[] {
  return findLinkedItems(library, item)
    .filter((linked) => linked.kind === kind)
    .map((linked) => linked.name);
}
