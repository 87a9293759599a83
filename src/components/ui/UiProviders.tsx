import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/ToastProvider';

/** Sheets and toasts render here, so a context that their content reads must wrap this. */
export function UiProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ToastProvider>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
