import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { StoreLoader } from "../../components/StoreLoader";
import type { Question } from "../../domain/content/types";
import {
  filterQuestions,
  type QuestionFilter,
  questionFilterSchema,
  selectSessionQuestions,
} from "../../domain/learn/questionFilter";
import { getQuestions } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { questionProgressStore } from "../../state/progress";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { navigateBack } from "../../ui/navigateBack";
import { ProgressBar } from "../../ui/ProgressBar";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { QUESTION_STORES, QuestionBookmarkButton } from "./QuestionScreen";
import { QuestionView } from "./QuestionView";
import { type QuestionResult, SessionSummary } from "./SessionSummary";

export function PracticeScreen(): ReactElement {
  const filter = questionFilterSchema.parse(useLocalSearchParams());
  return (
    <Screen>
      <StoreLoader stores={QUESTION_STORES} fallbackHeader={<StackHeader title="Question bank" />}>
        <PracticeSession filter={filter} />
      </StoreLoader>
    </Screen>
  );
}

function selectQuestions(filter: QuestionFilter): Question[] {
  const progressById = questionProgressStore.getRecords();
  const questions = filterQuestions(getQuestions(), filter, progressById);
  return selectSessionQuestions(questions, progressById);
}

function PracticeSession({ filter }: { filter: QuestionFilter }): ReactElement {
  // The list is fixed at the start, so marking a question does not reorder the session.
  const [questions, setQuestions] = useState(() => selectQuestions(filter));
  const [results, setResults] = useState<QuestionResult[]>([]);
  const hasMoreQuestions =
    filterQuestions(getQuestions(), filter, useRecords(questionProgressStore)).length > 0;
  const question = questions[results.length];
  const title = filter.mark === "review" ? "Review session" : "Question bank";

  function restartSession(): void {
    setQuestions(selectQuestions(filter));
    setResults([]);
  }

  if (!question) {
    return (
      <>
        <StackHeader title={title} />
        {questions.length > 0 ? (
          <SessionSummary
            results={results}
            onRestart={hasMoreQuestions ? restartSession : undefined}
          />
        ) : (
          <EmptyState
            icon="checkmark-done"
            title="Nothing left here"
            message="No questions match this session any more."
          >
            <Button label="Back to the question bank" onPress={navigateBack} />
          </EmptyState>
        )}
      </>
    );
  }

  const addResult = (result: QuestionResult): void => setResults([...results, result]);
  return (
    <>
      <StackHeader title={title} subtitle={`${results.length + 1} of ${questions.length}`}>
        <IconButton
          icon="play-skip-forward-outline"
          label="Skip question"
          onPress={() => addResult({ mark: "none", isCorrect: null })}
        />
        <QuestionBookmarkButton question={question} />
      </StackHeader>
      <View style={{ ...columnStyle, paddingBottom: 8 }}>
        <ProgressBar value={results.length + 1} total={questions.length} label="Session progress" />
      </View>
      <QuestionView key={question.id} question={question} onFinish={addResult} />
    </>
  );
}
