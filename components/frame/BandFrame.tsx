import { Stack } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/colors';
import { useLibraryOpening } from '@/contexts/LibraryContext';
import { usePrefs } from '@/contexts/PrefsContext';

import { Rail } from './Rail';
import { paperScreenOptions, stageScreenOptions } from './screenOptions';

/** The signed-in app, shown once the band's library has been read from the device. */
export function BandFrame(): ReactNode {
  const { library, hasFailed, retry } = useLibraryOpening();
  const arePrefsLoaded = usePrefs().isLoaded;

  if (!library || !arePrefsLoaded) {
    return (
      <Screen>
        {hasFailed ? (
          <EmptyState
            icon={HardDrive}
            title="Your songs could not be opened"
            hint="This device did not let Footlines read its storage. In a browser, allow site data for this site."
            action={{ label: 'Try again', onPress: () => void retry() }}
          />
        ) : (
          <ActivityIndicator
            aria-label="Opening your songs"
            color={colors.crimson}
            style={styles.fill}
          />
        )}
      </Screen>
    );
  }

  return (
    <OverlayHost>
      <View style={styles.sideBySide}>
        <Rail />
        <View style={styles.fill}>
          <Stack screenOptions={paperScreenOptions}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="perform" options={stageScreenOptions} />
          </Stack>
        </View>
      </View>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
});
