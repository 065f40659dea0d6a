import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAppUpdate } from '@/hooks/useAppUpdate';

export function UpdateBanner(): ReactNode {
  const { isReady, isBlockedByOtherTabs, activate } = useAppUpdate();
  if (!isReady) return null;
  return (
    <Banner
      icon={CircleArrowUp}
      status={isBlockedByOtherTabs ? 'warning' : 'info'}
      message="Update ready"
      detail={
        isBlockedByOtherTabs
          ? 'Footlines is open in another tab or window. Close it, then tap again.'
          : 'Tap to restart Footlines. Your songs stay as they are.'
      }
      onPress={activate}
    />
  );
}
