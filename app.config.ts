import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Demitasse",
  slug: "demitasse",
  scheme: "demitasse",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.demitasse", supportsTablet: true },
  android: { package: "app.demitasse" },
  plugins: [
    "expo-router",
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
  extra: { apiBaseUrl: process.env.DEMITASSE_API_URL },
};

export default config;
