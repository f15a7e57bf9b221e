import type { ReactElement } from "react";
import { Switch as NativeSwitch } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { themes } from "./theme";

type SwitchProps = {
  label: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
};

export function Switch({ label, ...props }: SwitchProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <NativeSwitch
      {...props}
      aria-label={label}
      trackColor={{ false: theme.colors.textTertiary, true: theme.colors.accent }}
      thumbColor={themes.light.colors.surface}
    />
  );
}
