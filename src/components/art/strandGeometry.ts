import type { CurlPattern } from '@/api/schema';

export interface StrandShape {
  cycleCount: number;
  /** The horizontal swing, as a fraction of the width. */
  amplitude: number;
  /** How far each loop runs back upward, as a fraction of the height. */
  loopDepth: number;
  isZigzag?: boolean;
}

const CURVE_POINTS_PER_CYCLE = 36;
const ZIGZAG_POINTS_PER_CYCLE = 4;

export const STRAND_SHAPES: Record<CurlPattern, StrandShape> = {
  '2A': { cycleCount: 1.25, amplitude: 0.3, loopDepth: 0 },
  '2B': { cycleCount: 2, amplitude: 0.45, loopDepth: 0 },
  '2C': { cycleCount: 2.75, amplitude: 0.6, loopDepth: 0.03 },
  '3A': { cycleCount: 3, amplitude: 0.95, loopDepth: 0.125 },
  '3B': { cycleCount: 4, amplitude: 0.8, loopDepth: 0.105 },
  '3C': { cycleCount: 5.5, amplitude: 0.65, loopDepth: 0.08 },
  '4A': { cycleCount: 8, amplitude: 0.5, loopDepth: 0.055 },
  '4B': { cycleCount: 6, amplitude: 0.45, loopDepth: 0, isZigzag: true },
  '4C': { cycleCount: 10, amplitude: 0.36, loopDepth: 0, isZigzag: true },
};

/** Returns the SVG path of a vertical strand: a helix seen from the side, or a zigzag. */
export function buildStrandPath(shape: StrandShape, width: number, height: number): string {
  const { cycleCount, amplitude, loopDepth, isZigzag } = shape;
  // A sine wave sampled only at its peaks and zero crossings is a zigzag.
  const pointsPerCycle = isZigzag ? ZIGZAG_POINTS_PER_CYCLE : CURVE_POINTS_PER_CYCLE;
  const segmentCount = Math.round(cycleCount * pointsPerCycle);

  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const angle = fraction * cycleCount * 2 * Math.PI;
    const x = (width / 2) * (1 + amplitude * Math.sin(angle));
    const y = height * (loopDepth + fraction * (1 - 2 * loopDepth) - loopDepth * Math.cos(angle));
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}
