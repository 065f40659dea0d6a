import { useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { updateScrollTabStop } from './updateScrollTabStop';

type FocusableScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;

/** A `ScrollView` that a keyboard can scroll even when its content has no control. */
export function FocusableScrollView(props: FocusableScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const updateTabStop = (): void => updateScrollTabStop(scrollViewRef.current);
  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      onLayout={updateTabStop}
      onContentSizeChange={updateTabStop}
    />
  );
}
