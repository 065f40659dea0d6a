import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, type ReactNode } from 'react';

import { StageLyrics } from '@/components/reading/StageLyrics';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePrefs } from '@/contexts/PrefsContext';
import { useStage, useStageSlice } from '@/contexts/StageContext';

export function StagePage(): ReactNode {
  const stage = useStage();
  const { fontScale, hideChords } = usePrefs().prefs;
  const pages = useStageSlice(({ song }) => song.pages);
  const page = useStageSlice((state) => state.page);
  const step = useStageSlice((state) => state.step);
  const onStepCounts = useCallback(
    (stepCounts: readonly number[]) => stage.dispatch({ type: 'measured', pages, stepCounts }),
    [stage, pages],
  );

  if (pages.every((lines) => lines.length === 0)) {
    return (
      <EmptyState
        icon={FileText}
        title="This song has no lyrics"
        hint="Play and next work as usual. You can add lyrics in the Song editor."
      />
    );
  }
  return (
    <StageLyrics
      pages={pages}
      pageIndex={page}
      step={step}
      fontScale={fontScale}
      hideChords={hideChords}
      onStepCounts={onStepCounts}
    />
  );
}
