import type { ReactNode } from 'react';

import { useResume } from '@/contexts/ResumeContext';
import { useOpening } from '@/hooks/useOpening';
import type { SetAddress } from '@/lib/stage/stageSet';

import { NothingToPerform } from './NothingToPerform';
import { StageScreen } from './StageScreen';

interface PerformanceProps {
  address: SetAddress;
  isResumed: boolean;
}

function OpenedSet({ address, isResumed }: PerformanceProps): ReactNode {
  const opening = useOpening(address, isResumed);
  return typeof opening === 'string' ? (
    <NothingToPerform problem={opening} setlistId={address.setlistId} />
  ) : (
    <StageScreen opening={opening} />
  );
}

export function Performance(props: PerformanceProps): ReactNode {
  return useResume().isLoaded && <OpenedSet {...props} />;
}
