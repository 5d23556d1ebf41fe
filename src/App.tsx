import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ApiProvider } from '@/api/ApiProvider';
import { AppSync } from '@/AppSync';
import { ToastProvider } from '@/components/Toast';
import { type AppDependencies, DependenciesContext } from '@/dependencies';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StoreProvider } from '@/store/StoreProvider';
import { FONT_ASSETS } from '@/theme/fonts';

// The first screen hides it: RootNavigator, or SliceRecovery after a failed read.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
  /** Rendered over the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ dependencies, children }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app opens with the system fonts.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <ApiProvider>
            <ToastProvider>
              <StoreProvider>
                <AppSync />
                <RootNavigator />
                {children}
              </StoreProvider>
            </ToastProvider>
          </ApiProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
