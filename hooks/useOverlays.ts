import {
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useSyncExternalStore,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

import { actAsModal } from '@/services/modalBehaviour';
import { overlayStack } from '@/services/overlayStack';

/** Makes the view that takes the returned ref modal: Back and Escape close it while it is in front. */
export function useModalLayer(onClose: () => void): RefObject<View | null> {
  const id = useId();
  const layer = useRef<View>(null);
  const closeLayer = useEffectEvent(onClose);
  const dismiss = useEffectEvent((): boolean => {
    const isInFront = overlayStack.isInFront(id);
    if (isInFront) onClose();
    return isInFront;
  });

  useEffect(() => overlayStack.open(id, () => closeLayer()), [id]);
  useEffect(() => (layer.current ? actAsModal(layer.current, () => dismiss()) : undefined), []);
  return layer;
}

/** Whether no sheet or dialog is open. */
export function useIsUncovered(): boolean {
  return useSyncExternalStore(overlayStack.subscribe, overlayStack.isEmpty);
}
