import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';

import { useUnfoldDetection } from '@/player/layout/useUnfoldDetection';
import { AboutScreen } from '@/screens/AboutScreen';
import { CrashScreen } from '@/screens/CrashScreen';
import { LessonScreen } from '@/screens/LessonScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { ReviewSessionScreen } from '@/screens/ReviewSessionScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { ToneGuideScreen } from '@/screens/ToneGuideScreen';
import { TonePracticeScreen } from '@/screens/TonePracticeScreen';
import { WordDetailScreen } from '@/screens/WordDetailScreen';
import { useColors } from '@/theme';

import { linking } from './linking';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { background, border, danger, primary, surface, text } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { background, border, card: surface, notification: danger, primary, text },
  };
}

export function RootNavigator(): ReactNode {
  useUnfoldDetection();
  return (
    <NavigationContainer theme={useNavigationTheme()} linking={linking} onReady={SplashScreen.hide}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Lesson"
          component={LessonScreen}
          // From iOS 26 a swipe anywhere goes back, which includes a drag of the video's seek bar.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
        <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="ToneGuide" component={ToneGuideScreen} />
        <Stack.Screen name="TonePractice" component={TonePracticeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
