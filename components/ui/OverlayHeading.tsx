import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, type Text, type TextProps } from 'react-native';

import { AppText } from './AppText';

/** The title of a sheet or dialog. VoiceOver and TalkBack move to it when it mounts. */
export function OverlayHeading(props: TextProps): ReactNode {
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    // The native view is mounted after React commits, so the event waits for the next frame.
    const frameId = requestAnimationFrame(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return <AppText ref={headingRef} role="heading" aria-level={2} variant="heading" {...props} />;
}
