import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { Text } from "./Text";

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Action buttons. */
  children?: ReactNode;
};

/** The header of a screen that is pushed above the tabs. */
export function StackHeader({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" variant="plain" iconSize={24} onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 2,
    paddingRight: 12,
    paddingVertical: 8,
  },
  titles: { flex: 1, marginRight: 8 },
  actions: { flexDirection: "row", alignItems: "center", gap: 6 },
});
