import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui';
import { COLORS, FONTS } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

void SplashScreen.preventAutoHideAsync();

/** Runs the requests made while signed out. Each session provides its own client. */
const SIGNED_OUT_QUERY_CLIENT = new QueryClient({
  defaultOptions: { mutations: { gcTime: 0, networkMode: 'always' } },
});

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.text,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
    border: COLORS.border,
    notification: COLORS.error,
  },
};

/** The providers that every screen needs. `ExpoRoot` already provides the safe area. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // When a font fails to load, the app continues with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={NAVIGATION_THEME}>
            <QueryClientProvider client={SIGNED_OUT_QUERY_CLIENT}>
              <TrueSheetProvider>
                <StatusBar style="light" />
                <Stack screenOptions={{ headerShown: false }} />
                <ToastHost />
              </TrueSheetProvider>
            </QueryClientProvider>
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
