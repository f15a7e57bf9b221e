import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type CardProps = { children: ReactNode; isHighlighted?: boolean; style?: StyleProp<ViewStyle> };

export function Card({ children, isHighlighted, style }: CardProps): ReactElement {
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]}>{children}</View>;
}

/** A card whose children reach its edges and are clipped to its corners. */
export function FlushCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.flush}>{children}</Card>;
}

export function PressableCard({
  isHighlighted,
  style,
  ...props
}: CardProps & TouchableProps): ReactElement {
  return <Touchable {...props} style={[styles.card, isHighlighted && styles.highlighted, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: spacing.insideCard,
    borderWidth: 1,
    borderRadius: radius.card,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  flush: { padding: 0, overflow: "hidden" },
  highlighted: { borderColor: theme.colors.accentBorder, backgroundColor: theme.colors.accentSoft },
}));
