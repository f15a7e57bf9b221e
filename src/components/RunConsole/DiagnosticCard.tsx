import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { explainDiagnostic } from "../../domain/explanations/explainDiagnostic";
import type { DiagnosticContext } from "../../domain/explanations/explanation";
import { findCurrentPosition } from "../../domain/explanations/sourcePosition";
import { Button } from "../../ui/Button";
import type { ProblemActions } from "./actions";
import { ProblemCard } from "./ProblemCard";

type DiagnosticCardProps = DiagnosticContext & { actions: ProblemActions };

export function DiagnosticCard({ actions, ...context }: DiagnosticCardProps): ReactElement {
  const { diagnostic, files } = context;
  const explanation = explainDiagnostic(context);
  const fix = explanation?.fix;
  const line = findCurrentPosition(diagnostic, files)?.line ?? diagnostic.line;
  const hasLocation = line > 0 && files.some(({ path }) => path === diagnostic.file);
  return (
    <ProblemCard
      severity={diagnostic.severity}
      title={explanation?.title ?? (diagnostic.severity === "error" ? "Compile error" : "Warning")}
      body={explanation?.body}
      javaMessage={diagnostic.message}
      location={hasLocation ? { path: diagnostic.file, line, column: diagnostic.column } : null}
      onJump={actions.onJump}
    >
      {explanation && (
        <>
          {fix && (
            <Button label={fix.label} onPress={() => actions.onApplyFix(fix)} style={styles.fix} />
          )}
          <Button
            label="Read the lesson"
            variant="secondary"
            onPress={() => actions.onOpenLesson(explanation.lessonId)}
          />
        </>
      )}
    </ProblemCard>
  );
}

const styles = StyleSheet.create({ fix: { maxWidth: "100%" } });
