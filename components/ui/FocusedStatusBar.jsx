import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's content style while its screen has focus; unfocused screens stay mounted. */
export default function FocusedStatusBar({ contentStyle }) {
  return useIsFocused() ? <StatusBar style={contentStyle} /> : null;
}
