import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, textColors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

const TRAILING_ICONS = { dropdown: CaretDownIcon, remove: XIcon };

interface ChipProps {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
  /** `radio` for one of a set, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
  icon?: IconComponent;
  trailing?: keyof typeof TRAILING_ICONS;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  icon: Icon,
  trailing,
  ...props
}: ChipProps) {
  const color = selected ? 'onDark' : 'primary';
  const TrailingIcon = trailing && TRAILING_ICONS[trailing];
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      haptic="selection"
      style={styles.touchTarget}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && (
          <Icon size={16} color={textColors[color]} weight={selected ? 'fill' : 'regular'} />
        )}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={13} color={textColors[color]} weight="bold" />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
});
