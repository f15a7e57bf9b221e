import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { BookmarkButton } from "../../components/BookmarkButton";
import { Markdown } from "../../components/Markdown/Markdown";
import { SampleBlock } from "../../components/SampleBlock";
import { StoreLoader } from "../../components/StoreLoader";
import { type LessonBlock, splitLessonBody } from "../../domain/content/lessonBody";
import type { Lesson } from "../../domain/content/types";
import { getLessonPosition } from "../../domain/learn/progress";
import { bookmarkStore } from "../../state/bookmarks";
import { findLesson, getLessons } from "../../state/content";
import { PROGRESS_STORES, recordLessonOpened } from "../../state/progress";
import { IconButton } from "../../ui/IconButton";
import { runAction } from "../../ui/overlays/toasts";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";
import { CATEGORIES } from "../learn/categories";
import { MissingContentScreen } from "../learn/MissingContentScreen";
import { openNewNote } from "../library/libraryNavigation";
import { Diagram } from "./Diagram";
import { LessonFooter } from "./LessonFooter";

const STORES = [...PROGRESS_STORES, bookmarkStore];

export function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = findLesson(lessonId);
  if (!lesson) return <MissingContentScreen noun="lesson" />;

  const { lessonNumber, lessonCount } = getLessonPosition(getLessons(), lesson);
  return (
    <Screen>
      <StackHeader
        title={CATEGORIES[lesson.category].name}
        subtitle={`Lesson ${lessonNumber} of ${lessonCount}`}
      >
        <IconButton
          icon="create-outline"
          label="Add note"
          onPress={() =>
            openNewNote({ linkKind: "lesson", linkId: lesson.id, linkProjectId: null })
          }
        />
        <BookmarkButton kind="lesson" refId={lesson.id} label={lesson.title} />
      </StackHeader>
      <StoreLoader stores={STORES}>
        <LessonBody key={lesson.id} lesson={lesson} />
      </StoreLoader>
    </Screen>
  );
}

function LessonBody({ lesson }: { lesson: Lesson }): ReactElement {
  useEffect(() => {
    runAction("Could not save your progress", () => recordLessonOpened(lesson.id));
  }, [lesson.id]);

  return (
    <ScreenScrollView gap={14}>
      <Text role="heading" variant="pageTitle">
        {lesson.title}
      </Text>
      {splitLessonBody(lesson).map((block, index) => (
        <LessonBlockView key={index} block={block} />
      ))}
      <LessonFooter lesson={lesson} />
    </ScreenScrollView>
  );
}

function LessonBlockView({ block }: { block: LessonBlock }): ReactElement {
  switch (block.kind) {
    case "text":
      return <Markdown source={block.markdown} />;
    case "sample":
      return <SampleBlock sample={block.sample} />;
    case "diagram":
      return <Diagram svg={block.svg} description={block.description} />;
  }
}
