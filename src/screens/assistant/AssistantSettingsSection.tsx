import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";

import { stopAllAnswers } from "../../state/assistant/answers";
import { assistantConsent$, updateAssistantConsent } from "../../state/assistant/consent";
import { clearHistory } from "../../state/assistant/history";
import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";

async function confirmClearHistory(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Clear assistant history?",
    message: "All conversations and draft questions will be removed from this device.",
    confirmLabel: "Clear",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await clearHistory();
  showToast("Assistant history cleared");
}

function withdrawConsent(): void {
  stopAllAnswers();
  updateAssistantConsent({ isGranted: false });
  showToast("Consent withdrawn");
}

export function AssistantSettingsSection(): ReactElement {
  const isConsentGranted = useValue(assistantConsent$.isGranted);
  return (
    <ListSection
      title="Assistant"
      footer={
        isConsentGranted
          ? "You have allowed your questions and attached code to be sent to an AI model."
          : "The assistant asks before it sends anything to an AI model."
      }
    >
      {isConsentGranted && (
        <ListRow title="Withdraw consent" icon="hand-left-outline" onPress={withdrawConsent} />
      )}
      <ListRow
        title="Clear assistant history"
        icon="trash-outline"
        isDestructive
        onPress={() => runAction("Could not clear the history", confirmClearHistory)}
      />
    </ListSection>
  );
}
