import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen documentTitle="Page not found">
      <EmptyState
        icon={Compass}
        title="This page is not on the setlist"
        hint="There is nothing at this address. Check the link, or start from Home."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
