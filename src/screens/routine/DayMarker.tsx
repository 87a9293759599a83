import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { DayStatus } from '@/domain/routines/routineDay';
import { colors } from '@/theme/colors';

const VIEW_BOX_SIZE = 40;
const CENTER = VIEW_BOX_SIZE / 2;
const RING_WIDTH = 3.5;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const DASH_COUNT = 12;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none' };

interface DayMarkerProps {
  status: DayStatus;
  size: number;
  /** In [0, 1]. Draws a progress ring. */
  completedFraction?: number;
  isWashDay?: boolean;
  children?: ReactNode;
}

/** A shape for each status: disc (done), arc (partial), dashed ring (missed) or bar (paused). */
export function DayMarker({
  status,
  size,
  completedFraction,
  isWashDay,
  children,
}: DayMarkerProps) {
  const discColor = isWashDay ? colors.accentFill : colors.accentTintStrong;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {status === 'done' && <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={discColor} />}
        {status === 'paused' && (
          <Rect y={CENTER / 2} width={VIEW_BOX_SIZE} height={CENTER} rx={6} fill={colors.border} />
        )}
        {status === 'missed' && (
          <Circle
            {...RING_PROPS}
            stroke={colors.controlBorder}
            strokeWidth={VIEW_BOX_SIZE / size}
            strokeDasharray={[CIRCUMFERENCE / DASH_COUNT / 2]}
          />
        )}
        {completedFraction !== undefined && (
          <>
            <Circle {...RING_PROPS} stroke={colors.accentTintStrong} strokeWidth={RING_WIDTH} />
            <Circle
              {...RING_PROPS}
              stroke={colors.accentFill}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[completedFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          </>
        )}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
