import { LegendList } from "@legendapp/list/react-native";
import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { OutputBlock } from "../../domain/run/output";
import { isRunActive, type RunDiagnostic, type RunRecord } from "../../domain/run/runRecord";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import type { RunConsoleActions } from "./actions";
import { DiagnosticCard } from "./DiagnosticCard";
import { OutputBlockView } from "./OutputBlockView";
import { RunEnding, RunProgress } from "./RunEnding";

const ESTIMATED_BLOCK_HEIGHT = 600;
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = {
  paddingLeft: spacing.screen,
  paddingRight: spacing.screen,
  paddingBottom: 10,
};

type ListItem = RunDiagnostic | OutputBlock;

type RunListProps = { record: RunRecord; actions: RunConsoleActions };

/** The diagnostics and output of one run. It follows new output until the user scrolls up. */
export function RunList({ record, actions }: RunListProps): ReactElement {
  const { projectId, diagnostics, output } = record;
  // A string, so that typing in a file does not redraw the output.
  const joinedPaths = useValue(() =>
    (findLoadedFiles(projectId) ?? []).map(({ path }) => path).join("\n"),
  );
  const paths = joinedPaths.split("\n");
  const errors = diagnostics.filter(({ severity }) => severity === "error");
  const warnings = diagnostics.filter(({ severity }) => severity === "warning");
  const items: ListItem[] = [...errors, ...warnings, ...output];
  const hasOutput = output.length > 0;
  // Separate from the ending, which depends on `record` and would redraw with all new output.
  const progress = <RunProgress status={record.status} />;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ("segments" in item)
      return <OutputBlockView block={item} paths={paths} onJump={actions.onJump} />;
    return (
      <ProjectDiagnostic
        projectId={projectId}
        diagnostic={item}
        diagnostics={diagnostics}
        actions={actions}
      />
    );
  }

  return (
    <LegendList
      // The list follows its end only if it starts there, and it reads that setting once.
      key={`${record.id}/${hasOutput}`}
      data={items}
      extraData={renderItem}
      renderItem={renderItem}
      keyExtractor={(_item, index) => String(index)}
      recycleItems={false}
      estimatedItemSize={hasOutput ? ESTIMATED_BLOCK_HEIGHT : undefined}
      initialScrollAtEnd={hasOutput}
      maintainScrollAtEnd={hasOutput}
      ListHeaderComponent={errors.length > 1 ? <ErrorCount count={errors.length} /> : null}
      ListFooterComponent={
        isRunActive(record) ? (
          progress
        ) : (
          <RunEnding record={record} paths={paths} actions={actions} />
        )
      }
      tabIndex={0}
      style={LIST_STYLE}
      contentContainerStyle={{ ...CONTENT_STYLE, paddingTop: hasOutput ? 10 : 0 }}
    />
  );
}

function ErrorCount({ count }: { count: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {count} errors. The first may cause the others.
      </Text>
    </View>
  );
}

type ProjectDiagnosticProps = {
  projectId: string;
  diagnostic: RunDiagnostic;
  diagnostics: RunDiagnostic[];
  actions: RunConsoleActions;
};

/** Follows the project's edits, which move or withdraw the card's fix. */
function ProjectDiagnostic({ projectId, ...props }: ProjectDiagnosticProps): ReactElement | null {
  const files = useValue(() => findLoadedFiles(projectId));
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion);
  if (!files || !javaVersion) return null;
  return (
    <View style={styles.row}>
      <DiagnosticCard {...props} files={files} javaVersion={javaVersion} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 10 } });
