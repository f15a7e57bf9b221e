import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { RunRecord } from "../../domain/run/runRecord";
import type { RunConsoleActions } from "./actions";
import { ExceptionCard } from "./ExceptionCard";
import { RunNotices } from "./RunNotices";

type RunOutcomeProps = { record: RunRecord; paths: string[]; actions: RunConsoleActions };

/** Explains why a finished run failed or is incomplete. */
export function RunOutcome({ record, paths, actions }: RunOutcomeProps): ReactElement {
  return (
    <View style={styles.outcome}>
      <RunNotices record={record} onRetry={actions.onRun} />
      <ExceptionCard output={record.output} paths={paths} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({ outcome: { gap: 6, paddingTop: 6 } });
