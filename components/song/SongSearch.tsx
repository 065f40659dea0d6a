import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchPill } from '@/components/ui/SearchPill';

interface SongSearchPillProps {
  query: string;
  onChange: (query: string) => void;
}

export function SongSearchPill({ query, onChange }: SongSearchPillProps): ReactNode {
  return <SearchPill value={query} onChangeText={onChange} placeholder="Title, artist or a line" />;
}

export function NoSongFound(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No song matches"
      hint="Check the spelling, or try fewer words of the title, the artist or a line."
    />
  );
}
