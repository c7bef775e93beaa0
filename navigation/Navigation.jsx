import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import BulletinScreen from '../screens/conditions/BulletinScreen';
import ReportDetailScreen from '../screens/conditions/ReportDetailScreen';
import ReportsScreen from '../screens/conditions/ReportsScreen';
import SnowReportScreen from '../screens/conditions/SnowReportScreen';
import StationDetailScreen from '../screens/conditions/StationDetailScreen';
import StationsScreen from '../screens/conditions/StationsScreen';
import WeatherScreen from '../screens/conditions/WeatherScreen';
import WebcamDetailScreen from '../screens/conditions/WebcamDetailScreen';
import WebcamsScreen from '../screens/conditions/WebcamsScreen';
import GuideChapterScreen from '../screens/guide/GuideChapterScreen';
import GuidePageScreen from '../screens/guide/GuidePageScreen';
import OfflineMapsScreen from '../screens/offline/OfflineMapsScreen';
import ClosuresScreen from '../screens/routes/ClosuresScreen';
import RouteBulletinScreen from '../screens/routes/RouteBulletinScreen';
import RouteDetailScreen from '../screens/routes/RouteDetailScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import EmergencyScreen from '../screens/settings/EmergencyScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TermsScreen from '../screens/settings/TermsScreen';
import PaywallScreen from '../screens/subscription/PaywallScreen';
import { linking } from './linking';
import { renderScreenLayout } from './screenLayout';
import TabNavigator from './TabNavigator';
import { navigationTheme } from './theme';

const Stack = createNativeStackNavigator();
// From iOS 26, a swipe anywhere goes back by default, which would interrupt a slider or a chart.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export default function Navigation() {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Bulletin" component={BulletinScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen name="SnowReport" component={SnowReportScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="Webcams" component={WebcamsScreen} />
        <Stack.Screen
          name="WebcamDetail"
          component={WebcamDetailScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Stations" component={StationsScreen} />
        <Stack.Screen
          name="StationDetail"
          component={StationDetailScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Closures" component={ClosuresScreen} />
        <Stack.Screen
          name="RouteDetail"
          component={RouteDetailScreen}
          getId={({ params }) => params.routeId}
        />
        <Stack.Screen name="RouteBulletin" component={RouteBulletinScreen} />
        <Stack.Screen name="GuideChapter" component={GuideChapterScreen} />
        <Stack.Screen name="GuidePage" component={GuidePageScreen} />
        <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
