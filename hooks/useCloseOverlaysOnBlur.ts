import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { overlayStack } from '@/services/overlayStack';

/** For a screen that stays mounted after Back, whose overlays would cover the next screen. */
export function useCloseOverlaysOnBlur(): void {
  useFocusEffect(useCallback(() => overlayStack.closeAll, []));
}
