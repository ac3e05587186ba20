import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { TabBar } from './tab-bar';

// This is the default on phones. In a browser it takes inactive tabs out of the focus order.
enableScreens();

export function TabLayout(): ReactNode {
  return (
    <Tabs
      initialRouteName="index"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    />
  );
}
