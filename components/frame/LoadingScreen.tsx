import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { PaletteContext } from '@/contexts/PaletteContext';
import { useRoutePalette } from '@/hooks/useRoutePalette';

/** Uses the palette of the route that is loading, so a reload of Performance stays dark. */
export function LoadingScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <PaletteContext value={useRoutePalette()}>
      <Screen>{children}</Screen>
    </PaletteContext>
  );
}
