import { Stack } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { colors } from '@/constants/colors';
import { useLibraryOpening } from '@/contexts/LibraryContext';
import { usePrefs } from '@/contexts/PrefsContext';

import { LoadingScreen } from './LoadingScreen';
import { Rail } from './Rail';
import { screenFocusListeners } from './screenFocus';
import { paperScreenOptions, stageScreenOptions } from './screenOptions';

function LibraryLoading(): ReactNode {
  const { hasFailed, retry } = useLibraryOpening();
  return (
    <LoadingScreen>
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
    </LoadingScreen>
  );
}

/** The signed-in app, shown once the band's library has been read from the device. */
export function BandFrame(): ReactNode {
  const { library } = useLibraryOpening();
  const isLoaded = usePrefs().isLoaded && library !== undefined;

  // The navigator mounts before its screens can: without it, expo-router rewrites the URL.
  return (
    <OverlayHost>
      <View style={styles.sideBySide}>
        {isLoaded && <Rail />}
        <View style={styles.fill}>
          <Stack
            screenOptions={paperScreenOptions}
            screenListeners={screenFocusListeners}
            layout={({ children }) => (isLoaded ? <>{children}</> : <LibraryLoading />)}
          >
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
