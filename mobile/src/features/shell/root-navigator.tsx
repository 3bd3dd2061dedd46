import { useFonts } from 'expo-font';
import { DefaultTheme, SplashScreen, Stack, ThemeProvider, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, type ReactElement } from 'react';
import { useServices, useSessionState } from '../../platform/services.tsx';
import { FONT_SOURCES, usePalette } from '../../ui/theme.ts';
import { UnreadableSessionScreen } from './unreadable-session-screen.tsx';

void SplashScreen.preventAutoHideAsync();

/** A component of its own, so that a navigation does not render the navigator again. */
function ScreenTracker(): null {
  const { analytics } = useServices();
  const routePattern = useSegments().join('/');
  useEffect(() => analytics.trackScreen(routePattern.split('/')), [analytics, routePattern]);
  return null;
}

/** Memoized, so that unlocking does not render the navigator again. */
const RootStack = memo(function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { background } = usePalette();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <ScreenTracker />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(wallet)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
});

export function RootNavigator(): ReactElement | null {
  const sessionState = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = sessionState.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (sessionState.status === 'unreadable') return <UnreadableSessionScreen />;
  return <RootStack isSignedIn={'holder' in sessionState} />;
}
