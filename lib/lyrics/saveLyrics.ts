import { checkLinkedCues } from '@/lib/cues/linkedCues';
import type { Change, Draft } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { saveEdit, type EditResult } from '@/lib/library/saveEdit';

import { pagesOf } from './pages';

interface LyricsEdit {
  /** The version that the editor loaded. */
  base: Draft<'lyrics'>;
  title: string;
  body: string;
  /** Defaults to that of `base`. */
  sourceUrl?: string;
  /** The song to link the lyrics to. */
  songId?: string;
}

interface SaveLyricsResult extends EditResult {
  /** Why the cues of a song that uses the lyrics no longer match them. */
  timingProblem?: string;
}

/**
 * Saves the lyrics and links `songId` in one write. Cues that no longer match keep their times;
 * any without a `pageCount`, such as imported ones, get the count from before this edit.
 */
export async function saveLyrics(
  library: Library,
  { base, title, body, sourceUrl = base.sourceUrl, songId }: LyricsEdit,
): Promise<SaveLyricsResult> {
  const lyricsId = base.id;
  const pageCount = pagesOf(body).length;
  let timingProblem: string | undefined;

  function getRelatedChanges(): Change[] {
    const mismatches = checkLinkedCues(library, { lyricsId, songId, pageCount }).filter(
      (cues) => cues.timingProblem,
    );
    timingProblem = mismatches[0]?.timingProblem;
    const changes = mismatches.map((cues): Change => ({ kind: 'autoturn', record: cues.autoTurn }));
    const song = library.get('song', songId);
    return song ? [...changes, { kind: 'song', record: { ...song, lyricsId } }] : changes;
  }

  const edited = { id: lyricsId, title, body, sourceUrl };
  const result = await saveEdit(library, { kind: 'lyrics', base, edited }, getRelatedChanges);
  return { ...result, timingProblem };
}
