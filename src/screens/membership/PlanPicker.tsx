import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { PaidPlan } from "../../domain/entitlement";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import { describePaymentTerms, getStoreName } from "./membershipText";
import { PlanCard } from "./PlanCard";
import type { Checkout } from "./useCheckout";
import { useOffers } from "./useOffers";

type PlanPickerProps = {
  plans: readonly PaidPlan[];
  checkout: Checkout;
  /** Uses the secondary button style, since the user already has a plan. */
  isUpgrade?: boolean;
};

export function PlanPicker({ plans, checkout, isUpgrade }: PlanPickerProps): ReactElement {
  const { state, reloadOffers } = useOffers();
  const [preferredPlan, setPreferredPlan] = useState<PaidPlan>("yearly");

  const offers =
    state.status === "loading"
      ? plans.map((plan) => ({ plan, displayPrice: undefined }))
      : state.offers.filter(({ plan }) => plans.includes(plan));
  const selectedOffer = offers.find(({ plan }) => plan === preferredPlan) ?? offers[0];

  if (!selectedOffer) {
    return (
      <Notice
        icon="cloud-offline"
        title="Plans are unavailable"
        message={`Check your connection, and that you are signed in to ${getStoreName()}.`}
      >
        <Button label="Try again" onPress={reloadOffers} />
      </Notice>
    );
  }

  const { plan, displayPrice } = selectedOffer;
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {offers.map((offer) => (
          <PlanCard
            key={offer.plan}
            {...offer}
            isSelected={offer === selectedOffer}
            onPress={() => checkout.activity === null && setPreferredPlan(offer.plan)}
          />
        ))}
      </View>
      {displayPrice === undefined ? (
        <Button label="Loading prices" size="large" isLoading />
      ) : (
        <>
          <Button
            label={
              checkout.activity === "purchasing" ? "Purchasing" : `Buy ${plan} for ${displayPrice}`
            }
            size="large"
            variant={isUpgrade ? "secondary" : "primary"}
            isLoading={checkout.activity === "purchasing"}
            disabled={checkout.activity !== null || checkout.isAwaitingPurchase}
            onPress={() => checkout.buyPlan(plan)}
          />
          <Text variant="caption" color="textTertiary" style={styles.terms}>
            {describePaymentTerms(plan, displayPrice)}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.betweenCards },
  terms: { textAlign: "center" },
});
