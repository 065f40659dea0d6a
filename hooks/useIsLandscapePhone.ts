import { useWindowDimensions } from 'react-native';

import { landscapePhone } from '@/constants/layout';

/** True when the window is short, and wide enough for two columns. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= landscapePhone.minWidth && height <= landscapePhone.maxHeight;
}
