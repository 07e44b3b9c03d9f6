import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { useAppState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { StorageErrorScreen } from './storage-error-screen';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } as const;

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function RootLayout(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const loadStatus = useAppState((state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app continues in the system font.
  const hasLaunched = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (hasLaunched) SplashScreen.hide();
  }, [hasLaunched]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  if (!hasLaunched) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      {loadStatus === 'failed' ? (
        <StorageErrorScreen />
      ) : (
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="editor" options={MODAL_OPTIONS} />
          <Stack.Screen name="import" options={MODAL_OPTIONS} />
          <Stack.Screen name="presets" options={MODAL_OPTIONS} />
          <Stack.Screen name="deleted" options={MODAL_OPTIONS} />
        </Stack>
      )}
    </ThemeProvider>
  );
}
