import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SongChooser } from '@/components/song/SongChooser';
import { AppText } from '@/components/ui/AppText';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import type { Song } from '@shared/records';

export function CueSongChoice({ onChoose }: { onChoose: (song: Song) => void }): ReactNode {
  return (
    <Screen title="Auto-turn" scroll={false}>
      <View style={[useColumnStyle(), styles.content]}>
        <AppText role="heading" aria-level={2} variant="heading">
          Which song?
        </AppText>
        <SongChooser onChoose={onChoose} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.inner },
});
