import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapOverlay, DoubleTapProvider } from './components/DoubleTapGuard';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { KeyboardProvider } from './context/KeyboardContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import { ToastProvider } from './context/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';

// The splash screen stays until the stored session has decided which screen comes first.
SplashScreen.preventAutoHideAsync();

/** `services` holds the platform's implementations; src/device/index.js lists them. */
export function App({ services, apiClient }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <DoubleTapProvider>
          <ErrorBoundary onError={SplashScreen.hide}>
            <ServicesContext value={{ ...services, apiClient }}>
              <KeyboardProvider>
                <ToastProvider>
                  <SessionProvider>
                    <RootNavigator onReady={SplashScreen.hide} />
                  </SessionProvider>
                  <ToastHost />
                </ToastProvider>
              </KeyboardProvider>
            </ServicesContext>
          </ErrorBoundary>
          <DoubleTapOverlay />
        </DoubleTapProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
