import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';

import type { HapticType } from '@/components/ui/haptics';
import { Pressable } from '@/components/ui/Pressable';
import { colors } from '@/theme/colors';
import { radii, sizes } from '@/theme/layout';

interface CheckboxProps {
  'aria-label': string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  haptic?: HapticType;
}

export function Checkbox({ checked, onChange, haptic = 'selection', ...props }: CheckboxProps) {
  return (
    <Pressable
      {...props}
      role="checkbox"
      aria-checked={checked}
      haptic={haptic}
      onPress={() => onChange(!checked)}
      style={styles.touchTarget}
    >
      <CheckIndicator checked={checked} />
    </Pressable>
  );
}

/** The circle alone, for a row or card that is itself the control. */
export function CheckIndicator({ checked }: { checked: boolean }) {
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <CheckIcon size={15} color={colors.onDark} weight="bold" />}
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
