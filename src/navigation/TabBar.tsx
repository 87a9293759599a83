import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonCopy } from '@/copy/common';
import { TabButton, type TabAppearance } from '@/navigation/TabButton';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

const BAR_HEIGHT = 64;

const TAB_APPEARANCES: Record<string, TabAppearance> = {
  HomeTab: { label: commonCopy.tabs.home, icon: HouseIcon },
  SearchTab: { label: commonCopy.tabs.search, icon: MagnifyingGlassIcon },
  ScanTab: { label: commonCopy.tabs.scan, icon: BarcodeIcon, raised: true },
  RoutineTab: { label: commonCopy.tabs.routine, icon: ListChecksIcon },
  MeTab: { label: commonCopy.tabs.me, icon: UserIcon },
};

/** Floats over the screens, and reports its height so that they can inset their content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(route: { key: string; name: string }, isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <LinearGradient
        colors={[colors.pageTransparent, colors.page]}
        locations={[0, 0.5]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View role="tablist" style={styles.tabs}>
        <View style={styles.capsule} />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...getTabAppearance(route.name)}
            selected={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

function getTabAppearance(routeName: string): TabAppearance {
  const appearance = TAB_APPEARANCES[routeName];
  if (!appearance) throw new Error(`TAB_APPEARANCES has no entry for routeName "${routeName}"`);
  return appearance;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  capsule: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: BAR_HEIGHT,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
