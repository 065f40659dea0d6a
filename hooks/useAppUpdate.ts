import { useIsMutating } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { ActivationResult } from '@/lib/appUpdates';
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
  const [activationResult, setActivationResult] = useState<ActivationResult>();
  const isSaving = useIsMutating() > 0;

  useFocusEffect(checkForUpdatesWhileFocused);

  // Activation is asynchronous, so Performance may be the focused screen when it completes.
  useFocusEffect(
    useCallback(() => {
      if (activationResult === 'activated' && !isSaving) void reloadAppAsync();
    }, [activationResult, isSaving]),
  );

  return {
    isReady,
    isBlockedByOtherTabs: activationResult === 'otherTabsOpen',
    activate: () => void appUpdates.activate().then(setActivationResult),
  };
}
