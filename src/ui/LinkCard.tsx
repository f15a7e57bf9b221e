import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { PressableCard } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

type LinkCardProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isHighlighted?: boolean;
  onPress: () => void;
};

/** A card that opens another screen: icon tile, title, subtitle and chevron. */
export function LinkCard({ icon, title, subtitle, ...props }: LinkCardProps): ReactElement {
  return (
    <PressableCard {...props} style={styles.card}>
      <IconTile name={icon} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 2 },
});
