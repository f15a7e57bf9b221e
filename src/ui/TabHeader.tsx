import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { columnStyle } from "./layout";
import { Text } from "./Text";

type TabHeaderProps = {
  title: string;
  /** Action buttons. */
  children?: ReactNode;
};

/** The large title of a tab's root screen. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...columnStyle,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingTop: 12,
    paddingBottom: 8,
  },
  actions: { minHeight: 44, flexDirection: "row", alignItems: "center", gap: 6 },
});
