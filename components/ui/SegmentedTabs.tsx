import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import { AppText } from './AppText';
import { frostedSurface } from './Card';
import { Tappable } from './Tappable';

interface SegmentedTabsProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** It sets a value and shows no panel, so a screen reader calls it radio buttons. */
  isChoice?: boolean;
}

export function SegmentedTabs<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isChoice,
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <View
      role={isChoice ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={[styles.track, frostedSurface(usePalette())]}
    >
      {segments.map((segment) => {
        const isOn = segment.value === value;
        return (
          <Tappable
            key={segment.value}
            role={isChoice ? 'radio' : 'tab'}
            {...(isChoice ? { 'aria-checked': isOn } : { 'aria-selected': isOn })}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isOn && styles.on]}
          >
            <AppText variant="control" tone="second" style={isOn && styles.onInk}>
              {segment.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radii.row },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.target,
    minHeight: sizes.target,
    paddingHorizontal: 4,
    borderRadius: radii.control,
  },
  on: { backgroundColor: colors.crimson },
  onInk: { color: colors.onCrimson },
});
