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
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
