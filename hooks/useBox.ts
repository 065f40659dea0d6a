import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Box } from '@/lib/reading/proportions';

interface BoxProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that takes the props, known before it is first painted. */
export function useBox(): [Box | undefined, BoxProps] {
  const ref = useRef<View>(null);
  const [box, setBox] = useState<Box>();

  const update = useCallback((width = 0, height = 0) => {
    // A screen that another one covers has no size, and comes back as it was.
    if (width === 0) return;
    setBox((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);

  useLayoutEffect(() => update(ref.current?.offsetWidth, ref.current?.offsetHeight), [update]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    update(Math.round(layout.width), Math.round(layout.height));
  }

  return [box, { ref, onLayout }];
}
