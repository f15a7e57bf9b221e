import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BookmarkButton } from "../../components/BookmarkButton";
import { StoreLoader } from "../../components/StoreLoader";
import type { Question } from "../../domain/content/types";
import { stripMarkdown } from "../../domain/search";
import { bookmarkStore } from "../../state/bookmarks";
import { findQuestion } from "../../state/content";
import { questionProgressStore } from "../../state/progress";
import { navigateBack } from "../../ui/navigateBack";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { MissingContentScreen } from "../learn/MissingContentScreen";
import { QuestionView } from "./QuestionView";

export const QUESTION_STORES = [questionProgressStore, bookmarkStore];

/** One question, opened from a bookmark or a search result. */
export function QuestionScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const question = findQuestion(questionId);
  if (!question) return <MissingContentScreen noun="question" />;
  return (
    <Screen>
      <StackHeader title="Question bank" subtitle={question.topic}>
        <QuestionBookmarkButton question={question} />
      </StackHeader>
      <StoreLoader stores={QUESTION_STORES}>
        <QuestionView question={question} onFinish={navigateBack} />
      </StoreLoader>
    </Screen>
  );
}

export function QuestionBookmarkButton({ question }: { question: Question }): ReactElement {
  return (
    <BookmarkButton kind="question" refId={question.id} label={stripMarkdown(question.prompt)} />
  );
}
