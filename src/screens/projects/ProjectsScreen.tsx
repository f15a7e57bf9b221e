import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";

import { listProjects } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";
import { pickImport } from "../import/pickImport";
import { openNewProject, openQuickRunEditor } from "./projectCommands";
import { ProjectList } from "./ProjectList";

export function ProjectsScreen(): ReactElement {
  const projectCount = useValue(() => listProjects().length);
  return (
    <Screen>
      <TabHeader title="Projects">
        <IconButton icon="download-outline" label="Import" onPress={() => pickImport("push")} />
        {projectCount > 0 && (
          <Button label="New" aria-label="New project" icon="add" onPress={openNewProject} />
        )}
      </TabHeader>
      {projectCount > 0 ? (
        <ProjectList projectCount={projectCount} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="cafe"
            title="Write your first program"
            message="Start a project from a template, or paste a snippet and run it."
          >
            <Button label="Create project" icon="add" size="large" onPress={openNewProject} />
            <Button
              label="Quick run"
              icon="flash"
              size="large"
              variant="secondary"
              onPress={openQuickRunEditor}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
