import { HeartBreakIcon } from 'phosphor-react-native/src/icons/HeartBreak';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { triggerHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/Text';
import { favoritesCopy } from '@/copy/favorites';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const REMOVAL_DISTANCE = 110;
/** Wider than any screen, which leaves a swipe to the right to the back gesture. */
const RIGHT_SWIPE_ACTIVATION_DISTANCE = 10_000;
const SPRING_CONFIG = { mass: 0.5, stiffness: 500, damping: 24 };

interface SwipeToRemoveProps {
  onRemove: () => Promise<void>;
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function removeRow() {
    await onRemove();
    // The list recycles this view for another row, and a failed removal keeps the row.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      dragOffsetFromLeft={RIGHT_SWIPE_ACTIVATION_DISTANCE}
      animationOptions={SPRING_CONFIG}
      renderRightActions={(_progress, translation) => (
        <RemovalBackground translation={translation} />
      )}
      onSwipeableWillOpen={() => triggerHaptic('warning')}
      onSwipeableOpen={removeRow}
      containerStyle={styles.container}
      childrenContainerStyle={styles.foreground}
    >
      {children}
    </Swipeable>
  );
}

function RemovalBackground({ translation }: { translation: SharedValue<number> }) {
  const revealStyle = useAnimatedStyle(() => ({
    opacity: interpolate(-translation.get(), [0, REMOVAL_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.background, revealStyle]}>
      <HeartBreakIcon size={20} color={colors.onDark} weight="fill" />
      <Text variant="smallStrong" color="onDark">
        {favoritesCopy.remove}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // By default the container clips the card's shadow.
  container: { overflow: 'visible' },
  // A pressed card is translucent, and would show the background through it.
  foreground: { borderRadius: radii.card, backgroundColor: colors.page },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.destructiveFill,
  },
});
