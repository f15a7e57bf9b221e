import { LegendList } from "@legendapp/list/react-native";
import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { isError } from "../../domain/diagnostic";
import type { OutputBlock } from "../../domain/run/output";
import { MAX_LIVE_BLOCK_COUNT } from "../../domain/run/outputTail";
import { isRunActive, type RunDiagnostic, type RunRecord } from "../../domain/run/runRecord";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import type { RunConsoleActions } from "./actions";
import { DiagnosticCard } from "./DiagnosticCard";
import { LiveOutput } from "./LiveOutput";
import { OutputBlockView } from "./OutputBlockView";
import { OutputTail } from "./OutputTail";
import { RunFooter, RunProgress } from "./RunFooter";

const ESTIMATED_BLOCK_HEIGHT = 600;
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = {
  paddingLeft: spacing.screen,
  paddingRight: spacing.screen,
  paddingBottom: 10,
};

type ListItem =
  | { type: "diagnostic"; diagnostic: RunDiagnostic }
  | { type: "liveOutput" }
  | { type: "block"; block: OutputBlock };

type RunListProps = { record: RunRecord; actions: RunConsoleActions };

/** The first blocks are one item, so that the items do not change while output streams. */
function listItems(record: RunRecord): ListItem[] {
  const { diagnostics, output } = record;
  const errors = diagnostics.filter(isError);
  const warnings = diagnostics.filter(({ severity }) => severity === "warning");
  const items = [...errors, ...warnings].map((diagnostic): ListItem => ({
    type: "diagnostic",
    diagnostic,
  }));
  if (output.length > 0) items.push({ type: "liveOutput" });
  const laterBlocks = isRunActive(record) ? [] : output.slice(MAX_LIVE_BLOCK_COUNT);
  return items.concat(laterBlocks.map((block) => ({ type: "block", block })));
}

/** The diagnostics and output of one run. It follows new output until the user scrolls up. */
export function RunList({ record, actions }: RunListProps): ReactElement {
  const { projectId, diagnostics, output } = record;
  // A string, so that typing in a file does not redraw the output.
  const joinedPaths = useValue(() =>
    (findLoadedFiles(projectId) ?? []).map(({ path }) => path).join("\n"),
  );
  const paths = joinedPaths.split("\n");
  const errorCount = diagnostics.filter(isError).length;
  const hasOutput = output.length > 0;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case "liveOutput":
        return <LiveOutput projectId={projectId} paths={paths} onJump={actions.onJump} />;
      case "block":
        return <OutputBlockView block={item.block} paths={paths} onJump={actions.onJump} />;
      case "diagnostic":
        return (
          <ProjectDiagnostic
            projectId={projectId}
            diagnostic={item.diagnostic}
            diagnostics={diagnostics}
            actions={actions}
          />
        );
    }
  }

  return (
    <LegendList
      // The list follows its end only if it starts there, and it reads that setting once.
      key={`${record.id}/${hasOutput}`}
      data={listItems(record)}
      extraData={renderItem}
      renderItem={renderItem}
      keyExtractor={(_item, index) => String(index)}
      getItemType={(item) => item.type}
      recycleItems={false}
      estimatedItemSize={hasOutput ? ESTIMATED_BLOCK_HEIGHT : undefined}
      initialScrollAtEnd={hasOutput}
      maintainScrollAtEnd={hasOutput}
      ListHeaderComponent={errorCount > 1 ? <ErrorCount count={errorCount} /> : null}
      ListFooterComponent={
        isRunActive(record) ? (
          <>
            <OutputTail projectId={projectId} />
            <RunProgress status={record.status} />
          </>
        ) : (
          <RunFooter record={record} paths={paths} actions={actions} />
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
