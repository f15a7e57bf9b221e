import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "./Card";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

type ListSectionProps = { title?: string; footer?: string; children: ReactNode };

/** Rows grouped in one card, with a separator between them. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separator}>{row}</View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textTertiary">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 8 },
  card: { padding: 0, overflow: "hidden" },
  separator: { borderTopWidth: 1, borderTopColor: theme.colors.border },
}));
