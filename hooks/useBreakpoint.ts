import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants/layout';

export function useBreakpoint(): 'phone' | 'tablet' | 'wide' {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.wide) return 'wide';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}
