import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/components/ui/useContentInsets';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface ScreenFooterProps {
  children: ReactNode;
  /** Receives the height that stays visible above an open keyboard. */
  onHeightChange?: (height: number) => void;
}

export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <LinearGradient colors={[colors.pageTransparent, colors.page]} style={styles.fade} />
      <View
        style={styles.content}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.page },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    width: '100%',
    height: spacing.lg,
    pointerEvents: 'none',
  },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
