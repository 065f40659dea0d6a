import type { NativeStackNavigationOptions } from 'expo-router';

import { colors } from '@/constants/colors';

export const paperScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // Only from the edge: a swipe across a row or a timeline must not leave the screen.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.page },
};

export const stageScreenOptions: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  // Android's Back and Recents buttons would otherwise overlap the page-turn zone.
  navigationBarHidden: true,
  contentStyle: { backgroundColor: colors.stage },
};
