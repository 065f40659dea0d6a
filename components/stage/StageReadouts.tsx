import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CueLine } from '@/components/cues/CueLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useClockSlice, useStageSlice } from '@/contexts/StageContext';
import { useStageLayout } from '@/hooks/useStageLayout';
import { positionCaption, timeLeftCaption } from '@/lib/stage/captions';
import { isPlayable } from '@/lib/stage/presses';

export function PageIndicator(): ReactNode {
  const label = useStageSlice(({ page, song }) => `${page + 1}/${song.pages.length}`);
  return <Badge large testID="page-indicator" label={label} />;
}

export function SetPosition(): ReactNode {
  const { readoutSize: fontSize } = useStageLayout();
  return (
    <AppText variant="note" tone="second" numberOfLines={2} style={[styles.position, { fontSize }]}>
      {useStageSlice(positionCaption)}
    </AppText>
  );
}

export function TrackReadout(): ReactNode {
  const { readoutSize: fontSize } = useStageLayout();
  const timeLeft = useClockSlice(timeLeftCaption);
  const isMuted = useStageSlice(({ settings }) => settings.muted);
  return (
    <View style={styles.status}>
      {isMuted && <Badge tone="warning" label="Muted" />}
      {!!timeLeft && (
        <AppText
          testID="time-left"
          variant="note"
          tone="second"
          style={[styles.time, { fontSize }]}
        >
          {timeLeft}
        </AppText>
      )}
    </View>
  );
}

export function ProgressLine(): ReactNode {
  const positionMs = useClockSlice((state) => state.positionMs);
  const durationMs = useStageSlice((state) => state.durationMs);
  const cuesMs = useStageSlice((state) =>
    isPlayable(state) && state.settings.autoTurnEnabled ? state.song.cuesMs : undefined,
  );
  return <CueLine positionMs={positionMs} durationMs={durationMs} cuesMs={cuesMs ?? []} />;
}

const styles = StyleSheet.create({
  position: { flexShrink: 1 },
  status: { alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'], lineHeight: 18 },
});
