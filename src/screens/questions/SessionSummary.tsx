import type { ReactElement } from "react";
import { View } from "react-native";

import { formatCount } from "../../domain/formatCount";
import type { QuestionMark } from "../../domain/learn/progress";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { navigateBack } from "../../ui/navigateBack";
import { ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { MarkCounts } from "./MarkCounts";

export type QuestionResult = {
  mark: QuestionMark;
  /** Null when the user picked no choice. */
  isCorrect: boolean | null;
};

type SessionSummaryProps = {
  results: QuestionResult[];
  /** Undefined when no question matches the session's filter any more. */
  onRestart?: () => void;
};

export function SessionSummary({ results, onRestart }: SessionSummaryProps): ReactElement {
  const countMark = (mark: QuestionMark): number =>
    results.filter((result) => result.mark === mark).length;
  const scoredCount = results.filter(({ isCorrect }) => isCorrect !== null).length;
  const correctCount = results.filter(({ isCorrect }) => isCorrect).length;
  const message =
    scoredCount > 0
      ? `Multiple choice: ${correctCount} of ${scoredCount} correct.`
      : `You went through ${formatCount(results.length, "question")}.`;
  return (
    <>
      <ScreenScrollView>
        <View>
          <EmptyState icon="trophy" title="Session complete" message={message} />
        </View>
        <MarkCounts
          counts={{
            known: countMark("known"),
            review: countMark("review"),
            none: countMark("none"),
          }}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {onRestart && <Button size="large" label="Keep going" onPress={onRestart} />}
        <Button
          size="large"
          variant={onRestart ? "secondary" : "primary"}
          label="Done"
          onPress={navigateBack}
        />
      </ScreenFooter>
    </>
  );
}
