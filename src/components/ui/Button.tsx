import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, textColors, type TextColor } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link' | 'destructiveLink';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onDark',
  secondary: 'primary',
  destructive: 'onDark',
  link: 'link',
  destructiveLink: 'red',
};

interface ButtonProps extends Omit<PressableProps, 'aria-label' | 'children'> {
  label: string;
  'aria-label'?: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  loading?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  loading = false,
  compact = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const labelColor = LABEL_COLORS[variant];
  const isCompact = compact || variant === 'link' || variant === 'destructiveLink';
  return (
    <Pressable
      {...props}
      aria-label={props['aria-label'] ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={textColors[labelColor]} />}
      {!loading && Icon && <Icon size={isCompact ? 17 : 19} color={textColors[labelColor]} />}
      <Text
        variant={isCompact ? 'heading' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.destructiveFill },
  link: { paddingHorizontal: 0 },
  destructiveLink: { paddingHorizontal: 0 },
});
