import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { RadialGlow } from '@/components/art/RadialGlow';
import { colors } from '@/theme/colors';

/** Fills its parent with the navy gradient and its blue glow. */
export function DarkBackground() {
  return (
    <LinearGradient colors={[colors.darkRaised, colors.dark]} style={StyleSheet.absoluteFill}>
      <RadialGlow color={colors.accent} opacity={0.45} centerX={92} centerY={0} radius={80} />
    </LinearGradient>
  );
}
