import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tappable } from '@/components/ui/Tappable';
import { colors, tint } from '@/constants/colors';
import { contentWidths, radii, sizes } from '@/constants/layout';
import { DarkSurface } from '@/contexts/PaletteContext';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

import { DestinationLink } from './DestinationLink';
import { tabDestinations } from './destinations';
import { NewItemSheet } from './NewItemSheet';

const tabs = tabDestinations.map((destination) => (
  <DestinationLink key={destination.href} destination={destination} place="bar" />
));

export function TabBar(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useIsLandscapePhone();
  const isVisible = useBreakpoint() !== 'wide';
  const safeArea = {
    paddingBottom: Math.max(insets.bottom, 4),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // The sheet is outside the bar, so that it stays open when a rotation hides the bar.
  return (
    <>
      {isVisible && (
        <View role="navigation" style={[styles.bar, safeArea]}>
          <DarkSurface>
            <PedalArea>
              <View style={styles.half}>{tabs.slice(0, 2)}</View>
              <Tappable
                aria-label="New"
                onPress={() => setIsAdding(true)}
                style={[styles.plus, isLandscapePhone ? styles.inlinePlus : styles.raisedPlus]}
              >
                <Plus color={colors.onCrimson} size={28} />
              </Tappable>
              <View style={styles.half}>{tabs.slice(2)}</View>
            </PedalArea>
          </DarkSurface>
        </View>
      )}
      {isAdding && <NewItemSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.stage },
  half: { flex: 1, maxWidth: contentWidths.column / 2, flexDirection: 'row' },
  plus: {
    marginHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.crimson,
  },
  inlinePlus: { width: sizes.target, height: sizes.target, alignSelf: 'center', marginTop: 4 },
  raisedPlus: {
    width: 62,
    height: 62,
    marginTop: -20,
    boxShadow: `0 0 0 5px ${tint(colors.crimson, 0.25)}, 0 4px 16px ${tint(colors.crimson, 0.4)}`,
  },
});
