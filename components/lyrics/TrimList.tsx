import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, paperPalette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useRowTabOrder } from '@/hooks/useRowTabOrder';
import {
  type LineSelection,
  selectRange,
  setSelectionEnd,
  setSelectionStart,
  toggleLine,
} from '@/lib/import/web/lineSelection';

import { TrimRow } from './TrimRow';

/** How many lines above the selection are in view when the whole page opens. */
const CONTEXT_LINE_COUNT = 3;

export interface LineRange {
  firstIndex: number;
  lastIndex: number;
}

interface TrimListProps {
  lines: readonly string[];
  /** Defaults to all of `lines`. */
  visibleRange?: LineRange;
  selection: LineSelection;
  onSelectionChange: (selection: LineSelection) => void;
  header: ReactNode;
  footer: ReactNode;
}

/** A virtualised list of selectable lines. `header` and `footer` scroll with it. */
export function TrimList({
  lines,
  visibleRange,
  selection,
  onSelectionChange,
  header,
  footer,
}: TrimListProps): ReactNode {
  const frameRef = useRowTabOrder();
  const [activeLineIndex, setActiveLineIndex] = useState<number>();
  const selectedIndexes = useMemo(() => new Set(selection), [selection]);
  const lineIndexes = useMemo(
    () =>
      selectRange(
        lines,
        visibleRange?.firstIndex ?? 0,
        visibleRange?.lastIndex ?? lines.length - 1,
      ),
    [lines, visibleRange],
  );
  const [initialScrollIndex] = useState(() => {
    const rowIndex =
      lineIndexes.findIndex((index) => selectedIndexes.has(index)) - CONTEXT_LINE_COUNT;
    return rowIndex > 0 ? rowIndex : undefined;
  });

  return (
    <View ref={frameRef} role="group" aria-label="Lines to insert" style={styles.frame}>
      <FlashList
        data={lineIndexes}
        keyExtractor={String}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.inset}>
            {header}
            <AppText variant="detail" tone="second">
              Tap a line to keep it or leave it out, or to start or end the song there.
            </AppText>
          </View>
        }
        ListFooterComponent={footer ? <View style={styles.inset}>{footer}</View> : null}
        renderItem={({ item: lineIndex, index: rowIndex }) => (
          <TrimRow
            text={lines[lineIndex] ?? ''}
            startsVerse={rowIndex > 0 && lines[lineIndex - 1] === ''}
            isSelected={selectedIndexes.has(lineIndex)}
            isActive={lineIndex === activeLineIndex}
            onToggle={() => {
              setActiveLineIndex(lineIndex);
              onSelectionChange(toggleLine(selection, lineIndex));
            }}
            onSetStart={() => onSelectionChange(setSelectionStart(lines, selection, lineIndex))}
            onSetEnd={() => onSelectionChange(setSelectionEnd(lines, selection, lineIndex))}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: paperPalette.rule,
    backgroundColor: colors.card,
  },
  content: { paddingBottom: spacing.inner },
  inset: { gap: spacing.row, padding: spacing.inner },
});
