import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { colors, paperPalette, tint } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';

interface TrimRowProps {
  text: string;
  startsVerse: boolean;
  isSelected: boolean;
  /** The row was toggled last, and shows the buttons that move the selection's ends to it. */
  isActive: boolean;
  onToggle: () => void;
  onSetStart: () => void;
  onSetEnd: () => void;
}

export function TrimRow({
  text,
  startsVerse,
  isSelected,
  isActive,
  onToggle,
  onSetStart,
  onSetEnd,
}: TrimRowProps): ReactNode {
  const Icon = isSelected ? SquareCheck : Square;
  return (
    <View style={startsVerse && styles.verseStart}>
      <Tappable
        role="checkbox"
        aria-checked={isSelected}
        style={[styles.line, isSelected && styles.selected]}
        onPress={onToggle}
      >
        <Icon color={isSelected ? paperPalette.accent : paperPalette.outline} size={20} />
        <AppText tone={isSelected ? 'text' : 'muted'} numberOfLines={4} style={styles.fill}>
          {text}
        </AppText>
      </Tappable>
      {isActive && (
        <View style={styles.actions}>
          <Button
            kind="tinted"
            size="pill"
            icon={ArrowDownFromLine}
            label="Start here"
            style={styles.action}
            onPress={onSetStart}
          />
          <Button
            kind="tinted"
            size="pill"
            icon={ArrowDownToLine}
            label="End here"
            style={styles.action}
            onPress={onSetEnd}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  verseStart: { paddingTop: spacing.gutter },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    minHeight: sizes.target,
    paddingHorizontal: spacing.inner,
    paddingVertical: 4,
    outlineOffset: -2,
  },
  selected: { backgroundColor: tint(colors.crimson, 0.06) },
  actions: { flexDirection: 'row', gap: spacing.row, padding: spacing.row },
  action: { flex: 1, paddingHorizontal: spacing.row },
});
