import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";

import { formatCount } from "../../domain/formatCount";
import { useRemainingRunCount } from "../../state/limits";
import { saveStatus$ } from "../../state/projects/autosave";
import { findProject } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { StackHeader } from "../../ui/StackHeader";

const SAVE_STATUS_LABELS = { saved: "Saved", pending: "Editing" };

type WorkspaceHeaderProps = { projectId: string; onMenuPress: () => void; onRun: () => void };

export function WorkspaceHeader({
  projectId,
  onMenuPress,
  onRun,
}: WorkspaceHeaderProps): ReactElement {
  const name = useValue(() => findProject(projectId)?.name ?? "");
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion);
  const saveStatus = useValue(saveStatus$);
  const remainingRunCount = useRemainingRunCount();
  // The toolbar shows the version too, so the count can take its space.
  const detail =
    remainingRunCount === null
      ? `Java ${javaVersion}`
      : `${formatCount(remainingRunCount, "run")} left`;
  // A failure is the whole subtitle, so that large text cannot truncate it.
  const subtitle =
    saveStatus === "failed" ? "Not saved" : `${detail} · ${SAVE_STATUS_LABELS[saveStatus]}`;
  return (
    <StackHeader title={name} subtitle={subtitle}>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={onMenuPress} />
      <Button label="Run" icon="play" onPress={onRun} />
    </StackHeader>
  );
}
