import type { AppUpdates } from '@/lib/appUpdates';

/** On a phone, the store updates the app. */
export const appUpdates: AppUpdates = {
  download: () => undefined,
  isReady: () => false,
  subscribe: () => () => undefined,
  activate: () => Promise.resolve('activated'),
};
