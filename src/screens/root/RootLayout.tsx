import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useUnistyles } from "react-native-unistyles";

import { OverlayProvider } from "../../ui/overlays/OverlayProvider";
import { useStartUp } from "./useStartUp";

// From iOS 26 a swipe anywhere goes back, which would compete with scrolling code sideways.
const CODE_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function RootLayout(): ReactElement | null {
  const isReady = useStartUp();
  const { isDark, colors } = useUnistyles().theme;

  // The root view shows during rotation and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  if (!isReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
          <StatusBar style={isDark ? "light" : "dark"} />
          <OverlayProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="editor/[projectId]" options={CODE_SCREEN_OPTIONS} />
              <Stack.Screen name="exercise/[exerciseId]" options={CODE_SCREEN_OPTIONS} />
            </Stack>
          </OverlayProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
