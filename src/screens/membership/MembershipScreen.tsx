import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { findActiveEntitlement, isEntitlementActive } from "../../domain/entitlement";
import { limitReasonSchema } from "../../domain/limits";
import { entitlements$, refreshEntitlements } from "../../state/entitlements";
import { useIsAtQuestionCap } from "../../state/limits";
import { useCurrentTime } from "../../state/useCurrentTime";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { navigateBack } from "../../ui/navigateBack";
import { Screen, ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { ActiveMembership } from "./ActiveMembership";
import { CheckoutNotice } from "./CheckoutNotice";
import { MembershipHero } from "./MembershipHero";
import { MembershipLinks } from "./MembershipLinks";
import { describeQuestionCap } from "./membershipText";
import { PlanOffers } from "./PlanOffers";
import { useCheckout } from "./useCheckout";
import { useReturnToDraft } from "./useReturnToDraft";

export function MembershipScreen(): ReactElement {
  const reason = limitReasonSchema.safeParse(useLocalSearchParams().reason).data;
  const now = useCurrentTime();
  const entitlements = useValue(entitlements$);
  const activeEntitlement = findActiveEntitlement(entitlements, now);
  const isAtQuestionCap = useIsAtQuestionCap();
  const checkout = useCheckout(activeEntitlement?.plan);

  useEffect(() => void refreshEntitlements({ isForced: true }), []);
  useReturnToDraft(reason, activeEntitlement?.plan);

  if (reason === "questions" && isAtQuestionCap) {
    return (
      <Screen>
        <CloseHeader />
        <ScreenScrollView>
          <MembershipHero
            icon="moon"
            title="That's all for today"
            message={describeQuestionCap(now)}
          />
        </ScreenScrollView>
        <ScreenFooter>
          <Button label="Done" size="large" onPress={navigateBack} />
        </ScreenFooter>
      </Screen>
    );
  }

  return (
    <Screen>
      <CloseHeader />
      {checkout.outcome && (
        <View style={styles.notice}>
          <CheckoutNotice outcome={checkout.outcome} onRetry={checkout.restorePlan} />
        </View>
      )}
      <ScreenScrollView>
        {activeEntitlement ? (
          <ActiveMembership
            entitlement={activeEntitlement}
            hasRenewingSubscription={entitlements.some(
              (entitlement) => entitlement.willRenew && isEntitlementActive(entitlement, now),
            )}
            checkout={checkout}
          />
        ) : (
          <PlanOffers
            reason={reason}
            inactiveEntitlement={entitlements.at(-1)}
            checkout={checkout}
          />
        )}
        <MembershipLinks checkout={checkout} />
      </ScreenScrollView>
    </Screen>
  );
}

function CloseHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={navigateBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...columnStyle, alignItems: "flex-end", paddingTop: 8 },
  notice: { ...columnStyle, paddingVertical: 8 },
});
