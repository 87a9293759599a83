import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen with a dark top edge. Covered screens stay mounted, so it applies only in focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
