import type { AudioFile } from '@shared/records';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CueTimeline } from '@/components/cues/CueTimeline';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { useTimeline } from '@/hooks/useTimeline';
import { useTransport } from '@/hooks/useTransport';
import { formatLength } from '@/lib/format';

const CLOCK_STEP_MS = 250;

export function TrackPreview({ audio, level }: { audio: AudioFile; level: number }): ReactNode {
  const transport = useTransport(audio, level);
  const timeline = useTimeline(transport, CLOCK_STEP_MS);
  const { status, isPlaying, playOrPause } = transport;

  if (status === 'missing') {
    return (
      <Banner
        status="warning"
        message="Track missing"
        detail="The file is not on this device, or will not play. Sync to fetch it, or choose it again with Replace."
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
        <CueTimeline {...timeline} cuesMs={[]} />
      </View>
      <AppText role="timer" variant="badge" tone="second">
        {formatLength(timeline.positionMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  line: { flex: 1, marginLeft: 4 },
});
