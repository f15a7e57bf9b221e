import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import type { ColorRole } from "./theme";

type SpinnerProps = { label?: string; color?: ColorRole };

export function Spinner({ label = "Loading", color = "accent" }: SpinnerProps): ReactElement {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={label} color={theme.colors[color]} />;
}
