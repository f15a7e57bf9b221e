import type { ReactElement } from "react";

import { getServices } from "../../services/services";
import { Button } from "../../ui/Button";
import { runAction } from "../../ui/overlays/toasts";
import { getStoreName } from "./membershipText";

export function ManageSubscriptionButton(): ReactElement {
  function openSubscriptionManagement(): void {
    runAction(`Could not open ${getStoreName()}`, getServices().billing.openSubscriptionManagement);
  }

  return (
    <Button
      label="Manage subscription"
      icon="open-outline"
      variant="secondary"
      onPress={openSubscriptionManagement}
    />
  );
}
