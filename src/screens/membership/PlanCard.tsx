import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RadioCard } from "../../components/RadioCard";
import type { PaidPlan } from "../../domain/entitlement";
import { Text } from "../../ui/Text";
import { radius } from "../../ui/theme";
import { PLAN_NAMES } from "./membershipText";

const PLAN_SUBTITLES: Record<PaidPlan, string> = {
  monthly: "Renews every month",
  yearly: "Renews every year",
  lifetime: "Pay once",
};

type PlanCardProps = {
  plan: PaidPlan;
  /** Undefined while the store's prices load. */
  displayPrice: string | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function PlanCard({ plan, displayPrice, isSelected, onPress }: PlanCardProps): ReactElement {
  return (
    <RadioCard isSelected={isSelected} onPress={onPress}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{PLAN_NAMES[plan]}</Text>
          <Text variant="caption" color="textSecondary">
            {PLAN_SUBTITLES[plan]}
          </Text>
        </View>
        {displayPrice === undefined ? (
          <View style={styles.priceSkeleton} />
        ) : (
          <Text variant="rowTitle">{displayPrice}</Text>
        )}
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  priceSkeleton: {
    width: 52,
    height: 16,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.border,
  },
}));
