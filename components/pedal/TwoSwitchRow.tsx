import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';

interface TwoSwitchRowProps {
  canHold: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TwoSwitchRow({ canHold, ...row }: TwoSwitchRowProps): ReactNode {
  const stopping = canHold ? 'Holding Previous' : 'Previous twice';
  return (
    <SwitchRow
      title="Two-switch profile"
      detail={`On page 1, Next starts the track. ${stopping} stops it.`}
      {...row}
    />
  );
}
