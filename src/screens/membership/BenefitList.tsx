import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MEMBER_DAILY_QUESTION_LIMIT } from "../../domain/limits";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";

const BENEFITS = [
  "Unlimited runs and projects",
  `Up to ${MEMBER_DAILY_QUESTION_LIMIT} questions a day`,
  "Restore on your other devices",
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" color="accent" />
          <Text style={styles.label}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, marginBottom: 8 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flex: 1 },
});
