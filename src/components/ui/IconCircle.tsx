import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { colors, tones, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon: Icon, tone = 'accent', size = 38 }: IconCircleProps) {
  const { tint, text } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon size={size / 2} color={tone === 'accent' ? colors.link : text} weight="duotone" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
