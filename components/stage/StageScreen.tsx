import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { StageContext } from '@/contexts/StageContext';
import { usePerformance } from '@/hooks/usePerformance';
import type { Opening } from '@/lib/stage/visits';

import { StageBody } from './StageBody';
import { StageExit } from './StageExit';
import { StageHeader } from './StageHeader';

/** Drawn once: each part follows its own slice of the stage, so a turn redraws only the page. */
export const StageScreen = memo(function StageScreen({ opening }: { opening: Opening }): ReactNode {
  const stage = usePerformance(opening);
  const { top, left, right } = useSafeAreaInsets();

  return (
    <StageContext value={stage}>
      <View role="main" style={styles.screen}>
        <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
          <StageHeader />
        </View>
        <StageBody />
      </View>
      <StageExit />
    </StageContext>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.stage, userSelect: 'none' },
});
