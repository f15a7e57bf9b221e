import { useValue } from "@legendapp/state/react";
import { router, useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";

import { SyncBadge } from "../../components/SyncBadge/SyncBadge";
import { formatCount } from "../../domain/formatCount";
import type { Project } from "../../domain/project";
import { listProjects } from "../../state/projects/projectStore";
import { requestSync } from "../../state/sync/syncActions";
import { findConflictCopyId, isSyncEnabled } from "../../state/sync/syncStates";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { confirmDeleteCopy, confirmTurnOff, openConflict, turnOnAndShowCode } from "./syncCommands";
import { SyncStatusCard } from "./SyncStatusCard";

export function SyncScreen(): ReactElement {
  const isOn = useValue(isSyncEnabled);
  useFocusEffect(useCallback(() => void requestSync(), []));
  return (
    <Screen>
      <StackHeader title="Sync" />
      <ScreenScrollView gap={24}>{isOn ? <SyncOverview /> : <SyncIntroduction />}</ScreenScrollView>
    </Screen>
  );
}

function SyncIntroduction(): ReactElement {
  return (
    <EmptyState
      icon="sync"
      title="Your code on every device"
      message="Keep your projects in step between phone and tablet. They are encrypted on your device, and you need no account."
    >
      <Button label="Turn on sync" onPress={turnOnAndShowCode} />
      <Button
        label="Join with a code"
        variant="secondary"
        onPress={() => router.push("/sync/join")}
      />
    </EmptyState>
  );
}

function SyncOverview(): ReactElement {
  const projects = useValue(listProjects);
  return (
    <>
      <SyncStatusCard />
      <ListSection title="Devices">
        <ListRow
          icon="qr-code-outline"
          title="Add a device"
          subtitle="Show this device’s sync code"
          hasChevron
          onPress={() => router.push("/sync/pair")}
        />
        <ListRow
          icon="scan-outline"
          title="Join with a code"
          subtitle="Use another device’s code instead"
          hasChevron
          onPress={() => router.push("/sync/join")}
        />
      </ListSection>
      <ListSection title="Projects" footer="Notes, bookmarks and run settings stay on this device.">
        {projects.length === 0 && (
          <ListRow title="No projects yet" subtitle="A project syncs as soon as you create it." />
        )}
        {projects.map((project) => (
          <ProjectRow key={project.id} project={project} />
        ))}
      </ListSection>
      <ListSection>
        <ListRow icon="cloud-offline-outline" title="Turn off sync" onPress={confirmTurnOff} />
        <ListRow
          icon="trash-outline"
          title="Delete the synced copy"
          isDestructive
          onPress={confirmDeleteCopy}
        />
      </ListSection>
    </>
  );
}

function ProjectRow({ project }: { project: Project }): ReactElement {
  const copyId = useValue(() => findConflictCopyId(project.id));
  return (
    <ListRow
      title={project.name}
      subtitle={formatCount(project.fileCount, "file")}
      accessory={<SyncBadge projectId={project.id} />}
      hasChevron={copyId !== undefined}
      onPress={copyId === undefined ? undefined : () => openConflict(copyId)}
    />
  );
}
