import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ServicesContext, useServices } from './application/hooks';
import { loadAppStore } from './application/launch';
import type { Services } from './application/services';
import { AppContent } from './features/app/AppContent';
import { CrashScreen } from './features/app/CrashScreen';
import { fontFamilies } from './theme/tokens';

const FONT_SOURCES = {
  [fontFamilies.regular]: require('../assets/fonts/NotoSansJP-Regular.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/NotoSansJP-Bold.ttf'),
};

/** Sits inside the error boundary, so that a restart after a crash reloads the state from storage. */
function StoreProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const services = useServices();
  const [store] = useState(() => loadAppStore(services));
  return <Provider store={store}>{children}</Provider>;
}

export function App({ services }: Readonly<{ services: Services }>): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => services.crashReporter.recordError(error)}
          >
            <StoreProvider>
              <AppContent />
            </StoreProvider>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
