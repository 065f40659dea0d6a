import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { colors, tint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTimeline } from '@/hooks/useTimeline';
import type { Transport } from '@/hooks/useTransport';
import { formatCueTime, TENTH_MS } from '@/lib/cues/cueTime';
import { formatLength } from '@/lib/format';

import { CueTimeline } from './CueTimeline';

interface CueTransportProps {
  title: string;
  transport: Transport;
  cuesMs: readonly number[];
}

/** The song's name, the clock, play and pause, and the timeline. */
export function CueTransport({ title, transport, cuesMs }: CueTransportProps): ReactNode {
  const { player, isPlaying, durationMs } = transport;
  const Icon = isPlaying ? Pause : Play;
  return (
    <RunningClock
      transport={transport}
      cuesMs={cuesMs}
      heading={
        <View style={styles.row}>
          <AppText variant="detail" tone="second" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="detail" tone="second" style={styles.length}>
            {durationMs !== undefined && ` · ${formatLength(durationMs)}`}
          </AppText>
        </View>
      }
      button={
        <Tappable
          aria-label={isPlaying ? 'Pause' : 'Play'}
          disabled={!player}
          onPress={transport.playOrPause}
          style={styles.halo}
        >
          <View style={styles.ring}>
            <View style={styles.disc}>
              {player ? (
                <Icon color={colors.onCrimson} size={26} />
              ) : (
                <ActivityIndicator color={colors.onCrimson} />
              )}
            </View>
          </View>
        </Tappable>
      }
    />
  );
}

interface RunningClockProps extends Omit<CueTransportProps, 'title'> {
  heading: ReactNode;
  button: ReactNode;
}

/** Renders ten times a second. The parts that stand still come in as elements, which React skips. */
function RunningClock({ transport, cuesMs, heading, button }: RunningClockProps): ReactNode {
  const timeline = useTimeline(transport, TENTH_MS);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.clock}>
          {heading}
          <AppText role="timer" variant="clock" numberOfLines={1} maxFontSizeMultiplier={1}>
            {formatCueTime(timeline.positionMs)}
          </AppText>
        </View>
        {button}
      </View>
      <CueTimeline {...timeline} cuesMs={cuesMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  length: { flexShrink: 0, marginRight: spacing.row },
  clock: { flex: 1 },
  halo: { padding: 6, borderRadius: radii.pill, backgroundColor: tint(colors.crimson, 0.1) },
  ring: { padding: 6, borderRadius: radii.pill, backgroundColor: tint(colors.crimson, 0.2) },
  disc: {
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.crimson,
  },
});
