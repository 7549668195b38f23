import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  Stack,
} from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/ui';
import { useSettings } from '@/database/settings';
import { MockSupervisor } from '@/features/exams/MockSupervisor';
import { EntitlementRefresher } from '@/features/subscription/EntitlementRefresher';
import { VideoDownloadsProvider } from '@/features/videos/VideoDownloadsProvider';
import { ThemeProvider, useTheme } from '@/theme';

import { DatabaseProvider } from './DatabaseProvider';
import { QueryProvider } from './QueryProvider';
import { useAreFontsReady } from './useAreFontsReady';

/** Puts the tabs below a screen that a deep link opens, so that Back leads to Home. */
export const routeSettings = { anchor: '(tabs)' };

/** The navigators paint their own background, which shows during transitions and tab changes. */
function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

// Since iOS 26 a swipe anywhere goes back by default, which would take page swipes and drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function RootStack() {
  const navigationTheme = useNavigationTheme();
  const settings = useSettings();
  const isReady = useAreFontsReady() && !settings.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider fontSize={settings.data?.fontSize}>
      <NavigationThemeProvider value={navigationTheme}>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </NavigationThemeProvider>
      <MockSupervisor />
    </ThemeProvider>
  );
}

export function RootLayout() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider scheme={scheme}>
          <StatusBar style="auto" />
          <ToastProvider>
            <QueryProvider>
              <DatabaseProvider>
                <EntitlementRefresher />
                <VideoDownloadsProvider>
                  <RootStack />
                </VideoDownloadsProvider>
              </DatabaseProvider>
            </QueryProvider>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
