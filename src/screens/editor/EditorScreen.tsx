import { useValue } from "@legendapp/state/react";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { findProject, loadProjectFiles } from "../../state/projects/projectStore";
import { loadRunConfig } from "../../state/projects/runConfigs";
import { Button } from "../../ui/Button";
import { EmptyState, LoadingState } from "../../ui/EmptyState";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { Workspace } from "./Workspace";

type EditorParams = { projectId: string; fileId?: string; line?: string };

export function EditorScreen(): ReactElement {
  const params = useLocalSearchParams<EditorParams>();
  return <ProjectLoader key={params.projectId} {...params} />;
}

function ProjectLoader({ projectId, fileId, line }: EditorParams): ReactElement {
  const projectName = useValue(() => findProject(projectId)?.name);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  useEffect(() => {
    if (status !== "loading" || projectName === undefined) return;
    Promise.all([loadProjectFiles(projectId), loadRunConfig(projectId)]).then(
      () => setStatus("loaded"),
      (error: unknown) => {
        console.warn(`project ${projectId} was not loaded`, error);
        setStatus("failed");
      },
    );
  }, [projectId, projectName, status]);

  if (projectName !== undefined && status === "loaded") {
    return (
      <Workspace
        projectId={projectId}
        initialFileId={fileId}
        initialLine={Number(line) || undefined}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={projectName ?? "Editor"} />
      <ScreenScrollView>
        {projectName === undefined && (
          <EmptyState
            icon="folder-open"
            title="This project is gone"
            message="It was deleted, here or on a synced device."
          >
            <Button label="Go to Projects" size="large" onPress={() => router.dismissTo("/")} />
          </EmptyState>
        )}
        {projectName !== undefined && status === "loading" && (
          <LoadingState label="Opening project" />
        )}
        {projectName !== undefined && status === "failed" && (
          <EmptyState
            icon="alert-circle"
            title="Could not open this project"
            message="The device’s storage could not be read."
          >
            <Button label="Try again" size="large" onPress={() => setStatus("loading")} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
