import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import { paperPalette, stagePalette, type Palette } from '@/constants/colors';

export const PaletteContext = createContext(paperPalette);

/** The colours of the surface that the caller is drawn on. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Shared parts inside it, sheets and dialogs included, draw in the stage's colours. */
export function DarkSurface({ children }: PropsWithChildren): ReactNode {
  return <PaletteContext value={stagePalette}>{children}</PaletteContext>;
}
