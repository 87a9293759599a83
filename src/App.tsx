import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { clearQueries } from '@/api/queryClient';
import { createAppContext } from '@/appContext';
import { AppProvider } from '@/AppProvider';
import { SignInFlow } from '@/components/account/SignInFlow';
import { ImageBaseUrlContext } from '@/components/product/ProductImage';
import { ErrorBoundary } from '@/components/recovery/ErrorBoundary';
import { UiProviders } from '@/components/ui/UiProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { DeviceServices } from '@/services/types';
import { colors } from '@/theme/colors';
import { useAppFonts } from '@/theme/useAppFonts';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }) {
  const [context] = useState(() => createAppContext(services));
  const isRestoring = useStore(context.auth.state, ({ status }) => status === 'restoring');
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void context.start();
    return context.stop;
  }, [context]);

  function handleRenderError(error: unknown) {
    services.crashReporter.reportError(error);
    // A cached response that caused the error would cause it again after the restart.
    clearQueries(context.queryClient);
    // After an error in the first render, the navigator never becomes ready.
    SplashScreen.hide();
  }

  if (isRestoring || !areFontsReady) return null;
  return (
    <AppProvider context={context}>
      <ImageBaseUrlContext value={services.apiBaseUrl}>
        <ErrorBoundary onError={handleRenderError}>
          <NavigationContainer theme={NAVIGATION_THEME} onReady={SplashScreen.hide}>
            <UiProviders>
              <RootNavigator />
              <SignInFlow />
            </UiProviders>
          </NavigationContainer>
        </ErrorBoundary>
      </ImageBaseUrlContext>
    </AppProvider>
  );
}
