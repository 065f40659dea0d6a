import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CornerZone } from '@/components/pedal/CornerZone';
import { UnmappedKeyHint } from '@/components/pedal/UnmappedKeyHint';
import { spacing } from '@/constants/layout';
import { usePrefs } from '@/contexts/PrefsContext';
import { useStage, useStageSlice } from '@/contexts/StageContext';
import { useStageLayout } from '@/hooks/useStageLayout';

import { EndCard } from './EndCard';
import { StageFoot } from './StageFoot';
import { StageNotices } from './StageNotices';
import { StagePage } from './StagePage';

/** Everything under the header. The corner is measured on the whole screen, so it stands outside. */
export function StageBody(): ReactNode {
  const stage = useStage();
  const { showPreview } = usePrefs().prefs;
  const { gutter, isShort } = useStageLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isOver = useStageSlice(({ view }) => view !== 'song');
  const turn = useCallback(() => stage.press('next', 'hand'), [stage]);
  const margins = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: Math.max(bottom, isShort ? spacing.row : spacing.gutter),
  };
  // Over the foot where that is tall enough, and otherwise over the header: never over the words.
  const hintPlace = showPreview && !isShort ? { bottom: margins.paddingBottom } : { top: top + 4 };

  if (isOver) {
    return (
      <View style={[styles.fill, margins]}>
        <EndCard />
      </View>
    );
  }
  return (
    <>
      <View style={[styles.fill, margins]}>
        <StageNotices />
        <View style={styles.fill}>
          <StagePage />
        </View>
        {showPreview && <StageFoot />}
      </View>
      <UnmappedKeyHint
        style={[styles.hint, { left: left + gutter, right: right + gutter }, hintPlace]}
      />
      <CornerZone onTap={turn} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { position: 'absolute' },
});
