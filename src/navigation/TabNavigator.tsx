import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import AccountScreen from '@/screens/AccountScreen';
import FavouritesScreen from '@/screens/FavouritesScreen';
import MapScreen from '@/screens/MapScreen';
import SettingsScreen from '@/screens/SettingsScreen';

import type {TabRoutes} from './routes';
import TabStrip from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabStrip {...props} />}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
