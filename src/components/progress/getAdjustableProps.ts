import type { ViewProps } from 'react-native';

/** Returns the props of a view that a screen reader steps through by swiping up and down. */
export function getAdjustableProps(onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS gives the adjustable trait to this role, and not to `role="slider"`.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
