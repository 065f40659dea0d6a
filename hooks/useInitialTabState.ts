import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Emits a navigation state event once the tabs have mounted, which is after the library opens.
 * Without it expo-router has no tab state to compare the first tab change with, so it replaces the
 * browser's history entry and Back leaves the site.
 */
export function useInitialTabState(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS === 'web') navigation.setParams(undefined);
  }, [navigation]);
}
