import { useEffect, type ReactNode } from 'react';

import { useResume } from '@/contexts/ResumeContext';
import { useStage, useStageSlice } from '@/contexts/StageContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { keepResumePoint } from '@/lib/stage/resumePoint';

const leaveQuestion = {
  title: 'Stop the track and leave?',
  message: 'The backing track is still playing.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep playing',
};

/** Looks after every way off the stage: asks while a track plays, and keeps the place for Resume. */
export function StageExit(): ReactNode {
  const stage = useStage();
  const { save } = useResume();
  const isPlaying = useStageSlice(({ transport }) => transport === 'playing');
  const shouldLeave = useStageSlice(({ view }) => view === 'exit');
  const leave = useLeaveGuard(isPlaying, leaveQuestion);

  useEffect(() => keepResumePoint(stage, save), [stage, save]);
  useEffect(() => {
    if (shouldLeave) leave();
  }, [shouldLeave, leave]);

  return null;
}
