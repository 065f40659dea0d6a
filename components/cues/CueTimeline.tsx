import { useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import type { Timeline } from '@/hooks/useTimeline';
import { formatCueTime } from '@/lib/cues/cueTime';

import { CueLine, placeOnLine, type CueLineProps } from './CueLine';

const THUMB_SIZE = 14;
/** How far a screen reader's swipe, or an arrow key on the web, moves the track. */
const STEPS_MS: Partial<Record<string, number>> = {
  increment: 5000,
  decrement: -5000,
  ArrowRight: 5000,
  ArrowLeft: -5000,
};

/** The cue line as a slider: tap or drag to move through the track. */
export function CueTimeline({ onDrag, onSeek, ...line }: Timeline & CueLineProps): ReactNode {
  const { positionMs, durationMs } = line;
  const [width, setWidth] = useState(1);

  const touch = useMemo(() => {
    const timeAt = (x: number): number => clamp(x / width, 0, 1) * durationMs;
    const seek = ({ x }: { x: number }, isComplete: boolean): void => {
      if (isComplete) onSeek(timeAt(x));
    };
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onUpdate(({ x }) => onDrag(timeAt(x)))
      .onEnd(seek)
      .onFinalize(() => onDrag(undefined));
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).onEnd(seek));
  }, [width, durationMs, onDrag, onSeek]);

  function step(name: string): void {
    const byMs = STEPS_MS[name];
    if (byMs) onSeek(clamp(positionMs + byMs, 0, durationMs));
  }

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Track position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={formatCueTime(positionMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...(Platform.OS === 'web' && {
          tabIndex: 0,
          onKeyDown: ({ key }: KeyboardEvent): void => step(key),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.timeline}
      >
        <CueLine {...line} />
        <View style={[styles.thumb, { left: placeOnLine(positionMs, durationMs) }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: {
    height: sizes.target,
    justifyContent: 'center',
    cursor: 'pointer',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.crimson,
  },
});
