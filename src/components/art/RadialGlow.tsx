import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface RadialGlowProps {
  color: string;
  opacity: number;
  /** The center and radius are percentages of the parent's size. */
  centerX?: number;
  centerY?: number;
  radius?: number;
}

/** Fills its parent with `color`, fading from `opacity` at the center to transparent. */
export function RadialGlow({
  color,
  opacity,
  centerX = 50,
  centerY = 50,
  radius = 50,
}: RadialGlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={centerX}
            cy={centerY}
            r={radius}
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
