import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { restartApp } from '@/hooks/restartApp';

/** Offers a full restart, which reads everything afresh from the device. */
export function CrashScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Footlines hit a wrong note"
        hint="This screen could not be shown. Everything you saved is still on this device."
        action={{ label: 'Restart Footlines', onPress: restartApp }}
      />
    </Screen>
  );
}
