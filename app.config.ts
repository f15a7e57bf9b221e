// Lets this file import TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { themes } from "./src/ui/theme";

const { light, dark } = themes;

const IMPORT_MIME_TYPES = [
  "text/x-java",
  "text/x-java-source",
  "application/zip",
  "application/x-zip-compressed",
];

// The reasons are those that React Native and the Expo modules declare in their own manifests.
const ACCESSED_API_REASONS = {
  DiskSpace: ["E174.1", "85F4.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

// What the server keeps or passes on, as listed in docs/privacy.md.
const SENT_DATA_TYPES = ["DeviceID", "OtherUserContent", "PurchaseHistory"];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: SENT_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};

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
    buildNumber: "1",
    supportsTablet: true,
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Java source or project zip",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: ["com.sun.java-source", "public.zip-archive"],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
    icon: { light: "./assets/icons/icon.png", dark: "./assets/icons/mark-dark.png" },
  },
  android: {
    package: "app.demitasse",
    versionCode: 1,
    // Added by the template or a library, for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: IMPORT_MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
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
    // The plugin's own backup rules would leave the user's projects out of Android's backup.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: "group.app.demitasse",
          activationRule: { supportsFileWithMaxCount: 20 },
        },
        android: {
          enabled: true,
          // File managers label a .java file that they do not recognize as octet-stream.
          singleShareMimeTypes: [...IMPORT_MIME_TYPES, "application/octet-stream"],
          multipleShareMimeTypes: ["text/x-java", "text/x-java-source"],
        },
      },
    ],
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
};

// A function, since Expo loads this module before it sets NODE_ENV.
export default function getConfig(): ExpoConfig {
  return { ...config, extra: { apiBaseUrl: getApiBaseUrl() } };
}
