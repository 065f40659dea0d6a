import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

import { editSetlist } from './editSetlist';

export function NoSetlists(): ReactNode {
  return (
    <EmptyState
      icon={ListMusic}
      title="No setlists yet"
      hint="Put your songs in order for a gig, then play them through by foot."
      action={{ label: 'New setlist', icon: Plus, onPress: () => editSetlist('new') }}
    />
  );
}
