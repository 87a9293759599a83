import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import type { IconComponent } from '@/components/ui/iconComponent';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { commonCopy } from '@/copy/common';
import type { Tone } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  overline?: string;
  message?: string;
  /** Centers the header under this icon, without a close button: the content must offer one. */
  icon?: IconComponent;
  iconTone?: Tone;
}

export function SheetHeader({
  title,
  onClose,
  overline,
  message,
  icon,
  iconTone,
}: SheetHeaderProps) {
  const align = icon ? 'center' : 'left';
  return (
    <View style={styles.header}>
      {icon && (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone={iconTone} size={56} />
        </View>
      )}
      <View style={styles.titleRow}>
        <View style={styles.titleColumn}>
          {overline !== undefined && (
            <Text variant="overline" color="secondary" align={align}>
              {overline}
            </Text>
          )}
          <Title variant="headline" align={align}>
            {title}
          </Title>
        </View>
        {!icon && <IconButton icon={XIcon} aria-label={commonCopy.close} onPress={onClose} />}
      </View>
      {message !== undefined && (
        <Text color="secondary" align={align} style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  icon: { alignItems: 'center', paddingVertical: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  titleColumn: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  message: { marginBottom: spacing.xs },
});
