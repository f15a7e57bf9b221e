import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { toQR } from "toqr";

import { radius, themes } from "../../ui/theme";

const SIZE = 228;
// The blank margin that the QR standard requires.
const QUIET_ZONE_MODULE_COUNT = 4;

/** Always dark on light, since some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const modules = toQR(text);
  const columnCount = Math.sqrt(modules.length);
  const viewBoxSize = columnCount + 2 * QUIET_ZONE_MODULE_COUNT;
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_MODULE_COUNT + (index % columnCount);
    const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : "";
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Path d={squares.join("")} fill={themes.light.colors.textPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.card,
    borderCurve: "continuous",
    backgroundColor: themes.light.colors.surface,
  },
});
