import type { ReactElement } from "react";

import { explainException } from "../../domain/explanations/explainException";
import { getOutputText, type OutputBlock } from "../../domain/run/output";
import { Button } from "../../ui/Button";
import type { ProblemActions } from "./actions";
import { ProblemCard } from "./ProblemCard";

type ExceptionCardProps = { output: OutputBlock[]; paths: string[]; actions: ProblemActions };

/** Explains the uncaught exception in `output`. Draws nothing when there is none. */
export function ExceptionCard({ output, paths, actions }: ExceptionCardProps): ReactElement | null {
  const stderr = getOutputText(output, "stderr");
  const explanation = explainException(stderr, paths);
  if (!explanation) return null;
  const { title, body, javaMessage, location, needsInput, lessonId } = explanation;
  return (
    <ProblemCard
      severity="error"
      title={title}
      body={body}
      javaMessage={javaMessage}
      location={location}
      onJump={actions.onJump}
    >
      {needsInput && actions.onAddInput && (
        <Button label="Add input" onPress={actions.onAddInput} />
      )}
      <Button
        label="Read the lesson"
        variant="secondary"
        onPress={() => actions.onOpenLesson(lessonId)}
      />
    </ProblemCard>
  );
}
