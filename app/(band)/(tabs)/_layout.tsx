import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/frame/TabBar';
import { TabScene } from '@/components/frame/TabScene';
import { colors } from '@/constants/colors';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => <TabBar />}
    />
  );
}
