import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, type AnimatedRef } from 'react-native-reanimated';

interface SlotScrolling {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onRowsLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the selected one of equally tall rows in view, with a neighbour on either side. */
export function useSlotScrolling(
  selectedIndex: number,
  rowCount: number,
  bottomClearance: number,
): SlotScrolling {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollRef);
  const viewportHeight = useRef(0);
  const rows = useRef({ top: 0, pitch: 0 });

  useEffect(() => {
    if (selectedIndex < 0) return;
    const { top, pitch } = rows.current;
    const rowTop = top + selectedIndex * pitch;
    const least = rowTop + 2 * pitch + bottomClearance - viewportHeight.current;
    const y = Math.min(Math.max(offset.get(), least), rowTop - pitch);
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [selectedIndex, bottomClearance, offset, scrollRef]);

  return {
    scrollRef,
    onViewportLayout: ({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height),
    onRowsLayout: ({ nativeEvent: { layout } }) =>
      (rows.current = { top: layout.y, pitch: layout.height / rowCount }),
  };
}
