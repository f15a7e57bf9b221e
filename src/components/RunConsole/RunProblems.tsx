import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { isError } from "../../domain/diagnostic";
import type { FileContent } from "../../domain/project";
import type { RunRecord } from "../../domain/run/runRecord";
import { spacing } from "../../ui/theme";
import type { ProblemActions } from "./actions";
import { DiagnosticCard } from "./DiagnosticCard";
import { ExceptionCard } from "./ExceptionCard";

type RunProblemsProps = { record: RunRecord; files: FileContent[]; actions: ProblemActions };

/** The explained compile errors or exception of a finished run, for use outside the console. */
export function RunProblems({ record, files, actions }: RunProblemsProps): ReactElement {
  const { diagnostics, javaVersion, output } = record;
  return (
    <View style={styles.cards}>
      {diagnostics.filter(isError).map((diagnostic, index) => (
        <DiagnosticCard
          key={index}
          diagnostic={diagnostic}
          diagnostics={diagnostics}
          files={files}
          javaVersion={javaVersion}
          actions={actions}
        />
      ))}
      <ExceptionCard output={output} paths={files.map(({ path }) => path)} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.betweenCards } });
