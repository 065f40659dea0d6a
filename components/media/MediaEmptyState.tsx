import { limits } from '@shared/limits';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/colors';
import type { MediaList } from '@/hooks/useMediaList';
import { formatSize } from '@/lib/audio/formatSize';

interface MediaEmptyStateProps {
  list: MediaList;
  isSearching: boolean;
}

/** Shown while the list has no rows: loading, unavailable, no match or no tracks. */
export function MediaEmptyState({ list, isSearching }: MediaEmptyStateProps): ReactNode {
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title="No tracks match"
        hint="Try a file name or a song’s title."
      />
    );
  }
  if (!list.usage) {
    return list.isFetching ? (
      <ActivityIndicator
        aria-label="Loading the band’s tracks"
        size="large"
        color={colors.crimson}
        style={styles.spinner}
      />
    ) : (
      <EmptyState
        icon={CloudOff}
        title="The account’s tracks cannot be listed"
        hint="Tracks on this device still play. Any that you add now go up with the next sync."
        action={{ label: 'Try again', onPress: list.refetch }}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudUpload}
      title="No tracks in the account yet"
      hint={`Upload mp3 or m4a files of up to ${formatSize(limits.trackBytes)} each, then attach them to songs. Every device gets them when it syncs.`}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
