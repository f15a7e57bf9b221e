import { Keyboard } from "react-native";

import { retryQuestion, sendDraft } from "../../state/assistant/answers";
import { assistantConsent$, updateAssistantConsent } from "../../state/assistant/consent";
import { updateDraft } from "../../state/assistant/drafts";
import { ensureQuestionAllowed } from "../../state/limits";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";

// The operator chooses the model on the server, and names its provider when building the app.
const PROVIDER_NAME =
  process.env.EXPO_PUBLIC_ASSISTANT_PROVIDER || "the company that runs its AI model";

const CONSENT_MESSAGE = [
  `Your question, the conversation so far and any code you attach go to the Demitasse server, which passes them to ${PROVIDER_NAME}. Your Java version and language go along.`,
  "Demitasse does not keep or log them. Answers can be wrong.",
  "You can withdraw this in Settings.",
].join("\n\n");

async function ensureConsent(): Promise<boolean> {
  if (assistantConsent$.isGranted.peek()) return true;
  const isGranted = await confirmAction({
    title: "Send your questions to an AI model?",
    message: CONSENT_MESSAGE,
    confirmLabel: "Allow",
    cancelLabel: "Not now",
  });
  if (isGranted) updateAssistantConsent({ isGranted });
  return isGranted;
}

function sendWithConsent(sendQuestion: () => Promise<void>): void {
  Keyboard.dismiss();
  runAction("Could not send the question", async () => {
    // A user at the daily limit is not asked for consent to a question that cannot be sent.
    if (ensureQuestionAllowed() && (await ensureConsent())) await sendQuestion();
  });
}

export function submitDraft(threadId: string): void {
  sendWithConsent(() => sendDraft(threadId));
}

export function submitQuestion(threadId: string, text: string): void {
  updateDraft(threadId, { text });
  submitDraft(threadId);
}

export function submitRetry(threadId: string): void {
  sendWithConsent(() => retryQuestion(threadId));
}
