import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TabBar } from '@/components/frame/TabBar';
import { TabScene } from '@/components/frame/TabScene';
import { colors } from '@/constants/colors';
import { useInitialTabState } from '@/hooks/useInitialTabState';
import { useTombstonePurge } from '@/hooks/useTombstonePurge';

export default function TabsLayout(): ReactNode {
  useInitialTabState();
  useTombstonePurge();
  return (
    <Tabs
      // A browser's Back retraces the tabs; Android's returns to Home.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => <TabBar />}
    />
  );
}
