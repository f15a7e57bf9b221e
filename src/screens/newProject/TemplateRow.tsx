import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RadioCard } from "../../components/RadioCard";
import type { Template } from "../../domain/content/types";
import { formatCount } from "../../domain/formatCount";
import { Text } from "../../ui/Text";

type TemplateRowProps = { template: Template; isSelected: boolean; onPress: () => void };

export function TemplateRow({ template, isSelected, onPress }: TemplateRowProps): ReactElement {
  const details = [
    template.files.length > 1 && formatCount(template.files.length, "file"),
    template.javaVersion !== "8" && `Needs Java ${template.javaVersion}`,
  ].filter(Boolean);
  return (
    <RadioCard isSelected={isSelected} onPress={onPress}>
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
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
