import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";

type IconTileProps = { name: IconName; size?: number };

export function IconTile({ name, size = 36 }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile(size)}>
      <Icon name={name} size={Math.round(size / 2)} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size * 0.28,
    borderCurve: "continuous",
    backgroundColor: theme.colors.accentTint,
  }),
}));
