import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { spacing } from "./theme";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** A control at the end of the row, such as a Switch. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  /** Set on a row that opens another screen. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory,
  isDestructive,
  hasChevron,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? "danger" : "textPrimary"}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textTertiary" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
});
