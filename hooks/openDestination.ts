import { router } from 'expo-router';

import { preserveHistoryEntry } from '@/services/browserBack';

/** Opens a tab bar or rail destination, closing the screens that cover it. */
export function openDestination(href: string): void {
  if (router.canDismiss()) {
    preserveHistoryEntry(href);
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
