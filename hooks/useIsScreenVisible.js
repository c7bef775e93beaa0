import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../store/device';

/** Returns whether the screen has focus and the app is in the foreground. */
export default function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  return isFocused && isForeground;
}
