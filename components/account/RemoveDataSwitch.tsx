import type { ComponentProps, ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';

export function RemoveDataSwitch(
  props: Pick<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>,
): ReactNode {
  return (
    <SwitchRow
      title="Also remove this band’s data from this device"
      titleLines={4}
      detail="Songs, setlists, tracks and settings"
      {...props}
    />
  );
}
