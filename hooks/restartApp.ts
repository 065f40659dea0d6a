import { reloadAppAsync } from 'expo';

import { appUpdates } from '@/services/appUpdates';

/** Activates a waiting update before reloading, because the update may fix the crash. */
export function restartApp(): void {
  void appUpdates.activate().then(() => reloadAppAsync());
}
