import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import { useColorScheme } from 'react-native';

import { ErrorState, Screen } from '@/components/ui';
import { ThemeProvider } from '@/theme';

import { useAreFontsReady } from './useAreFontsReady';

/** A full-screen error that needs no provider, because the failure may be in one of them. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const areFontsReady = useAreFontsReady();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider scheme={scheme}>
      <Screen>{areFontsReady && <ErrorState {...props} />}</Screen>
    </ThemeProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="It isn’t your fault, and your progress is safe."
      onRetry={retry}
    />
  );
}
