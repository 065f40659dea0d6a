import type { Setlist } from '@shared/records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { paperPalette, tint } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import { PaletteContext, usePalette } from '@/contexts/PaletteContext';
import { useGigCheck } from '@/hooks/useGigCheck';

import { editSetlist } from './editSetlist';
import { GigCheckSheet } from './GigCheckSheet';

/** The gig check's result in a setlist's row. Pressing it lists the problems. */
export function GigCheckButton({ setlist }: { setlist: Setlist }): ReactNode {
  const problems = useGigCheck(setlist.songIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const palette = usePalette();
  if (setlist.songIds.length === 0) return null;
  if (!problems) return <View style={styles.button} />;

  const isReady = problems.length === 0;
  const tone = isReady ? 'success' : 'warning';
  const Icon = isReady ? CircleCheck : TriangleAlert;
  const label = isReady ? 'Ready' : `${problems.length} to fix`;

  return (
    <>
      <Tappable
        aria-label={`Gig check for ${setlist.name}: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: tint(palette[tone], 0.1) }]}
      >
        <Icon color={palette[tone]} size={16} />
        <AppText variant="tab" tone={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Tappable>
      {isSheetOpen && (
        // The sheet must not inherit the dark palette of a highlighted row.
        <PaletteContext value={paperPalette}>
          <GigCheckSheet
            problems={problems}
            setlistName={setlist.name}
            onFixMissingSong={() => editSetlist(setlist.id)}
            onClose={() => setIsSheetOpen(false)}
          />
        </PaletteContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 58,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: radii.control,
  },
});
