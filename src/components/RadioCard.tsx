import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";

type RadioCardProps = { isSelected: boolean; onPress: () => void; children: ReactNode };

/** One option of a radio group: a selection mark, then `children` in a row. */
export function RadioCard({ isSelected, onPress, children }: RadioCardProps): ReactElement {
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
      {children}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
});
