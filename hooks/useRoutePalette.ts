import { usePathname } from 'expo-router';

import { paperPalette, stagePalette, type Palette } from '@/constants/colors';

/** The current route's palette, available before its screen mounts. */
export function useRoutePalette(): Palette {
  return usePathname() === '/perform' ? stagePalette : paperPalette;
}
