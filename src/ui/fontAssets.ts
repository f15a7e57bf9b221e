import Ionicons from "@expo/vector-icons/Ionicons";

import { fonts } from "./theme";

export const fontAssets = {
  ...Ionicons.font,
  [fonts.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
  [fonts.italic]: require("../../assets/fonts/Inter-Italic.ttf"),
  [fonts.medium]: require("../../assets/fonts/Inter-Medium.ttf"),
  [fonts.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
  [fonts.bold]: require("../../assets/fonts/Inter-Bold.ttf"),
  [fonts.mono]: require("../../assets/fonts/JetBrainsMono-Regular.ttf"),
  [fonts.monoSemibold]: require("../../assets/fonts/JetBrainsMono-SemiBold.ttf"),
};
