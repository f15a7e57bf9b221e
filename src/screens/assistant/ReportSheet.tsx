import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Markdown } from "../../components/Markdown/Markdown";
import type { ChatAnswer } from "../../domain/assistant/thread";
import { type AnswerReport, sendAnswerReport } from "../../services/api/assistant";
import { ApiError, NetworkError } from "../../services/api/errors";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ChoiceChip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";
import { showToast } from "../../ui/overlays/toasts";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";

type Reason = AnswerReport["reason"];

const REASONS: { value: Reason; label: string }[] = [
  { value: "incorrect", label: "Wrong" },
  { value: "offensive", label: "Offensive" },
  { value: "unsafe", label: "Unsafe" },
  { value: "other", label: "Other" },
];

type ReportSheetProps = { answer: ChatAnswer | null; onClose: () => void };

export function ReportSheet({ answer, onClose }: ReportSheetProps): ReactElement {
  // The form keeps its answer while the sheet slides out.
  const [shownAnswer, setShownAnswer] = useState(answer);
  if (answer && answer !== shownAnswer) setShownAnswer(answer);
  return (
    <Sheet isOpen={answer !== null} title="Report answer" onClose={onClose}>
      {shownAnswer && <ReportForm key={shownAnswer.id} answer={shownAnswer} onSent={onClose} />}
    </Sheet>
  );
}

function ReportForm({ answer, onSent }: { answer: ChatAnswer; onSent: () => void }): ReactElement {
  const [reason, setReason] = useState<Reason>("incorrect");
  const [isTextShown, setIsTextShown] = useState(false);
  const [includesText, setIncludesText] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function sendReport(): void {
    setIsSending(true);
    setFailureMessage(null);
    const answerText = includesText ? answer.text : undefined;
    sendAnswerReport({ reason, modelName: answer.modelName, answerText }).then(
      () => {
        showToast("Report sent. Thank you.");
        onSent();
      },
      (error: unknown) => {
        setIsSending(false);
        setFailureMessage(describeFailure(error));
      },
    );
  }

  return (
    <>
      <Text color="textSecondary">
        Your reason and the name of the AI model are mailed to the people who run Demitasse. Your
        question is not.
      </Text>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {REASONS.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            label={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      {isTextShown ? (
        <View style={styles.answerText}>
          <Card>
            <Markdown source={answer.text} tone="secondary" />
          </Card>
          <Touchable
            role="checkbox"
            aria-checked={includesText}
            onPress={() => setIncludesText(!includesText)}
            style={styles.checkbox}
          >
            <Icon
              name={includesText ? "checkbox" : "square-outline"}
              size={24}
              color={includesText ? "accent" : "textSecondary"}
            />
            <Text style={styles.checkboxLabel}>Include this text. It may quote my code.</Text>
          </Touchable>
        </View>
      ) : (
        <Button
          label="Review the answer to include it"
          icon="eye-outline"
          variant="secondary"
          onPress={() => setIsTextShown(true)}
        />
      )}
      {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
      <Button label="Send report" size="large" isLoading={isSending} onPress={sendReport} />
    </>
  );
}

function describeFailure(error: unknown): string {
  if (error instanceof NetworkError) return "Needs a connection. Try again when you're online.";
  if (error instanceof ApiError && error.status === 429) {
    return "You have sent several reports. Try again in an hour.";
  }
  return "The report could not be sent. Try again later.";
}

const styles = StyleSheet.create({
  reasons: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -8 },
  answerText: { gap: 4 },
  checkbox: { minHeight: MIN_TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 10 },
  checkboxLabel: { flex: 1 },
});
