import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Many desktop browsers have no share sheet. */
export const canShareText = Platform.OS !== 'web' || 'share' in navigator;

/** Resolves to false if the clipboard write fails. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Resolves to false if the share sheet fails to open. Dismissal by the user counts as success. */
export function shareText(message: string): Promise<boolean> {
  return Share.share({ message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}
