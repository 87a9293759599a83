import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { commonCopy } from '@/copy/common';
import { sizes, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

export interface ScreenHeaderProps {
  onBack?: () => void;
  onClose?: () => void;
  /** A small centered label, such as "Step 1 of 5". */
  headerLabel?: string;
  /** One line beside the back button. `headerLabel` takes precedence. */
  headerTitle?: string;
  /** A line under `headerTitle`. */
  headerSubtitle?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  onBack,
  onClose,
  headerLabel,
  headerTitle,
  headerSubtitle,
  actions,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        {onBack && (
          <IconButton icon={CaretLeftIcon} aria-label={commonCopy.back} onPress={onBack} />
        )}
        {onClose && <IconButton icon={XIcon} aria-label={commonCopy.close} onPress={onClose} />}
      </View>
      {headerLabel === undefined ? (
        <View style={styles.text}>
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixedLayout}
          >
            {headerTitle}
          </Text>
          {headerSubtitle}
        </View>
      ) : (
        <Text variant="overline" color="secondary" align="center" style={styles.text}>
          {headerLabel}
        </Text>
      )}
      <View style={styles.buttons}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  buttons: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
