import { useValue } from "@legendapp/state/react";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { StoreLoader } from "../../components/StoreLoader";
import type { LoadableStore } from "../../state/lazyStore";
import { findLoadedFiles, findProject, loadProjectFiles } from "../../state/projects/projectStore";
import { loadRunConfig, runConfigs$ } from "../../state/projects/runConfigs";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { Workspace } from "./Workspace";

type EditorParams = { projectId: string; fileId?: string; line?: string };

export function EditorScreen(): ReactElement {
  const params = useLocalSearchParams<EditorParams>();
  const projectName = useValue(() => findProject(params.projectId)?.name);
  return (
    <Screen>
      {projectName === undefined ? (
        <MissingProject />
      ) : (
        <WorkspaceLoader key={params.projectId} {...params} projectName={projectName} />
      )}
    </Screen>
  );
}

function createProjectLoader(projectId: string): LoadableStore {
  return {
    isLoaded: () => findLoadedFiles(projectId) !== undefined && projectId in runConfigs$.peek(),
    async loadData() {
      await Promise.all([loadProjectFiles(projectId), loadRunConfig(projectId)]);
    },
  };
}

function WorkspaceLoader(props: EditorParams & { projectName: string }): ReactElement {
  const { projectId, projectName, fileId, line } = props;
  const [stores] = useState(() => [createProjectLoader(projectId)]);
  return (
    <StoreLoader stores={stores} fallbackHeader={<StackHeader title={projectName} />}>
      <Workspace
        projectId={projectId}
        initialFileId={fileId}
        initialLine={Number(line) || undefined}
      />
    </StoreLoader>
  );
}

function MissingProject(): ReactElement {
  return (
    <>
      <StackHeader title="Editor" />
      <ScreenScrollView>
        <EmptyState
          icon="folder-open"
          title="This project is gone"
          message="It was deleted, here or on a synced device."
        >
          <Button label="Go to Projects" size="large" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}
