import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { isError } from "../../domain/diagnostic";
import type { OutputBlock } from "../../domain/run/output";
import { MAX_LIVE_BLOCK_COUNT } from "../../domain/run/outputTail";
import { isRunActive, type RunDiagnostic, type RunRecord } from "../../domain/run/runRecord";
import { findLoadedFiles } from "../../state/projects/projectStore";
import { Text } from "../../ui/Text";
import type { RunConsoleActions } from "./actions";
import { LiveOutput } from "./LiveOutput";
import { OutputBlockView } from "./OutputBlockView";
import { OutputTail } from "./OutputTail";
import { ProjectDiagnostic } from "./ProjectDiagnostic";
import { RunExitLine, RunProgress } from "./RunFooter";
import { RunOutcome } from "./RunOutcome";
import { RunScroller } from "./RunScroller";

const MAX_UNVIRTUALIZED_ITEM_COUNT = 6;

type ListItem =
  | { type: "diagnostic"; diagnostic: RunDiagnostic }
  | { type: "liveOutput" }
  | { type: "block"; block: OutputBlock };

type RunListProps = { record: RunRecord; actions: RunConsoleActions };

/** The first blocks are one item, so that the items do not change while output streams. */
function listItems(record: RunRecord): ListItem[] {
  const { diagnostics, output } = record;
  const warnings = diagnostics.filter((diagnostic) => !isError(diagnostic));
  const items = [...diagnostics.filter(isError), ...warnings].map((diagnostic): ListItem => ({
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
  const items = listItems(record);

  function renderItem(item: ListItem): ReactElement {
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
    <RunScroller
      // Each run, and its first output, starts from a new scroll position.
      key={`${record.id}/${hasOutput}`}
      isVirtualized={items.length > MAX_UNVIRTUALIZED_ITEM_COUNT}
      items={items}
      renderItem={renderItem}
      hasOutput={hasOutput}
      header={errorCount > 1 ? <ErrorCount count={errorCount} /> : null}
      footer={
        isRunActive(record) ? (
          <>
            <OutputTail projectId={projectId} />
            <RunProgress status={record.status} />
          </>
        ) : (
          <RunExitLine record={record} />
        )
      }
      outcome={
        isRunActive(record) ? null : <RunOutcome record={record} paths={paths} actions={actions} />
      }
    />
  );
}

function ErrorCount({ count }: { count: number }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.errorCount}>
      {count} errors. The first may cause the others.
    </Text>
  );
}

const styles = StyleSheet.create({ errorCount: { paddingBottom: 10 } });
