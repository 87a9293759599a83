import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CheckIndicator } from '@/components/ui/Checkbox';
import { IconCircle } from '@/components/ui/IconCircle';
import type { IconComponent } from '@/components/ui/iconComponent';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

interface OptionCardProps {
  title: string;
  selected: boolean;
  onPress: () => void;
  hint?: string;
  'aria-label'?: string;
  role?: 'radio' | 'checkbox';
  /** A `tile` centers its art above the title and shares the width of a row with its siblings. */
  layout?: 'row' | 'tile';
  icon?: IconComponent;
  art?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  title,
  selected,
  hint,
  role = 'radio',
  layout = 'row',
  icon,
  art,
  style,
  ...props
}: OptionCardProps) {
  const isRow = layout === 'row';
  const align = isRow ? 'left' : 'center';
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={props['aria-label'] ?? joinLabels(title, hint)}
      aria-checked={selected}
      haptic="selection"
      style={[styles.card, styles[layout], selected && styles.selected, style]}
    >
      {art}
      {icon && <IconCircle icon={icon} />}
      <View style={[styles.text, isRow && styles.rowText]}>
        <Text variant="heading" align={align}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="secondary" align={align}>
            {hint}
          </Text>
        )}
      </View>
      {isRow && <CheckIndicator checked={selected} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  tile: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  // The ring thickens the border without moving the content.
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  text: { maxWidth: '100%', gap: spacing.xxs },
  rowText: { flex: 1 },
});
