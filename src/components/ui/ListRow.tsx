import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import type { IconComponent } from '@/components/ui/iconComponent';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface ListRowProps extends Partial<Omit<PressableProps, 'children' | 'style'>> {
  title: string;
  /** Truncates a longer title. */
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Short text at the end of the row, such as the current setting. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the caret of a pressable row. It may hold a control only without `onPress`. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <CaretRightIcon size={16} color={colors.controlBorder} />,
  destructive = false,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <IconCircle icon={icon} tone={destructive ? 'red' : 'accent'} />}
      <View style={styles.text}>
        <Text
          variant="heading"
          color={destructive ? 'red' : 'primary'}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {Boolean(trailing) && <View>{trailing}</View>}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      {...props}
      aria-label={props['aria-label'] ?? joinLabels(title, subtitle, value)}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
});
