import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeader, type SheetHeaderProps } from '@/components/ui/SheetHeader';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { motion } from '@/theme/motion';

const ANIMATION_CONFIG = { duration: motion.transitionDurationMs };

export const IsInSheetContext = createContext(false);

export interface SheetProps extends SheetHeaderProps {
  visible: boolean;
  children?: ReactNode;
}

/**
 * A bottom sheet as tall as its content. `onClose` must set `visible` to false.
 *
 * The children render under UiProviders, outside the screen's navigation and form contexts.
 */
export function Sheet({ visible, ...props }: SheetProps) {
  // Each opening mounts a new modal, because one that is still closing ignores present().
  return visible ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ children, ...headerProps }: Omit<SheetProps, 'visible'>) {
  const { title, onClose } = headerProps;
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  // onDismiss also fires after the exit animation, when the owner may have opened the next sheet.
  function handleDismiss() {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // By default the sheet is a single screen-reader element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <SheetHeader {...headerProps} />
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** VoiceOver skips only the siblings of a modal view, so the flag is on the outermost one. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.dark },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
