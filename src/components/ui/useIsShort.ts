import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_HEIGHT = 740;

/** Returns whether the window is short, relative to the system text size. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < REGULAR_LAYOUT_HEIGHT * fontScale;
}
