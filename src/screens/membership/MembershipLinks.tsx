import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/Touchable";
import type { Checkout } from "./useCheckout";

export function MembershipLinks({ checkout }: { checkout: Checkout }): ReactElement {
  return (
    <View style={styles.links}>
      <TextLink
        label={checkout.activity === "restoring" ? "Restoring…" : "Restore purchases"}
        disabled={checkout.activity !== null}
        onPress={checkout.restorePlan}
      />
      <TextLink role="link" label="Terms" onPress={() => router.push("/terms")} />
      <TextLink role="link" label="Privacy" onPress={() => router.push("/privacy")} />
    </View>
  );
}

function TextLink({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginTop: -8 },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center", paddingHorizontal: 12 },
});
