import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FlushCard } from "./Card";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

type ListSectionProps = { title?: string; footer?: string; children: ReactNode };

/** Rows grouped in one card, with a separator between them. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <FlushCard>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separator}>{row}</View>
        ))}
      </FlushCard>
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
  separator: { borderTopWidth: 1, borderTopColor: theme.colors.border },
}));
