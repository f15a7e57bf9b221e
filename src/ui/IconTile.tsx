import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import type { ColorRole } from "./theme";

type TileProps = { size?: number; fill?: ColorRole; children: ReactNode };

const DEFAULT_SIZE = 36;

/** A rounded square that centres `children`. */
export function Tile({
  size = DEFAULT_SIZE,
  fill = "accentTint",
  children,
}: TileProps): ReactElement {
  return <View style={styles.tile(size, fill)}>{children}</View>;
}

type IconTileProps = Omit<TileProps, "children"> & { name: IconName; color?: ColorRole };

export function IconTile({
  name,
  size = DEFAULT_SIZE,
  fill,
  color = "accent",
}: IconTileProps): ReactElement {
  return (
    <Tile size={size} fill={fill}>
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </Tile>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: number, fill: ColorRole) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size * 0.28,
    borderCurve: "continuous",
    backgroundColor: theme.colors[fill],
  }),
}));
