import { ArrowsHorizontalIcon } from 'phosphor-react-native/src/icons/ArrowsHorizontal';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from '@/components/photos/Photo';
import { Badge } from '@/components/ui/Badge';
import { joinLabels } from '@/components/ui/joinLabels';
import { formatDate } from '@/copy/dates';
import { progressComparisonCopy as copy } from '@/copy/progressComparison';
import type { PhotoComparison } from '@/domain/progress/photoComparison';
import { useToday } from '@/store/today';
import { colors } from '@/theme/colors';
import { radii, shadows, sizes, spacing } from '@/theme/layout';

import { getAdjustableProps } from './getAdjustableProps';
import { PrivacyBadge } from './PrivacyBadge';
import { useScrubGesture } from './useScrubGesture';

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;

interface BeforeAfterSliderProps {
  comparison: PhotoComparison;
  /** Must give the height. */
  style: StyleProp<ViewStyle>;
}

export function BeforeAfterSlider({
  comparison: { before, after },
  style,
}: BeforeAfterSliderProps) {
  const today = useToday();
  const beforeDate = formatDate(before.entry.date, today);
  const afterDate = formatDate(after.entry.date, today);
  const width = useSharedValue(1);
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  const [spokenPercent, setSpokenPercent] = useState(INITIAL_PERCENT);

  const gesture = useScrubGesture((x) => {
    'worklet';
    dividerPercent.set(clamp((x / width.get()) * 100, 0, 100));
  });
  useAnimatedReaction(
    () => Math.round(dividerPercent.get() / STEP_PERCENT) * STEP_PERCENT,
    (percent, previousPercent) => {
      if (percent !== previousPercent) scheduleOnRN(setSpokenPercent, percent);
    },
  );

  // Opposite translations move the clipping edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${dividerPercent.get() - 100}%` }],
  }));
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 - dividerPercent.get()}%` }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${dividerPercent.get() - 50}%` }],
  }));

  function stepDivider(direction: number) {
    dividerPercent.set(clamp(spokenPercent + direction * STEP_PERCENT, 0, 100));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(stepDivider)}
        aria-label={joinLabels(copy.title, beforeDate, afterDate)}
        aria-valuetext={copy.describePosition(spokenPercent)}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={[styles.frame, style]}
      >
        <Photo isLarge hasUploadMarker={false} photoId={after.photoId} style={styles.photo} />
        <Animated.View style={[styles.layer, styles.clip, clipStyle]}>
          <Animated.View style={[styles.layer, clippedPhotoStyle]}>
            <Photo isLarge hasUploadMarker={false} photoId={before.photoId} style={styles.photo} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.layer, styles.divider, dividerStyle]}>
          <View style={styles.dividerLine} />
          <View style={styles.handle}>
            <ArrowsHorizontalIcon size={20} color={colors.text} />
          </View>
        </Animated.View>
        <View style={styles.dates}>
          <Badge tone="onDark" label={beforeDate} />
          <Badge tone="onDark" label={afterDate} />
        </View>
        <PrivacyBadge />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  layer: { position: 'absolute', inset: 0 },
  photo: { position: 'absolute', inset: 0, borderRadius: 0 },
  clip: { overflow: 'hidden' },
  divider: { alignItems: 'center', justifyContent: 'center' },
  dividerLine: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.card },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
});
