import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SongChooser } from '@/components/song/SongChooser';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import type { Song } from '@shared/records';

interface CueSongChoiceProps {
  /** The address named cues or a song that the library does not hold. */
  isSongGone: boolean;
  onChoose: (song: Song) => void;
}

export function CueSongChoice({ isSongGone, onChoose }: CueSongChoiceProps): ReactNode {
  return (
    <Screen title="Auto-turn" scroll={false}>
      <View style={[useColumnStyle(), styles.content]}>
        {isSongGone && (
          <Banner status="warning" message="Those cues, or their song, are no longer in the library." />
        )}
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
