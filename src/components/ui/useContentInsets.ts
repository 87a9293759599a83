import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/layout';

/** Returns the height that the floating tab bar, or else the home indicator, covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}

/** Returns the `contentContainerStyle` padding of a screen's list or scroll view. */
export function useContentInsets({ hasFooter = false } = {}) {
  const bottomInset = useBottomInset();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl + (hasFooter ? 0 : bottomInset),
  };
}
