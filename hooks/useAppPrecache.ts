import { useEffect } from 'react';

import { appUpdates } from '@/services/appUpdates';

/** Starts precaching the web build, whichever route was opened first. */
export function useAppPrecache(): void {
  useEffect(() => appUpdates.download(), []);
}
