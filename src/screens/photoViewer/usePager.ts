import { useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 80;
const DISMISS_DISTANCE = 140;
/** How far a drag can pass the first or last page, in pages. */
const MAX_OVERSCROLL = 0.15;
/** A release counts as if the touch had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.15;

interface PagerOptions {
  pageIndex: number;
  pageCount: number;
  pageWidth: number;
  isEnabled: boolean;
  onPageChange: (pageIndex: number) => void;
  onDismiss: () => void;
}

/** A horizontal swipe changes the page, and a downward swipe dismisses the pager. */
export function usePager({
  pageIndex,
  pageCount,
  pageWidth,
  isEnabled,
  onPageChange,
  onDismiss,
}: PagerOptions) {
  const pagePosition = useSharedValue(pageIndex);
  const translateY = useSharedValue(0);
  const lastIndex = pageCount - 1;

  const pageSwipe = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      const position = pageIndex - translationX / pageWidth;
      pagePosition.set(clamp(position, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = canceled ? 0 : translationX + velocityX * PROJECTION_SECONDS;
      const step = Math.abs(distance) > PAGE_CHANGE_DISTANCE ? -Math.sign(distance) : 0;
      const index = clamp(pageIndex + step, 0, lastIndex);
      pagePosition.set(withTiming(index));
      scheduleOnRN(onPageChange, index);
    },
  });
  const dismissSwipe = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => translateY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const distance = canceled ? 0 : translationY + velocityY * PROJECTION_SECONDS;
      if (distance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else translateY.set(withTiming(0));
    },
  });

  return {
    gesture: useCompetingGestures(pageSwipe, dismissSwipe),
    style: useAnimatedStyle(() => ({
      transform: [
        { translateX: -pagePosition.get() * pageWidth },
        { translateY: translateY.get() },
      ],
    })),
    showPage(index: number) {
      pagePosition.set(withTiming(index));
      onPageChange(index);
    },
  };
}
