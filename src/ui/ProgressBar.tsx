import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius } from "./theme";

type ProgressBarProps = { value: number; total: number; label: string };

export function ProgressBar({ value, total, label }: ProgressBarProps): ReactElement {
  const percent = total === 0 ? 0 : Math.round((value / total) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: theme.colors.border },
  fill: (percent: number) => ({
    width: `${percent}%`,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.accent,
  }),
}));
