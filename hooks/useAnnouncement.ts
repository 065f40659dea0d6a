import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceText(text: string | undefined): void {
  if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

/** Has VoiceOver read out the text of an `aria-live` region, which iOS does not do by itself. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => announceText(text), [text]);
}

/** Like `useAnnouncement`, but skips the initial `text`. */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) announceText(text);
    previousText.current = text;
  }, [text]);
}
