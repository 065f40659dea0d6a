import { setBackgroundColorAsync } from 'expo-system-ui';

/** Colours what lies behind the app, which shows as the device is turned. */
export function setFrameColor(color: string): void {
  void setBackgroundColorAsync(color);
}
