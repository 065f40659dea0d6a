import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Stops its children's effects while another screen is in front. A covered screen has no layout on
 * the web, so a virtual list would measure its rows as 0 high, draw them all and lose its place.
 */
export function RestWhileCovered({ children }: PropsWithChildren): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
