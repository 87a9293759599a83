import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, scaleZoom, type Point, type Size, type Zoom } from './zoomGeometry';

const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 32;

/** Pinch, double tap and pan for a photo of `photoSize` that is centered in `viewport`. */
export function useZoom(photoSize: Size, viewport: Size) {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: translateX.get(), y: translateY.get() };
  }

  function setZoom(requestedZoom: Zoom, { isAnimated }: { isAnimated: boolean }) {
    'worklet';
    const zoom = clampZoom(requestedZoom, photoSize, viewport);
    scale.set(isAnimated ? withTiming(zoom.scale) : zoom.scale);
    translateX.set(isAnimated ? withTiming(zoom.x) : zoom.x);
    translateY.set(isAnimated ? withTiming(zoom.y) : zoom.y);
  }

  function toggleZoom(focalPoint: Point) {
    'worklet';
    const enlargedZoom = scaleZoom(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, focalPoint, viewport);
    setZoom(scale.get() > 1 ? IDENTITY_ZOOM : enlargedZoom, { isAnimated: true });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const zoom = scaleZoom(getZoom(), scaleChange, { x: focalX, y: focalY }, viewport);
      setZoom(zoom, { isAnimated: false });
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const zoom = getZoom();
      setZoom({ ...zoom, x: zoom.x + changeX, y: zoom.y + changeY }, { isAnimated: false });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => toggleZoom({ x, y }),
  });

  useAnimatedReaction(
    () => scale.get() > 1,
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setIsZoomed, value);
    },
  );

  return {
    isZoomed,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    style: useAnimatedStyle(() => ({
      transform: [
        { translateX: translateX.get() },
        { translateY: translateY.get() },
        { scale: scale.get() },
      ],
    })),
    toggleZoom: () => toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 }),
    resetZoom: () => setZoom(IDENTITY_ZOOM, { isAnimated: true }),
  };
}
