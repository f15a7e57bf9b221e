import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Template } from "../../domain/content/types";
import { formatCount } from "../../domain/formatCount";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";

type TemplateRowProps = { template: Template; isSelected: boolean; onPress: () => void };

export function TemplateRow({ template, isSelected, onPress }: TemplateRowProps): ReactElement {
  const details = [
    template.files.length > 1 && formatCount(template.files.length, "file"),
    template.javaVersion !== "8" && `Needs Java ${template.javaVersion}`,
  ].filter(Boolean);
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        color={isSelected ? "accent" : "textTertiary"}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle">{template.name}</Text>
        <Text variant="caption" color="textSecondary">
          {template.description}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textTertiary">
            {details.join(" · ")}
          </Text>
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 2 },
});
