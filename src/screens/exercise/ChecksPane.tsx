import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { isError } from "../../domain/diagnostic";
import type { ProblemActions } from "../../components/RunConsole/actions";
import { RunNotices } from "../../components/RunConsole/RunNotices";
import { RunProblems } from "../../components/RunConsole/RunProblems";
import type { Exercise } from "../../domain/content/types";
import { EXERCISE_FILE_PATH } from "../../domain/exercise/checkProgram";
import type { RunRecord } from "../../domain/run/runRecord";
import { findNextLesson } from "../../state/content";
import { type CheckRun, getAttemptFile } from "../../state/exercises";
import { Button } from "../../ui/Button";
import { LoadingState } from "../../ui/EmptyState";
import { Notice } from "../../ui/Notice";
import { ScreenScrollView } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { CheckCard } from "./CheckCard";
import { describeCheckRun } from "./describeCheckRun";

type ChecksPaneProps = {
  exercise: Exercise;
  checkRun: CheckRun | null;
  isChecking: boolean;
  actions: ProblemActions;
  onRetry: () => void;
};

export function ChecksPane(props: ChecksPaneProps): ReactElement {
  const { exercise, checkRun, isChecking, actions, onRetry } = props;
  if (isChecking) return <LoadingState label="Running the checks" />;

  if (checkRun === null || checkRun.record.status === "failed") {
    return (
      <ScreenScrollView>
        {checkRun ? (
          <RunNotices record={checkRun.record} onRetry={onRetry} />
        ) : (
          <Text color="textSecondary">Tap Check to try your code on these cases.</Text>
        )}
        {exercise.checks.map((check, index) => (
          <CheckCard key={index} check={check} checkNumber={index + 1} />
        ))}
      </ScreenScrollView>
    );
  }

  const summary = describeCheckRun(checkRun);
  if (checkRun.record.status === "compileError") {
    return (
      <ScreenScrollView>
        <Text role="heading" variant="heading">
          {summary}
        </Text>
        <CompileErrors exercise={exercise} record={checkRun.record} actions={actions} />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView>
      {checkRun.isPassed ? (
        <SolvedNotice exercise={exercise} summary={summary} />
      ) : (
        <Text role="heading" variant="heading">
          {summary}
        </Text>
      )}
      <RunNotices record={checkRun.record} onRetry={onRetry} />
      {checkRun.results.map((result, index) => (
        <CheckCard key={index} check={result.check} checkNumber={index + 1} result={result} />
      ))}
    </ScreenScrollView>
  );
}

function SolvedNotice({
  exercise,
  summary,
}: {
  exercise: Exercise;
  summary: string;
}): ReactElement {
  const nextLesson = findNextLesson(exercise.lessonId);
  return (
    <Notice tone="success" title="Solved" message={`${summary}.`}>
      {nextLesson && (
        <Button
          label={`Next: ${nextLesson.title}`}
          onPress={() => router.dismissTo(`/lesson/${nextLesson.id}`)}
          style={{ flexShrink: 1 }}
        />
      )}
    </Notice>
  );
}

type CompileErrorsProps = { exercise: Exercise; record: RunRecord; actions: ProblemActions };

function CompileErrors({ exercise, record, actions }: CompileErrorsProps): ReactElement {
  const file = useValue(() => getAttemptFile(exercise));
  const errors = record.diagnostics.filter(isError);
  const diagnostics = errors.filter((error) => [EXERCISE_FILE_PATH, ""].includes(error.file));
  if (diagnostics.length > 0) {
    return <RunProblems record={{ ...record, diagnostics }} files={[file]} actions={actions} />;
  }
  return (
    <Notice
      tone="warning"
      title="The checks can't call your code"
      message={`Keep the names, parameters and return types that the task gives, and don't make them private.\n\nJava says: ${errors[0]?.message}`}
    />
  );
}
