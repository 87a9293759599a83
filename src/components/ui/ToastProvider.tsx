import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as ToastListProvider } from '@gluestack-ui/toast';
import { useCallback, useImperativeHandle, useRef, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { ToastContext, type ShowToast } from '@/components/ui/useToast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar with its scan button, and a screen's footer. */
const BOTTOM_MARGIN = 88;

// Toast animates itself, but the library removes a closed toast only when given both wrappers.
const useToastList = createToastHook(PassThrough, PassThrough);

export function ToastProvider({ children }: PropsWithChildren) {
  const controllerRef = useRef<ShowToast>(null);
  const showToast = useCallback<ShowToast>((options) => controllerRef.current?.(options), []);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_MARGIN;

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.viewport, { transform: [{ translateY: -bottomOffset }] }]}>
        <OverlayProvider>
          <ToastListProvider>
            <ToastController ref={controllerRef} />
          </ToastListProvider>
        </OverlayProvider>
      </View>
    </ToastContext>
  );
}

/** The only caller of the library's hook, which re-renders its caller on every toast. */
function ToastController({ ref }: { ref: Ref<ShowToast> }) {
  const { show, closeAll } = useToastList();

  useImperativeHandle(ref, (): ShowToast => (options) => {
    closeAll();
    show({
      duration: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      render: () => <Toast {...options} onClose={closeAll} />,
    });
  });

  return null;
}

function PassThrough({ children }: PropsWithChildren) {
  return children;
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
