import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';
import { useLibrarySlice } from '@/hooks/useRecords';
import type { Arranger } from '@/hooks/useRunningOrder';
import { summariseSet } from '@/lib/setlist/summary';

import { AddSongsSheet } from './AddSongsSheet';

export function SongsHeading({ arranger }: { arranger: Arranger }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const summary = useLibrarySlice((library) => summariseSet(library, arranger.songIds));

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="barTitle">
          Songs
        </AppText>
        <AppText variant="detail" tone="second">
          {summary}
        </AppText>
      </View>
      <Button
        kind="tinted"
        size="pill"
        icon={Plus}
        label="Add songs"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddSongsSheet
          setlistSongIds={arranger.songIds}
          onAdd={arranger.add}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner, marginTop: 4 },
  text: { flex: 1 },
});
