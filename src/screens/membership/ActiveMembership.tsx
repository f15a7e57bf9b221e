import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Entitlement } from "../../domain/entitlement";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Notice } from "../../ui/Notice";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { BenefitList } from "./BenefitList";
import { ManageSubscriptionButton } from "./ManageSubscriptionButton";
import { MembershipHero } from "./MembershipHero";
import { describeActivePeriod, getStoreName, PLAN_NAMES } from "./membershipText";
import { PlanPicker } from "./PlanPicker";
import type { Checkout } from "./useCheckout";

type ActiveMembershipProps = {
  entitlement: Entitlement;
  hasRenewingSubscription: boolean;
  checkout: Checkout;
};

/** What a member sees. A subscriber is offered only lifetime, so no one holds two subscriptions. */
export function ActiveMembership({
  entitlement,
  hasRenewingSubscription,
  checkout,
}: ActiveMembershipProps): ReactElement {
  const isSubscription = entitlement.plan !== "lifetime";
  return (
    <>
      <MembershipHero title="You're a member" message="Thank you for supporting Demitasse." />
      <BenefitList />
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{PLAN_NAMES[entitlement.plan]} plan</Text>
          <Text variant="caption" color="textSecondary">
            {describeActivePeriod(entitlement)}
          </Text>
        </View>
        <Chip label="Active" icon="checkmark" tone="success" />
      </Card>
      {entitlement.status === "gracePeriod" && (
        <Notice
          tone="warning"
          title="Your last payment did not go through"
          message={`Update your payment method in ${getStoreName()} to keep your plan.`}
        />
      )}
      {!isSubscription && hasRenewingSubscription && (
        <Notice
          tone="warning"
          title="Your subscription still renews"
          message={`You no longer need it. Cancel it in ${getStoreName()} to stop the payments.`}
        />
      )}
      {(isSubscription || hasRenewingSubscription) && <ManageSubscriptionButton />}
      {isSubscription && (
        <View style={styles.upgrade}>
          <SectionLabel>Switch to lifetime</SectionLabel>
          <Text variant="caption" color="textSecondary">
            Buying it does not cancel your subscription.
          </Text>
        </View>
      )}
      {isSubscription && <PlanPicker isUpgrade plans={["lifetime"]} checkout={checkout} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  upgrade: { marginTop: 12, gap: 4 },
});
