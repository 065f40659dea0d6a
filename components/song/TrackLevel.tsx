import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { FULL_LEVEL, LOWEST_LEVEL, steppedLevel } from '@/lib/song/trackLevel';

interface TrackLevelProps {
  level: number;
  onChange: (level: number) => void;
}

export function TrackLevel({ level, onChange }: TrackLevelProps): ReactNode {
  const levelLabel = `${Math.round(level * 100)}%`;
  useChangeAnnouncement(levelLabel);
  return (
    <View role="group" aria-label="Track level" style={styles.row}>
      <View style={styles.words}>
        <AppText variant="control">Track level</AppText>
        <AppText variant="detail" tone="second">
          Evens out a loud track
        </AppText>
      </View>
      <IconButton
        kind="tile"
        tone="accent"
        icon={Minus}
        label="Quieter"
        disabled={level <= LOWEST_LEVEL}
        onPress={() => onChange(steppedLevel(level, -1))}
      />
      <AppText variant="badge" aria-live="polite" style={styles.value}>
        {levelLabel}
      </AppText>
      <IconButton
        kind="tile"
        tone="accent"
        icon={Plus}
        label="Louder"
        disabled={level >= FULL_LEVEL}
        onPress={() => onChange(steppedLevel(level, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flex: 1, gap: 2 },
  value: { minWidth: 44, textAlign: 'center' },
});
