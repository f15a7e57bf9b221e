import "@expo/metro-runtime";

import { Platform } from "react-native";

import { registerApp } from "../src/registerApp";

// Each module is evaluated only on its own platform: one needs the DOM, the other native modules.
registerApp(
  Platform.OS === "web"
    ? require("./preview/previewServices").createPreviewServices()
    : require("./phoneServices").createPhoneServices(),
);
