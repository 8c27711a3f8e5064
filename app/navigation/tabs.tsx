import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabRoutes } from '@/constants/routes';
import { AREAS } from './areas';
import { calmWhileCovered } from './calm-while-covered';
import { TAB_ICONS, TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = (Object.keys(TAB_ICONS) as (keyof TabRoutes)[]).flatMap((name) =>
  AREAS.flatMap(({ tabs }) => (tabs?.[name] ? [{ name, screen: tabs[name] }] : [])),
);

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenLayout={calmWhileCovered}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
