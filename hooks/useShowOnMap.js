import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens the Map tab on `{ routeId }`, `{ sectorId }` or
 * `{ pinType: 'report' | 'webcam' | 'station', pinId }`.
 */
export default function useShowOnMap() {
  const navigation = useNavigation();
  // Without `pop`, the stack would mount a second set of tabs with a second map.
  return (params) => navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
}
