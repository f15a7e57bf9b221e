// Lets this file import TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { themes } from "./src/ui/theme";

const { light, dark } = themes;

/** Expo sets NODE_ENV to "production" when it bundles a release. */
function getApiBaseUrl(): string | undefined {
  const url = process.env.DEMITASSE_API_URL;
  if (process.env.NODE_ENV === "production" && !url?.startsWith("https://")) {
    throw new Error(
      `DEMITASSE_API_URL is ${url ?? "not set"}; a release needs an https:// address`,
    );
  }
  return url;
}

const config: ExpoConfig = {
  name: "Demitasse",
  slug: "demitasse",
  scheme: "demitasse",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: "app.demitasse",
    supportsTablet: true,
    icon: { light: "./assets/icons/icon.png", dark: "./assets/icons/mark-dark.png" },
  },
  android: {
    package: "app.demitasse",
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-foreground.png",
      backgroundColor: dark.colors.accent,
    },
  },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/mark-light.png",
        imageWidth: 180,
        backgroundColor: light.colors.background,
        dark: { image: "./assets/icons/mark-dark.png", backgroundColor: dark.colors.background },
      },
    ],
    "expo-secure-store",
    [
      "expo-camera",
      {
        cameraPermission: "Demitasse uses the camera to scan your sync code.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiBaseUrl: getApiBaseUrl() },
};

export default config;
