import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

/** Less than the 10 points at which iOS starts its own swipe back. */
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;

/** Passes the x of a tap or a horizontal drag to the worklet `onScrub`. Vertical drags scroll. */
export function useScrubGesture(onScrub: (x: number) => void) {
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onUpdate: ({ x }) => onScrub(x),
  });
  const tap = useTapGesture({
    maxDistance: SCROLL_THRESHOLD,
    onActivate: ({ x }) => onScrub(x),
  });
  return useCompetingGestures(pan, tap);
}
