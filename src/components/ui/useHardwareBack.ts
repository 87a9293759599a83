import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted and not covered, Android's back button calls `onBack` instead of going back. */
export function useHardwareBack(onBack: () => void): void {
  // Undefined outside a screen.
  const navigation = use(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    // A covered screen stays mounted, and must leave the button to the screen above it.
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);
}
