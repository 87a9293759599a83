export const motion = {
  pressScale: 0.97,
  pressSpring: { damping: 30, stiffness: 420, mass: 0.7 },
  entryOffset: 12,
  transitionDurationMs: 280,
  dialDurationMs: 900,
  pulseDurationMs: 800,
} as const;
