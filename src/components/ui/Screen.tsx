import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScreenTitle, type ScreenTitleProps } from '@/components/ui/ScreenTitle';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

/** The scroll offset past which the header repeats the large title. */
const TITLE_COLLAPSE_OFFSET = 56;
/** Space below a focused input for its hint or error. */
const FOCUSED_INPUT_MARGIN = 56;

type ScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

interface ScreenProps extends ScreenHeaderProps, Partial<ScreenTitleProps> {
  children: ReactNode;
  /** With `list`, the children fill the body unpadded and scroll themselves: see useContentInsets. */
  body?: 'scroll' | 'list';
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: ScrollViewProps['ref'];
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  children,
  body = 'scroll',
  footer,
  scrollRef,
  refreshControl,
  title,
  emphasis,
  overline,
  subtitle,
  titleAccessory,
  ...headerProps
}: ScreenProps) {
  const hasFooter = Boolean(footer);
  const hasHeader = Object.values(headerProps).some(Boolean);
  const insets = useSafeAreaInsets();
  const contentInsets = useContentInsets({ hasFooter });
  const [footerHeight, setFooterHeight] = useState(0);
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);

  const largeTitle = title !== undefined && (
    <ScreenTitle
      title={title}
      emphasis={emphasis}
      overline={overline}
      subtitle={subtitle}
      titleAccessory={titleAccessory}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <LinearGradient colors={[colors.pageTop, colors.page]} style={styles.topFade} />
      {hasHeader && (
        <ScreenHeader headerTitle={isTitleCollapsed ? title : undefined} {...headerProps} />
      )}
      <View style={[styles.divider, isTitleCollapsed && styles.visibleDivider]} />
      {body === 'list' ? (
        <View style={styles.listBody}>
          {largeTitle && <View style={styles.fixedTitle}>{largeTitle}</View>}
          {children}
        </View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          bottomOffset={FOCUSED_INPUT_MARGIN + (hasFooter ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsTitleCollapsed(nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET)
          }
          contentContainerStyle={[styles.scrollContent, contentInsets]}
        >
          {largeTitle}
          {children}
        </KeyboardAwareScrollView>
      )}
      {hasFooter && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  topFade: { position: 'absolute', top: 0, width: '100%', height: 240 },
  divider: { height: 1, marginTop: -1 },
  visibleDivider: { backgroundColor: colors.border },
  listBody: { flex: 1 },
  fixedTitle: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md },
});
