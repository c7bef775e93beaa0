import { useSelector } from 'react-redux';

import { isRouteUnlocked } from '../domain/entitlement';
import { selectHasPremiumAccess } from '../store/entitlement';

export default function useIsRouteUnlocked(route) {
  return isRouteUnlocked(route, useSelector(selectHasPremiumAccess));
}
