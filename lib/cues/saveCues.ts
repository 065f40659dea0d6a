import type { AutoTurnConfig, Song } from '@shared/records';

import type { Change } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { createUniqueName } from '@/lib/library/nameRule';
import { planRestore } from '@/lib/library/restore';
import { saveEdit, type EditResult } from '@/lib/library/saveEdit';

interface CuesEdit extends Required<Pick<AutoTurnConfig, 'id' | 'cuesMs' | 'pageCount'>> {
  song: Song;
  /** The version that the editor loaded; undefined for new cues. */
  base: AutoTurnConfig | undefined;
}

/**
 * Saves cues as timed for `pageCount` pages, which clears "check timing". New cues are named after
 * `song` and linked to it in the same write. A song that was deleted meanwhile is restored.
 */
export function saveCues(library: Library, { song, base, ...cues }: CuesEdit): Promise<EditResult> {
  function getSongChanges(): Change[] {
    const current = library.getEntry('song', song.id)?.record ?? song;
    const record = base ? current : { ...current, autoTurnId: cues.id };
    if (current.deleted) {
      return planRestore(library, 'song', record).filter((change) => change.record.id !== cues.id);
    }
    return base ? [] : [{ kind: 'song', record }];
  }

  if (base) {
    // A lyrics edit may have set `pageCount` since `base`, and that is not a conflict.
    const { pageCount } = library.get('autoturn', base.id) ?? base;
    return saveEdit(
      library,
      { kind: 'autoturn', base: { ...base, pageCount }, edited: cues },
      getSongChanges,
    );
  }
  const name = createUniqueName(library, 'autoturn', { name: song.title });
  const edited = { ...cues, name, songId: song.id };
  return saveEdit(library, { kind: 'autoturn', base, edited }, getSongChanges);
}
