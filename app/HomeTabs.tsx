import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GarageScreen } from '@/components/main/Garage/GarageScreen';
import { SettingsScreen } from '@/components/main/Settings/SettingsScreen';
import { TAB_NAVIGATOR } from '@/components/main/shared';
import type { HomeTabRoutes } from '@/types/navigation.types';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR}>
      <Tabs.Screen name="Garage" component={GarageScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
