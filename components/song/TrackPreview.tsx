import type { AudioFile } from '@shared/records';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CueLine } from '@/components/cues/CueLine';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { usePlayerPosition } from '@/hooks/usePlayerPosition';
import { useTransport } from '@/hooks/useTransport';
import { formatLength } from '@/lib/format';

const CLOCK_STEP_MS = 250;

export function TrackPreview({ audio }: { audio: AudioFile }): ReactNode {
  const { status, player, durationMs = 0, isPlaying, playOrPause } = useTransport(audio);
  const positionMs = usePlayerPosition(player, isPlaying, CLOCK_STEP_MS);

  if (status === 'missing') {
    return (
      <Banner
        status="warning"
        message="Track missing"
        detail="The file is not on this device, or will not play. Choose it again with Replace."
      />
    );
  }

  return (
    <View style={styles.preview}>
      <IconButton
        tone="accent"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause preview' : 'Play preview'}
        disabled={status !== 'ready'}
        onPress={playOrPause}
      />
      <View style={styles.line}>
        <CueLine positionMs={positionMs} durationMs={durationMs} cuesMs={[]} />
      </View>
      <AppText role="timer" variant="badge" tone="second">
        {formatLength(positionMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  line: { flex: 1 },
});
