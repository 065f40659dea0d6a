import { tapHaptic } from '@/services/haptics';

export function useHapticPress(onPress: () => void, isFelt: boolean): () => void {
  return () => {
    if (isFelt) tapHaptic();
    onPress();
  };
}
