import { useEffect } from 'react';

import { setFrameColor } from '@/services/frameColor';

import { useRoutePalette } from './useRoutePalette';

/** Sets the root background and the browser's theme colour to the current route's page colour. */
export function useFrameColor(): void {
  const { page } = useRoutePalette();
  useEffect(() => setFrameColor(page), [page]);
}
