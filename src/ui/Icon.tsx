import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { ColorRole } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the control that holds the icon carries the accessibility label. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
