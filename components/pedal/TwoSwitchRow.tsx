import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';

interface TwoSwitchRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TwoSwitchRow(props: TwoSwitchRowProps): ReactNode {
  return (
    <SwitchRow
      title="Two-switch profile"
      detail="On page 1, Next starts the track and Previous twice stops it."
      {...props}
    />
  );
}
