import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, tones } from '@/theme/colors';
import { motion } from '@/theme/motion';

const CENTER = 50;
const RADIUS = 46;
const SWEEP_ANGLE = (240 * Math.PI) / 180;
const ARC_LENGTH = RADIUS * SWEEP_ANGLE;
const TIMING_CONFIG = { duration: motion.dialDurationMs, easing: Easing.out(Easing.cubic) };

const START_POINT = calculateArcPoint(0);
const END_POINT = calculateArcPoint(1);
const ARC_PROPS = {
  d: `M${START_POINT.cx} ${START_POINT.cy}A${RADIUS} ${RADIUS} 0 1 1 ${END_POINT.cx} ${END_POINT.cy}`,
  fill: 'none',
  strokeWidth: 5.6,
  strokeLinecap: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function calculateArcPoint(fraction: number) {
  const angle = (fraction - 0.5) * SWEEP_ANGLE;
  return { cx: CENTER + RADIUS * Math.sin(angle), cy: CENTER - RADIUS * Math.cos(angle) };
}

interface DialArcProps {
  size: number;
  color: string;
  /** In [0, 1], as is each of `markerFractions`. */
  fraction: number;
  markerFractions: number[];
}

export function DialArc({ size, color, fraction, markerFractions }: DialArcProps) {
  const sweptFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - sweptFraction.get()),
  }));

  useEffect(() => {
    sweptFraction.set(withTiming(fraction, TIMING_CONFIG));
  }, [fraction, sweptFraction]);

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path {...ARC_PROPS} stroke={colors.border} />
      <AnimatedPath
        {...ARC_PROPS}
        stroke={color}
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={animatedProps}
      />
      {markerFractions.map((markerFraction) => (
        <Circle
          key={markerFraction}
          {...calculateArcPoint(markerFraction)}
          r={1.2}
          fill={markerFraction <= fraction ? colors.card : tones.grey.graphic}
        />
      ))}
    </Svg>
  );
}
