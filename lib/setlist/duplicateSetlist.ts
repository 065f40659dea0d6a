import type { Setlist } from '@shared/records';

import type { Library } from '@/lib/library/library';
import { createUniqueName } from '@/lib/library/nameRule';
import { appendNameSuffix } from '@/lib/library/names';

export type SetlistContent = Pick<Setlist, 'name' | 'songIds'>;

/** Saves the songs of `source` as "name (copy)". The copy is for another gig, so it has no date. */
export function duplicateSetlist(
  library: Library,
  source: SetlistContent,
  copyId: string,
): Promise<void> {
  const copyName = appendNameSuffix('setlist', source.name, 'copy');
  return library.update(() => {
    const name = createUniqueName(library, 'setlist', { name: copyName });
    return [{ kind: 'setlist', record: { id: copyId, name, songIds: source.songIds } }];
  });
}
