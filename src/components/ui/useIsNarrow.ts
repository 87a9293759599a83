import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_WIDTH = 360;

/** Returns whether the window is narrower than `minWidth`, scaled by the system text size. */
export function useIsNarrow(minWidth = REGULAR_LAYOUT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
