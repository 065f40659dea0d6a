import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const hasHaptics = Platform.OS !== 'web';

export function tapHaptic(): void {
  if (hasHaptics) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function stepHaptic(): void {
  if (hasHaptics) void Haptics.selectionAsync();
}
