import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { FadeIn } from '@/components/ui/FadeIn';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, tones } from '@/theme/colors';
import { radii, shadows, sizes, spacing } from '@/theme/layout';

const VARIANTS = {
  info: { Icon: InfoIcon, iconColor: colors.onDarkAccent },
  success: { Icon: CheckCircleIcon, iconColor: tones.green.graphic },
  error: { Icon: WarningIcon, iconColor: tones.red.graphic },
};

export interface ToastOptions {
  message: string;
  variant?: keyof typeof VARIANTS;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  onClose: () => void;
}

export function Toast({ message, variant = 'info', action, onClose }: ToastProps) {
  const { Icon, iconColor } = VARIANTS[variant];
  const { width: windowWidth } = useWindowDimensions();
  useAnnouncement(message);

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <FadeIn>
      <View role="status" style={[styles.toast, { width: windowWidth - 2 * spacing.gutter }]}>
        <Icon size={20} color={iconColor} weight="fill" />
        <Text variant="label" color="onDark" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable aria-label={action.label} onPress={runAction} style={styles.action}>
            <Text variant="smallStrong" color="onDarkAccent">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.darkRaised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
