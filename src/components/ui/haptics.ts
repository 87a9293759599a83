import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type HapticType = keyof typeof HAPTIC_EFFECTS;

export function triggerHaptic(type: HapticType): void {
  void HAPTIC_EFFECTS[type]();
}
