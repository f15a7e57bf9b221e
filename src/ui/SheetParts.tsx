import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius } from "./theme";

// The library's own handle and background announce themselves as sliders to screen readers.

export function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

export function SheetBackground(_props: BottomSheetBackgroundProps): ReactElement {
  return <View style={styles.background} />;
}

const styles = StyleSheet.create((theme) => ({
  handleArea: { alignItems: "center", paddingTop: 8, paddingBottom: 6 },
  handle: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: theme.colors.border },
  background: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: "none",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
