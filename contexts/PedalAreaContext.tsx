import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

const PedalAreaContext = createContext(false);

/** Wraps a screen that the pedal drives. */
export function PedalArea({
  isActive = true,
  children,
}: PropsWithChildren<{ isActive?: boolean }>): ReactNode {
  return <PedalAreaContext value={isActive}>{children}</PedalAreaContext>;
}

/** Android hands a pedal's keys to the focused control too, so there Enter would also click it. */
export function useCanTakeKeyFocus(): boolean {
  return !(use(PedalAreaContext) && Platform.OS === 'android');
}
