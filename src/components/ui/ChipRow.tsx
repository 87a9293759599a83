import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling. Use it inside cards and sheets. */
  wrap?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A row of chips that scrolls through the parent's gutter to the screen edges. */
export function ChipRow({ children, wrap = false, scrollRef }: ChipRowProps) {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
