import { StyleSheet } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { colors } from '@/theme/colors';
import { radii, sizes } from '@/theme/layout';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconComponent;
  variant?: 'light' | 'dark' | 'plain';
  iconColor?: string;
  filled?: boolean;
}

export function IconButton({
  icon: Icon,
  variant = 'light',
  iconColor = variant === 'dark' ? colors.onDark : colors.text,
  filled = false,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Pressable {...props} style={[styles.button, variantStyles[variant], style]}>
      <Icon size={21} color={iconColor} weight={filled ? 'fill' : 'regular'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
});

const variantStyles = StyleSheet.create({
  light: { backgroundColor: colors.card, borderColor: colors.border },
  dark: { backgroundColor: colors.darkControl, borderColor: colors.darkControlBorder },
  plain: { borderWidth: 0 },
});
