import { useWindowDimensions } from 'react-native';

import { cornerZonePercent } from '@/constants/layout';

/** The room to leave under a list so that its last row scrolls clear of the page-turn corner. */
export function useCornerClearance(): number {
  return (useWindowDimensions().height * cornerZonePercent) / 100;
}
