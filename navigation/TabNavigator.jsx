import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import ConditionsScreen from '../screens/conditions/ConditionsScreen';
import GuideScreen from '../screens/guide/GuideScreen';
import MapScreen from '../screens/map/MapScreen';
import RoutesScreen from '../screens/routes/RoutesScreen';
import MoreScreen from '../screens/settings/MoreScreen';
import { renderScreenLayout } from './screenLayout';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Conditions" component={ConditionsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
