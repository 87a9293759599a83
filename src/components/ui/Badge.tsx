import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { Text } from '@/components/ui/Text';
import { colors, textColors, tones, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

export interface BadgeProps extends Omit<ViewProps, 'children'> {
  label: string;
  /** `onDark` is for a badge over a photo or the camera. */
  tone?: Tone | 'onDark';
  icon?: IconComponent;
}

export function Badge({ label, tone = 'accent', icon: Icon, style, ...props }: BadgeProps) {
  const backgroundColor = tone === 'onDark' ? colors.darkControl : tones[tone].tint;
  return (
    <View style={styles.row}>
      <View {...props} style={[styles.badge, { backgroundColor }, style]}>
        {Icon && <Icon size={13} color={textColors[tone]} weight="bold" />}
        <Text variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width in a column, and follows its parent's alignment.
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-start' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
