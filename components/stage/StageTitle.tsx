import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { colors, stagePalette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useStage, useStageSlice } from '@/contexts/StageContext';
import { useStageLayout } from '@/hooks/useStageLayout';
import { isPlayable } from '@/lib/stage/presses';

/** The song's title, which is also its play and stop button. */
export function StageTitle(): ReactNode {
  const stage = useStage();
  const { titleSize } = useStageLayout();
  const title = useStageSlice(({ song }) => song.title);
  const isPlaying = useStageSlice(({ transport }) => transport === 'playing');
  const isOver = useStageSlice(({ view }) => view !== 'song');
  const hasTrack = useStageSlice(isPlayable);
  const Icon = isPlaying ? Square : Play;
  const ink = isPlaying ? colors.crimsonOnBlack : stagePalette.success;

  return (
    <Tappable
      testID="stage-title"
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${title}`}
      disabled={isOver}
      onPress={() => stage.press('playStop', 'hand')}
      style={styles.button}
    >
      <View>
        <Icon
          size={titleSize - 4}
          color={hasTrack ? ink : stagePalette.outline}
          fill={hasTrack ? ink : 'none'}
        />
      </View>
      <AppText variant="barTitle" numberOfLines={1} style={[styles.title, { fontSize: titleSize }]}>
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.row,
    minHeight: sizes.target,
    borderRadius: radii.control,
  },
  title: { flexShrink: 1 },
});
