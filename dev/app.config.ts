import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

// Supplies JavaScript only. Native builds use the configuration in the repository root.
const config: ExpoConfig = {
  name: "Demitasse",
  slug: "demitasse",
  scheme: "demitasse",
  version,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  // The ids of the root configuration. Expo needs them to open the development build.
  ios: { bundleIdentifier: "app.demitasse" },
  android: { package: "app.demitasse" },
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
