import { useIsMutating } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { appUpdates } from '@/services/appUpdates';

interface AppUpdate {
  isReady: boolean;
  isBlockedByOtherTabs: boolean;
  activate: () => void;
}

function checkForUpdatesWhileFocused(): () => void {
  appUpdates.download();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') appUpdates.download();
  });
  return () => subscription.remove();
}

/** Checks for an update and reloads after `activate`, only while the calling screen is focused. */
export function useAppUpdate(): AppUpdate {
  const isReady = useSyncExternalStore(appUpdates.subscribe, appUpdates.isReady);
  const [isBlockedByOtherTabs, setIsBlockedByOtherTabs] = useState(false);
  const hasPendingMutation = useIsMutating() > 0;
  const navigation = useNavigation();

  useFocusEffect(checkForUpdatesWhileFocused);

  async function activateAndReload(): Promise<void> {
    const result = await appUpdates.activate();
    setIsBlockedByOtherTabs(result === 'otherTabsOpen');
    // Activation is asynchronous, so Performance may be the focused screen when it completes.
    if (result === 'activated' && navigation.isFocused()) await reloadAppAsync();
  }

  return {
    // A reload would interrupt a save or a sync.
    isReady: isReady && !hasPendingMutation,
    isBlockedByOtherTabs,
    activate: () => void activateAndReload(),
  };
}
