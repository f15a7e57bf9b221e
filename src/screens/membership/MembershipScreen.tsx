import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { findActiveEntitlement, isEntitlementActive } from "../../domain/entitlement";
import { limitReasonSchema } from "../../domain/limits";
import { entitlements$, refreshEntitlements } from "../../state/entitlements";
import { useIsAtMemberQuestionLimit } from "../../state/limits";
import { useCurrentTime } from "../../state/useCurrentTime";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { navigateBack } from "../../ui/navigateBack";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { ActiveMembership } from "./ActiveMembership";
import { CheckoutNotice } from "./CheckoutNotice";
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
  const isAtQuestionCap = useIsAtMemberQuestionLimit();
  const checkout = useCheckout(activeEntitlement?.plan);

  useEffect(() => void refreshEntitlements({ isForced: true }), []);
  useReturnToDraft(reason, activeEntitlement?.plan);

  if (reason === "questions" && isAtQuestionCap) {
    return (
      <Screen>
        <CloseHeader />
        <ScreenScrollView>
          <EmptyState icon="moon" title="That's all for today" message={describeQuestionCap(now)}>
            <Button label="Done" size="large" onPress={navigateBack} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <CloseHeader />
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
      {checkout.outcome && (
        <CheckoutNotice outcome={checkout.outcome} onRetry={checkout.restorePlan} />
      )}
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
});
