import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useClockSlice } from '@/contexts/StageContext';
import { useStageLayout } from '@/hooks/useStageLayout';
import { previewLabel, previewLine } from '@/lib/stage/captions';

function Countdown(): ReactNode {
  const { readoutSize: fontSize } = useStageLayout();
  return (
    <AppText
      variant="groupLabel"
      tone="muted"
      numberOfLines={1}
      style={[styles.countdown, { fontSize }]}
    >
      {useClockSlice(previewLabel)}
    </AppText>
  );
}

function ComingLine(): ReactNode {
  const { previewSize: fontSize, previewLines } = useStageLayout();
  const lineHeight = Math.round(fontSize * 1.25);
  return (
    <AppText
      variant="note"
      tone="second"
      numberOfLines={previewLines}
      allowFontScaling={false}
      style={{ fontSize, lineHeight, height: lineHeight * previewLines }}
    >
      {useClockSlice(previewLine)}
    </AppText>
  );
}

/** What comes next. Its height is fixed, so that a turn never refits the lyrics. */
export function StageFoot(): ReactNode {
  return (
    <View
      testID="stage-preview"
      style={[styles.foot, { marginHorizontal: useStageLayout().gutter }]}
    >
      <Countdown />
      <ComingLine />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 2, paddingTop: 10 },
  countdown: { fontVariant: ['tabular-nums'] },
});
