import { usePathname } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { DarkSurface } from '@/contexts/PaletteContext';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { DestinationLink } from './DestinationLink';
import { railDestinations } from './destinations';
import { NewItemSheet } from './NewItemSheet';

/** The wide screen's navigation. Performance has the whole screen to itself. */
export function Rail(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const insets = useSafeAreaInsets();
  const isOnStage = usePathname() === '/perform';
  const isVisible = useBreakpoint() === 'wide';
  if (isOnStage) return null;

  // The sheet is outside the rail, so that it stays open when a rotation hides the rail.
  return (
    <>
      {isVisible && (
        <View
          role="navigation"
          style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <DarkSurface>
            <PedalArea>
              <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.brand}>
                  <Wordmark size={28} />
                </View>
                <Button
                  size="compact"
                  icon={Plus}
                  label="New"
                  onPress={() => setIsAdding(true)}
                  style={styles.add}
                />
                {railDestinations.map((destination) => (
                  <DestinationLink key={destination.href} destination={destination} place="rail" />
                ))}
              </ScrollView>
            </PedalArea>
          </DarkSurface>
        </View>
      )}
      {isAdding && <NewItemSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rail: { width: sizes.rail, backgroundColor: colors.stage },
  content: { gap: 4, padding: 14 },
  brand: { padding: 10, paddingBottom: spacing.gutter },
  add: { marginBottom: spacing.inner },
});
