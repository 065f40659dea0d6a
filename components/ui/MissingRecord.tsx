import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { goBack } from '@/hooks/goBack';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For an editor's address whose record this device does not hold. */
export function MissingRecord({ name }: { name: string }): ReactNode {
  return (
    <Screen title={name}>
      <EmptyState
        icon={SearchX}
        title={`${name} not found`}
        hint="It may have been deleted, or made on another device."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
