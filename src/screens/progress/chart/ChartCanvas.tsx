import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';

import { colors } from '@/theme/colors';

import type { ChartSelection } from './chartData';
import { CHART_HEIGHT, PLOT_INSETS, type ChartLayout, type SeriesShape } from './chartLayout';

const PLOT_BOTTOM = CHART_HEIGHT - PLOT_INSETS.bottom;
const GRID_OVERHANG = 6;
const LINE_WIDTH = 2.25;
const DASH_INTERVALS = [3, 5];

interface ChartCanvasProps {
  layout: ChartLayout;
  selection: ChartSelection | null;
}

export function ChartCanvas({ layout, selection }: ChartCanvasProps) {
  const { width, scaleY, tickValues, shapes } = layout;
  return (
    <Canvas style={{ width, height: CHART_HEIGHT }}>
      {tickValues.map((value) => (
        <Line
          key={value}
          p1={vec(PLOT_INSETS.left - GRID_OVERHANG, scaleY(value))}
          p2={vec(width, scaleY(value))}
          color={colors.divider}
          strokeWidth={1}
        />
      ))}
      {selection && (
        <Line
          p1={vec(selection.x, PLOT_INSETS.top - GRID_OVERHANG)}
          p2={vec(selection.x, PLOT_BOTTOM + GRID_OVERHANG)}
          color={colors.controlBorder}
          strokeWidth={1}
        />
      )}
      {shapes.map((shape) => (
        <SeriesLine key={shape.label} shape={shape} hasEndMarker={!selection} />
      ))}
      {selection?.values.map(({ label, color, y }) => (
        <Marker key={label} x={selection.x} y={y} color={color} />
      ))}
    </Canvas>
  );
}

function SeriesLine({ shape, hasEndMarker }: { shape: SeriesShape; hasEndMarker: boolean }) {
  const { color, isDashed, points, linePath, gapPath, areaPath } = shape;
  const lastPoint = points.at(-1);
  return (
    <Group color={color}>
      {areaPath !== null && (
        <Path path={areaPath} opacity={0.2}>
          <LinearGradient
            start={vec(0, 0)}
            end={vec(0, PLOT_BOTTOM)}
            colors={[color, colors.card]}
          />
        </Path>
      )}
      <Group style="stroke" strokeWidth={LINE_WIDTH} strokeCap="round" strokeJoin="round">
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
        {gapPath !== null && <Path path={gapPath} opacity={0.25} />}
        <Path path={linePath} />
      </Group>
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={LINE_WIDTH} />
      ))}
      {hasEndMarker && lastPoint && <Marker {...lastPoint} color={color} />}
    </Group>
  );
}

function Marker({ x, y, color }: { x: number; y: number; color: string }) {
  return (
    <Group>
      <Circle cx={x} cy={y} r={9} color={color} opacity={0.18} />
      <Circle cx={x} cy={y} r={4} color={color} />
    </Group>
  );
}
