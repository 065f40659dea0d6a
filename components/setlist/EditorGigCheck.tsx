import { useState, type ReactNode } from 'react';

import { useGigCheck } from '@/hooks/useGigCheck';
import type { Arranger } from '@/hooks/useRunningOrder';

import { GigCheckBanner } from './GigCheckBanner';
import { GigCheckSheet } from './GigCheckSheet';

/** The gig check of the songs in the editor, saved or not. */
export function EditorGigCheck({ arranger }: { arranger: Arranger }): ReactNode {
  const { order, songIds, dispatch } = arranger;
  const problems = useGigCheck(songIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (songIds.length === 0) return null;

  return (
    <>
      <GigCheckBanner problemCount={problems?.length} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && problems && (
        <GigCheckSheet
          problems={problems}
          onFixMissingSong={(index) => dispatch({ type: 'select', key: order.slots[index]?.key })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
