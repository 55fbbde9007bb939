import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import type { TabParams } from '../types/navigation';
import { TAB_SCREEN_LOADERS } from './screenLoaders';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export const TabNavigator = memo(function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {Object.entries(TAB_SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Tabs.Screen key={name} name={name as keyof TabParams} getComponent={loadScreen} />
      ))}
    </Tabs.Navigator>
  );
});
