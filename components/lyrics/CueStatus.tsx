import { memo, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLibrary } from '@/contexts/LibraryContext';
import { checkLinkedCues, type EditedLyrics } from '@/lib/cues/linkedCues';
import { countOf } from '@/lib/format';

/** Whether each linked song's cues match the edited lyrics. Memoised, as it scans every song. */
export const CueStatus = memo(function CueStatus(lyrics: EditedLyrics): ReactNode {
  const linkedCues = checkLinkedCues(useLibrary(), lyrics);

  return linkedCues.map(({ song, autoTurn, timingProblem }) => {
    const summary = timingProblem
      ? 'Check timing'
      : `${countOf(lyrics.pageCount, 'page')} and ${countOf(autoTurn.cuesMs.length, 'cue')} match`;
    return (
      <Banner
        key={song.id}
        status={timingProblem ? 'warning' : 'success'}
        message={linkedCues.length > 1 ? `${song.title}: ${summary}` : summary}
        detail={timingProblem}
      />
    );
  });
});
